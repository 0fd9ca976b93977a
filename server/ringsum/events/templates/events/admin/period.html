{% load i18n %}
<span class="ringsum-cell ringsum-nowrap">
  {{ event.starts_at|date:"D" }}, {{ event.starts_at|date:"SHORT_DATE_FORMAT" }}
  <small>
    {% if event.is_all_day %}
      {% translate "All day" %}
    {% else %}
      {{ event.starts_at|date:"H:i" }}{% if event.ends_at and not last_day %} – {{ event.ends_at|date:"H:i" }}{% endif %}
    {% endif %}
    {% if last_day %}
      · {% blocktranslate with day=last_day|date:"SHORT_DATE_FORMAT" %}until {{ day }}{% endblocktranslate %}
    {% endif %}
  </small>
</span>
