{% load i18n unfold %}
<nav class="ringsum-tabs" aria-label="{% translate 'Views' %}">
  {% for tab in scope_tabs %}
    <a href="{{ tab.query_string }}" {% if tab.selected %}aria-current="page"{% endif %}>{{ tab.display }}</a>
  {% endfor %}
  {% if cl.result_count and cl.query or cl.result_count and cl.has_active_filters %}
    <a class="ringsum-reset" href="{{ cl.reset_url }}">{% translate "Reset filters" %}</a>
  {% endif %}
</nav>

{% if ready_count %}
  <form class="ringsum-notice" method="post">
    {% csrf_token %}
    <input type="hidden" name="action" value="publish_selected">
    <input type="hidden" name="select_across" value="1">
    <input type="hidden" name="_selected_action" value="{{ cl.result_list.0.pk }}">
    <span class="material-symbols-outlined" aria-hidden="true">task_alt</span>
    <p>
      {% blocktranslate count count=ready_count trimmed %}
        {{ count }} draft is ready to be published.
      {% plural %}
        {{ count }} drafts are ready to be published.
      {% endblocktranslate %}
    </p>
    {% component "unfold/components/button.html" with submit=1 name="index" value="0" %}
      {% translate "Publish now" %}
    {% endcomponent %}
  </form>
{% endif %}
