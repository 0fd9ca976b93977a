{% load i18n %}
<span>
  {{ event.title }}
  {% if event.is_highlight %}<span class="material-symbols-outlined ringsum-highlight" role="img" aria-label="{% translate 'highlight' %}" title="{% translate 'highlight' %}">star</span>{% endif %}
  {% if event.series_id %}<span class="material-symbols-outlined" role="img" aria-label="{% translate 'series' %}" title="{% translate 'series' %}">repeat</span>{% endif %}
</span>
