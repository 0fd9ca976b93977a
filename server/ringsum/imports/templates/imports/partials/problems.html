{% load i18n %}
<table class="imports-table">
  <thead>
    <tr>
      {% if problems.0.row %}
        <th class="imports-narrow">{% translate "Row" %}</th>
        <th class="imports-narrow">{% translate "Column" %}</th>
      {% else %}
        <th>{% translate "Entry" %}</th>
      {% endif %}
      <th>{% translate "Cause" %}</th>
    </tr>
  </thead>
  {% for problem in problems %}
    <tr>
      {% if problem.row %}
        <td data-label="{% translate 'Row' %}">{{ problem.row }}</td>
        <td class="imports-narrow"><strong>{{ problem.column|default:"–" }}</strong></td>
      {% else %}
        <td><strong>{{ problem.title|default:"–" }}</strong></td>
      {% endif %}
      <td>{{ problem.cause }}</td>
    </tr>
  {% endfor %}
</table>
