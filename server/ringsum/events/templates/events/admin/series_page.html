{% extends "admin/base_site.html" %}

{% block content %}
  <header class="ringsum-page-header">
    <h2>{{ title }}: {{ original.title }}</h2>
    <p>
      {{ original.starts_at|date:"l" }}, {{ original.starts_at|date }}
      {% if not original.is_all_day %}
        · {{ original.starts_at|date:"H:i" }}{% if original.ends_at %} – {{ original.ends_at|date:"H:i" }}{% endif %}
      {% endif %}
      {% if original.venue %}· {{ original.venue.name }}{% endif %}
    </p>
  </header>
  {% block page %}{% endblock %}
{% endblock %}
