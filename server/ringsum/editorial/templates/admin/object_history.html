{% extends "admin/base_site.html" %}
{% load i18n %}

{% block content %}
  <div class="ringsum-page ringsum-narrow">
    <header class="ringsum-page-header">
      <div>
        <h2>{% translate "History" %}</h2>
        <p class="ringsum-muted">{{ object }}</p>
      </div>
    </header>
    {% if action_list %}
      <ol class="ringsum-card">
        {% for action in action_list %}
          <li class="ringsum-cell">
            {{ action.get_change_message }}
            <small>{{ action.action_time }} · {{ action.user.display_name }} ({{ action.user.email }})</small>
          </li>
        {% endfor %}
      </ol>
      {% include "core/admin/pagination.html" with page=action_list page_parameter=page_var %}
    {% else %}
      {% include "core/admin/empty_state.html" with icon="history" heading=_("No changes yet") text=_("Changes by editors are listed here.") %}
    {% endif %}
  </div>
{% endblock %}
