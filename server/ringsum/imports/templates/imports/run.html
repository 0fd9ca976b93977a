{% extends "imports/base.html" %}
{% load i18n unfold %}

{% block page %}
  <header class="ringsum-page-header">
    <div>
      <h2>{{ original.source.name }} {% include "unfold/helpers/label.html" with text=original.get_status_display variant=status_variant %}</h2>
      <p class="ringsum-muted">{{ original.source.get_kind_display }} · {{ original.started_at|date:"SHORT_DATETIME_FORMAT" }} · {{ original.started_by|default:_("automatic") }}</p>
    </div>
    <div class="ringsum-buttons">
      {% if original.source.url %}
        {% url "admin:imports_source_change" original.source_id as href %}
        {% component "unfold/components/button.html" with href=href variant="default" %}
          {% translate "Edit the source" %}
        {% endcomponent %}
      {% else %}
        {% url "admin:imports_upload_add" as href %}
        {% component "unfold/components/button.html" with href=href variant="default" %}
          {% translate "Import another file" %}
        {% endcomponent %}
      {% endif %}
      {% if has_waiting_entries %}
        {% url "admin:imports_importentry_changelist" as href %}
        {% component "unfold/components/button.html" with href=href %}
          {% translate "Review now" %}
        {% endcomponent %}
      {% endif %}
    </div>
  </header>
  {% if is_pending %}
    {% include "core/admin/empty_state.html" with icon="progress_activity" heading=_("Importing …") text=_("This page updates by itself.") %}
  {% elif report.error %}
    {% include "core/admin/empty_state.html" with icon="error" tone="danger" heading=_("Nothing was imported or changed") text=report.error.cause %}
  {% elif original.status == "not_modified" %}
    {% include "core/admin/empty_state.html" with icon="check_circle" heading=_("Nothing new") text=_("The source has not changed since the last fetch.") %}
  {% else %}
    {% include "imports/partials/report.html" %}
  {% endif %}
{% endblock %}
