{% load i18n %}
{# No-break spaces keep the icons on the line of the title's last word. #}
<span>
  {{ event.title }}{% if event.is_highlight %}&nbsp;<span class="material-symbols-outlined ringsum-highlight" role="img" aria-label="{% translate 'highlight' %}" title="{% translate 'highlight' %}">star</span>{% endif %}{% if event.series_id %}&nbsp;<span class="material-symbols-outlined" role="img" aria-label="{% translate 'series' %}" title="{% translate 'series' %}">repeat</span>{% endif %}
</span>
