{% extends "imports/base.html" %}
{% load i18n %}

{% block page %}
  <header class="imports-header">
    <div>
      <h2 class="imports-title">{{ original.source.name }} {% include "unfold/helpers/label.html" with text=original.get_status_display variant=status_variant class="align-middle" %}</h2>
      <p class="imports-muted">{{ original.source.get_kind_display }} · {{ original.started_at|date:"SHORT_DATETIME_FORMAT" }} · {{ original.started_by|default:_("automatic") }}</p>
    </div>
    <div class="imports-actions">
      {% if original.source.url %}
        {% url "admin:imports_source_change" original.source_id as href %}
        {% include "imports/partials/link_button.html" with label=_("Edit the source") %}
      {% else %}
        {% url "admin:imports_upload_add" as href %}
        {% include "imports/partials/link_button.html" with label=_("Import another file") %}
      {% endif %}
      {% if has_waiting_entries %}
        {% url "admin:imports_importentry_changelist" as href %}
        {% include "imports/partials/link_button.html" with label=_("Review now") is_primary=True %}
      {% endif %}
    </div>
  </header>
  {% if is_pending %}
    {% include "imports/partials/notice.html" with icon="progress_activity" heading=_("Importing …") text=_("This page updates by itself.") %}
  {% elif report.error %}
    {% include "imports/partials/notice.html" with icon="error" variant="danger" heading=_("Nothing was imported or changed") text=report.error.cause %}
  {% elif original.status == "not_modified" %}
    {% include "imports/partials/notice.html" with icon="check_circle" heading=_("Nothing new") text=_("The source has not changed since the last fetch.") %}
  {% elif not report.record_count and not report.problem_count %}
    {% include "imports/partials/notice.html" with icon="draft" heading=_("No entries found") text=_("The file has no entries. In a calendar, only the next 12 months count.") %}
  {% endif %}
  {% include "imports/partials/report.html" %}
{% endblock %}
