{# Omits the leading link to the Django app, which the sidebar's sections replace. #}
{# The third part is an object's own name, such as a file name, and keeps its case. #}
{% for part in parts %}
  {% if forloop.last or not forloop.first %}
    <a {% if part.link %}href="{{ part.link }}"{% endif %} class="truncate">{% if forloop.counter > 2 %}{{ part.title }}{% else %}{{ part.title|capfirst }}{% endif %}</a>
    {% if not forloop.last %}
      <span class="material-symbols-outlined mx-2 text-base-400" aria-hidden="true">chevron_right</span>
    {% endif %}
  {% endif %}
{% endfor %}
