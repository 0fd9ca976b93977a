{% extends "imports/review_base.html" %}
{% load i18n unfold %}

{% block items %}
  <p class="ringsum-muted">{% translate "Merging keeps the existing entry and fills its empty fields from the new one. Every decision also holds for later imports." %}</p>
  {% for comparison in comparisons %}
    <form method="post" class="ringsum-card">
      {% csrf_token %}
      <input type="hidden" name="entry" value="{{ comparison.entry.id }}">
      <div class="ringsum-row">
        <h3>{{ comparison.entry.title }}</h3>
        {% if comparison.date_count > 1 %}
          <p class="ringsum-muted">{% blocktranslate with total=comparison.date_count %}A series: your decision applies to {{ total }} dates.{% endblocktranslate %}</p>
        {% endif %}
      </div>
      <table class="imports-table imports-comparison">
        <thead>
          <tr>
            <td></td>
            <th scope="col">{% if comparison.existing_url %}<a class="ringsum-link" href="{{ comparison.existing_url }}">{% translate "Already in Ringsum" %}</a>{% endif %}</th>
            <th scope="col">{% blocktranslate with name=comparison.entry.source.name %}New from {{ name }}{% endblocktranslate %}</th>
          </tr>
        </thead>
        {% for label, existing, incoming in comparison.rows %}
          <tr>
            <th scope="row">{{ label|capfirst }}</th>
            <td>{{ existing|default:"–" }}</td>
            <td>{% if incoming and incoming != existing %}<mark>{{ incoming }}</mark>{% else %}{{ incoming|default:"–" }}{% endif %}</td>
          </tr>
        {% endfor %}
      </table>
      <div class="ringsum-buttons">
        {% if comparison.existing_url %}
          {% component "unfold/components/button.html" with submit=1 name="action" value="merged" %}
            {% translate "Merge" %}
          {% endcomponent %}
        {% endif %}
        {% component "unfold/components/button.html" with submit=1 name="action" value="distinct" variant="default" %}
          {% translate "Not a duplicate, publish" %}
        {% endcomponent %}
        {% component "unfold/components/button.html" with submit=1 name="action" value="discarded" variant="default" %}
          {% translate "Discard" %}
        {% endcomponent %}
      </div>
    </form>
  {% endfor %}
{% endblock %}
