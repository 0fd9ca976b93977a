{% extends "admin/base_site.html" %}
{% load i18n %}

{% block content %}
  <div class="ringsum-page ringsum-review">
    <section class="ringsum-card">
      {% if post %}
        {% include "moderation/review_post.html" %}
      {% else %}
        {% include "moderation/review_entry.html" %}
      {% endif %}
    </section>

    {% if case %}
      <section class="ringsum-card">
        <h3>{{ _("reports")|capfirst }}</h3>
        {% for report in case.reports.all %}
          <div class="ringsum-cell">
            <strong>{{ report.get_reason_display }}</strong>
            <small>
              {% if report.install_id %}{% translate "Guest" %}{% else %}{% translate "Member" %}{% endif %}
              · {{ report.created_at|date:"SHORT_DATETIME_FORMAT" }}
            </small>
            {% if report.details %}<p>{{ report.details|linebreaksbr }}</p>{% endif %}
          </div>
        {% endfor %}
      </section>
    {% endif %}

    {% if can_decide %}
      {% include "moderation/review_decision.html" %}
    {% elif case.closed_at %}
      <section class="ringsum-card">
        <h3>{% translate "Decision" %}</h3>
        <p>
          <strong>{{ case.get_status_display }}</strong>
          · {{ case.closed_by|default:"–" }} · {{ case.closed_at|date:"SHORT_DATETIME_FORMAT" }}
        </p>
      </section>
    {% endif %}
  </div>
{% endblock %}
