{% extends "imports/review_base.html" %}
{% load i18n %}

{% block items %}
  <form method="post" class="imports-header" data-confirm="{% translate 'Discard all articles on this page?' %}">
    {% csrf_token %}
    {% for entry, form in articles %}<input type="hidden" name="entry" value="{{ entry.id }}">{% endfor %}
    <p class="imports-muted">{% translate "Articles that nobody completes leave this list after 14 days." %}</p>
    <button class="imports-button" name="action" value="discard">{% translate "Discard all on this page" %}</button>
  </form>
  {% for entry, form in articles %}
    <form method="post" class="imports-card imports-columns" data-keeps-drafts>
      {% csrf_token %}
      <input type="hidden" name="entry" value="{{ entry.id }}">
      <div class="imports-stack">
        <div>
          <h3 class="imports-heading">{{ entry.title }}</h3>
          <p class="imports-muted">{{ entry.source }}{% if entry.dated_at %} · {{ entry.dated_at|date:"SHORT_DATETIME_FORMAT" }}{% endif %}</p>
        </div>
        {% if entry.upstream_values.teaser %}<p>{{ entry.upstream_values.teaser }}</p>{% endif %}
        {% if entry.upstream_values.source_url %}
          <a class="imports-link" href="{{ entry.upstream_values.source_url }}" target="_blank" rel="noopener noreferrer">{% translate "Read the article in a new tab" %}</a>
        {% endif %}
      </div>
      <div>
        {% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
        <div class="imports-actions">
          <button class="imports-button imports-button-primary" name="action" value="publish">{% translate "Publish" %}</button>
          <button class="imports-button" name="action" value="discard" formnovalidate>{% translate "Discard" %}</button>
        </div>
      </div>
    </form>
  {% endfor %}
{% endblock %}
