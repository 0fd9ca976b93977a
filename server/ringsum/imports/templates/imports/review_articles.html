{% extends "imports/review_base.html" %}
{% load i18n unfold %}

{% block items %}
  <form method="post" class="ringsum-row" data-confirm="{% translate 'Discard all articles on this page?' %}">
    {% csrf_token %}
    {% for entry, form in articles %}<input type="hidden" name="entry" value="{{ entry.id }}">{% endfor %}
    <p class="ringsum-muted">{% translate "Articles that nobody completes leave this list after 14 days." %}</p>
    {% component "unfold/components/button.html" with submit=1 name="action" value="discard" variant="default" %}
      {% translate "Discard all on this page" %}
    {% endcomponent %}
  </form>
  {% for entry, form in articles %}
    <form method="post" class="ringsum-card imports-columns" data-keeps-drafts>
      {% csrf_token %}
      <input type="hidden" name="entry" value="{{ entry.id }}">
      <div class="ringsum-stack">
        <div>
          <h3>{{ entry.title }}</h3>
          <p class="ringsum-muted">{{ entry.source }}{% if entry.dated_at %} · {{ entry.dated_at|date:"SHORT_DATETIME_FORMAT" }}{% endif %}</p>
        </div>
        {% if entry.upstream_values.teaser %}<p>{{ entry.upstream_values.teaser }}</p>{% endif %}
        {% if entry.upstream_values.source_url %}
          <a class="ringsum-link" href="{{ entry.upstream_values.source_url }}" target="_blank" rel="noopener noreferrer">{% translate "Read the article in a new tab" %}</a>
        {% endif %}
      </div>
      <div class="ringsum-stack">
        {% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
        <div class="ringsum-buttons">
          {% component "unfold/components/button.html" with submit=1 name="action" value="publish" %}
            {% translate "Publish" %}
          {% endcomponent %}
          {% component "unfold/components/button.html" with submit=1 name="action" value="discard" variant="default" extra_attrs="formnovalidate" %}
            {% translate "Discard" %}
          {% endcomponent %}
        </div>
      </div>
    </form>
  {% endfor %}
{% endblock %}
