{% load i18n %}
<button type="submit" class="imports-button" formaction="{% url 'admin:imports_source_fetch' source.id %}">
  <span class="material-symbols-outlined" aria-hidden="true">sync</span>{% translate "Fetch now" %}
</button>
