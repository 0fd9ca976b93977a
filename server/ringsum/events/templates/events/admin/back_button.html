{% load i18n unfold %}
{% url "admin:events_event_change" original.pk as back_url %}
{% component "unfold/components/button.html" with href=back_url variant="default" %}
  {% translate "Back" %}
{% endcomponent %}
