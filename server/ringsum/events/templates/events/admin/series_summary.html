{% load i18n %}
{% include "events/admin/following_count.html" %}
<a class="ringsum-link" href="{{ series_url }}">{% translate "Show all dates" %}</a>
