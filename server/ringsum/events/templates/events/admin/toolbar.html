{% load i18n unfold %}
{% if original and has_change_permission and not is_popup %}
  <header class="ringsum-page-header">
    <h2>{{ original.title }}</h2>
    <div class="ringsum-buttons">
      {% if has_add_permission %}
        {% url "admin:events_event_duplicate_event" original.pk as url %}
        {% component "unfold/components/button.html" with href=url variant="default" icon="content_copy" %}
          {% translate "Make a copy" %}
        {% endcomponent %}
        {% url "admin:events_event_repeat_event" original.pk as url %}
        {% component "unfold/components/button.html" with href=url variant="default" icon="event_repeat" %}
          {% translate "Repeat" %}
        {% endcomponent %}
      {% endif %}
      {% if original.status == "published" %}
        {% url "admin:events_event_cancel_event" original.pk as url %}
        {% component "unfold/components/button.html" with href=url variant="default" icon="event_busy" %}
          {% translate "Call off" %}
        {% endcomponent %}
      {% endif %}
    </div>
  </header>
{% elif not original %}
  <header class="ringsum-page-header"><h2>{% translate "New event" %}</h2></header>
{% endif %}
