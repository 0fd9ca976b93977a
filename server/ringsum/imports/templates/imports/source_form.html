{% extends "admin/change_form.html" %}
{% load i18n %}

{% block form_before %}
  {% include "core/admin/form_header.html" %}
  {% if original %}
    <section class="ringsum-card mb-6">
      <form method="post" class="ringsum-row">
        {% csrf_token %}
        <h3>{% translate "Latest fetches" %}</h3>
        <div class="ringsum-buttons">
          {% if recent_runs %}
            <a class="ringsum-link" href="{% url 'admin:imports_importrun_changelist' %}?source__id__exact={{ original.id }}">{% translate "Whole history" %}</a>
          {% endif %}
          {% if has_change_permission %}{% include "imports/partials/fetch_button.html" with source=original %}{% endif %}
        </div>
      </form>
      {% if recent_runs %}
        <table class="imports-table">
          {% for run, variant, summary in recent_runs %}
            <tr>
              <td class="imports-narrow"><a class="ringsum-link" href="{% url 'admin:imports_importrun_change' run.id %}">{{ run.started_at|date:"SHORT_DATETIME_FORMAT" }}</a></td>
              <td class="imports-narrow">{% include "unfold/helpers/label.html" with text=run.get_status_display variant=variant %}</td>
              <td>{{ summary }}</td>
            </tr>
          {% endfor %}
        </table>
      {% else %}
        <p class="ringsum-muted">{% translate "Not fetched yet" %}</p>
      {% endif %}
    </section>
  {% endif %}
{% endblock %}
