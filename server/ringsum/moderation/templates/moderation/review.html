{% extends "admin/base_site.html" %}
{% load i18n unfold %}

{% block content %}
  <div class="flex flex-col gap-6" style="max-width: 56rem">
    {% component "unfold/components/card.html" %}
      {% if post %}
        {% include "moderation/review_post.html" %}
      {% else %}
        {% include "moderation/review_entry.html" %}
      {% endif %}
    {% endcomponent %}

    {% if case %}
      {% component "unfold/components/card.html" with title=_("reports")|capfirst %}
        <ul class="flex flex-col gap-4">
          {% for report in case.reports.all %}
            <li>
              <span class="font-semibold text-important">{{ report.get_reason_display }}</span>
              <span class="text-subtle">
                · {% if report.install_id %}{% translate "Guest" %}{% else %}{% translate "Member" %}{% endif %}
                · {{ report.created_at|date:"SHORT_DATETIME_FORMAT" }}
              </span>
              {% if report.details %}<p class="mt-1" style="overflow-wrap: anywhere">{{ report.details|linebreaksbr }}</p>{% endif %}
            </li>
          {% endfor %}
        </ul>
      {% endcomponent %}
    {% endif %}

    {% if can_decide %}
      {% component "unfold/components/card.html" with title=_("Decision") %}
        {% include "moderation/review_decision.html" %}
      {% endcomponent %}
    {% elif case.closed_at %}
      {% component "unfold/components/card.html" with title=_("Decision") %}
        <p>
          <span class="font-semibold text-important">{{ case.get_status_display }}</span>
          · {{ case.closed_by|default:"–" }} · {{ case.closed_at|date:"SHORT_DATETIME_FORMAT" }}
        </p>
      {% endcomponent %}
    {% endif %}
  </div>
{% endblock %}
