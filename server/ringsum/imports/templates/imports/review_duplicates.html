{% extends "imports/review_base.html" %}
{% load i18n %}

{% block items %}
  <p class="imports-muted">{% translate "Merging keeps the existing entry and fills its empty fields from the new one. Every decision also holds for later imports." %}</p>
  {% for comparison in comparisons %}
    <form method="post" class="imports-card imports-stack">
      {% csrf_token %}
      <input type="hidden" name="entry" value="{{ comparison.entry.id }}">
      <div class="imports-header">
        <h3 class="imports-heading">{{ comparison.entry.title }}</h3>
        {% if comparison.date_count > 1 %}
          <p class="imports-muted">{% blocktranslate with total=comparison.date_count %}A series: your decision applies to {{ total }} dates.{% endblocktranslate %}</p>
        {% endif %}
      </div>
      <table class="imports-table imports-comparison">
        <thead>
          <tr>
            <td></td>
            <th scope="col">{% if comparison.existing_url %}<a class="imports-link" href="{{ comparison.existing_url }}">{% translate "Already in Ringsum" %}</a>{% endif %}</th>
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
      <div class="imports-actions">
        {% if comparison.existing_url %}
          <button class="imports-button imports-button-primary" name="action" value="merged">{% translate "Merge" %}</button>
        {% endif %}
        <button class="imports-button" name="action" value="distinct">{% translate "Not a duplicate, publish" %}</button>
        <button class="imports-button" name="action" value="discarded">{% translate "Discard" %}</button>
      </div>
    </form>
  {% endfor %}
{% endblock %}
