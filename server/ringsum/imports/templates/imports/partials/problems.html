{% load i18n %}
<div class="imports-scroll">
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
          <td>{{ problem.row }}</td>
          <td class="imports-narrow imports-strong">{{ problem.column|default:"–" }}</td>
        {% else %}
          <td class="imports-strong">{{ problem.title|default:"–" }}</td>
        {% endif %}
        <td>{{ problem.cause }}</td>
      </tr>
    {% endfor %}
  </table>
</div>
