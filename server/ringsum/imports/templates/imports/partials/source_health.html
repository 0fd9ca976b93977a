{% load i18n %}
<div class="py-1">
  {% if not source.is_active %}
    {% include "unfold/helpers/label.html" with text=_("Paused") %}
  {% elif cause %}
    {% include "unfold/helpers/label.html" with text=_("Failed") variant="danger" %}
    <p class="ringsum-muted">{{ cause }}</p>
  {% elif source.last_polled_at %}
    {% include "unfold/helpers/label.html" with text=_("Working") variant="success" %}
  {% else %}
    {% include "unfold/helpers/label.html" with text=_("Not fetched yet") variant="info" %}
  {% endif %}
</div>
