{% extends "events/admin/series_page.html" %}
{% load i18n unfold %}

{% block page %}
  <form class="ringsum-card ringsum-narrow" method="post">
    {% csrf_token %}
    {% if following_count %}
      {% include "unfold/helpers/field.html" with field=form.extent %}
      <p>
        {% blocktranslate count count=following_count trimmed %}
          {{ count }} more date follows.
        {% plural %}
          {{ count }} more dates follow.
        {% endblocktranslate %}
      </p>
    {% endif %}
    <p>{% translate "A cancelled date leaves the app’s lists. People who saved it see that it is cancelled. You can publish it again later." %}</p>
    <div class="ringsum-buttons">
      {% component "unfold/components/button.html" with submit=1 variant="danger" %}
        {% translate "Call off" %}
      {% endcomponent %}
      {% url "admin:events_event_change" original.pk as back_url %}
      {% component "unfold/components/button.html" with href=back_url variant="default" %}
        {% translate "Back" %}
      {% endcomponent %}
    </div>
  </form>
{% endblock %}
