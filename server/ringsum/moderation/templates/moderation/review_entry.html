{% load i18n %}
<div class="flex flex-wrap gap-2 items-center mb-4">
  <span class="font-semibold text-important">{{ case.target }}</span>
  {% include "unfold/helpers/label.html" with text=case.target.get_status_display %}
</div>
{% if case.event %}
  <p class="text-subtle">{{ case.event.starts_at|date:"SHORT_DATETIME_FORMAT" }} · {{ case.event.venue }}</p>
  <p class="mt-2">{{ case.event.description|truncatechars:600|linebreaksbr }}</p>
  {% url "admin:events_event_change" case.event_id as entry_url %}
{% else %}
  <p class="text-subtle">{{ case.housing.city }} · {{ case.housing.district }} · {{ case.housing.rent_total|floatformat:"2g" }} €</p>
  <p class="mt-2" style="overflow-wrap: anywhere">{{ case.housing.provider_url }}</p>
  {% url "admin:housing_housinglisting_change" case.housing_id as entry_url %}
{% endif %}
<p class="mt-4"><a class="font-semibold text-link" href="{{ entry_url }}">{% translate "Correct, cancel or archive this entry" %}</a></p>
