{# Omits the leading link to the Django app, which the sidebar's sections replace. #}
{% for part in parts %}
  {% if forloop.last or not forloop.first %}
    <a {% if part.link %}href="{{ part.link }}"{% endif %} class="truncate">{{ part.title|capfirst }}</a>
    {% if not forloop.last %}
      <span class="material-symbols-outlined mx-2 text-base-400" aria-hidden="true">chevron_right</span>
    {% endif %}
  {% endif %}
{% endfor %}
