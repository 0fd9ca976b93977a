{% load i18n %}
<header class="ringsum-row">
  <h3>{{ case.target }}</h3>
  {% include "unfold/helpers/label.html" with text=case.target.get_status_display variant=entry_status_variant %}
</header>
{% if case.event %}
  <p class="ringsum-muted">{{ case.event.starts_at|date:"SHORT_DATETIME_FORMAT" }} · {{ case.event.venue }}</p>
  <p>{{ case.event.description|truncatechars:600|linebreaksbr }}</p>
  {% url "admin:events_event_change" case.event_id as entry_url %}
{% else %}
  <p class="ringsum-muted">{{ case.housing.city }} · {{ rent }}</p>
  <p><a class="ringsum-link" href="{{ case.housing.provider_url }}" target="_blank" rel="noopener noreferrer">{{ case.housing.provider_url }}</a></p>
  {% url "admin:housing_housinglisting_change" case.housing_id as entry_url %}
{% endif %}
<p><a class="ringsum-link" href="{{ entry_url }}">{% translate "Correct, cancel or archive this entry" %}</a></p>
