{% extends "imports/base.html" %}
{% load i18n %}

{% block page %}
  <header class="imports-header">
    <div>
      <h2 class="imports-title">{% translate "Preview" %}</h2>
      <p class="imports-muted">{{ original.get_kind_display }} · {{ original.sender_name }} · {% translate "Nothing has been published yet." %}</p>
    </div>
    <form method="post" class="imports-actions">
      {% csrf_token %}
      <a class="imports-button" href="{% url 'admin:imports_upload_add' %}?{{ options_query }}">{% translate "Choose another file" %}</a>
      {% if report.record_count %}
        <button type="submit" class="imports-button imports-button-primary">
          {% if report.problem_count %}{% translate "Import the valid entries" %}{% else %}{% translate "Import now" %}{% endif %}
        </button>
      {% endif %}
    </form>
  </header>
  {% if is_pending %}
    {% include "imports/partials/notice.html" with icon="progress_activity" heading=_("Reading the file …") text=_("This page updates by itself.") %}
  {% elif report.error %}
    {% include "imports/partials/notice.html" with icon="error" variant="danger" heading=_("This file cannot be imported") text=report.error.cause %}
  {% elif not report.record_count and not report.problem_count %}
    {% include "imports/partials/notice.html" with icon="draft" heading=_("No entries found") text=_("The file has no entries. In a calendar, only the next 12 months count.") %}
  {% endif %}
  {% include "imports/partials/report.html" %}
{% endblock %}
