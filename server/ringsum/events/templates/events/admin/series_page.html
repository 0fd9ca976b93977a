{% extends "admin/base_site.html" %}

{% block content %}
  <header class="ringsum-page-header">
    <div>
      <h2>{{ title }}</h2>
      <p class="ringsum-muted">
        {{ original.title }} · {{ original.starts_at|date:"l" }}, {{ original.starts_at|date }}
        {% if not original.is_all_day %}
          · {{ original.starts_at|date:"H:i" }}{% if original.ends_at %} – {{ original.ends_at|date:"H:i" }}{% endif %}
        {% endif %}
        {% if original.venue %}· {{ original.venue.name }}{% endif %}
      </p>
    </div>
  </header>
  {% block page %}{% endblock %}
{% endblock %}
