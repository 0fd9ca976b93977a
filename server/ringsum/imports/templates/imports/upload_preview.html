{% extends "imports/base.html" %}
{% load i18n unfold %}

{% block page %}
  <header class="ringsum-page-header">
    <div>
      <h2>{% translate "Preview" %}</h2>
      <p class="ringsum-muted">{{ original.get_kind_display }} · {{ original.sender_name }} · {% translate "Nothing has been published yet." %}</p>
    </div>
    <form method="post" class="ringsum-buttons">
      {% csrf_token %}
      {% component "unfold/components/button.html" with href=retry_url variant="default" %}
        {% translate "Choose another file" %}
      {% endcomponent %}
      {% if report.record_count %}
        {% component "unfold/components/button.html" with submit=1 %}
          {% if report.problem_count %}{% translate "Import the valid entries" %}{% else %}{% translate "Import now" %}{% endif %}
        {% endcomponent %}
      {% endif %}
    </form>
  </header>
  {% if is_pending %}
    {% include "core/admin/empty_state.html" with icon="progress_activity" heading=_("Reading the file …") text=_("This page updates by itself.") %}
  {% elif report.error %}
    {% include "core/admin/empty_state.html" with icon="error" tone="danger" heading=_("This file cannot be imported") text=report.error.cause %}
  {% else %}
    {% include "imports/partials/report.html" %}
  {% endif %}
{% endblock %}
