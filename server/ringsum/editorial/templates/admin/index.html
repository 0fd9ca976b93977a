{% extends "admin/index.html" %}
{% load i18n unfold %}

{% block content %}
  <div class="ringsum-page">
    <header class="ringsum-page-header">
      <div>
        <h2>{% blocktranslate with name=user.display_name %}Hello, {{ name }}{% endblocktranslate %}</h2>
        <p>{{ today|date:"l" }}, {{ today|date }}</p>
      </div>
      <div class="ringsum-buttons">
        {% if perms.imports.add_upload %}
          {% url "admin:imports_upload_changelist" as upload_url %}
          {% component "unfold/components/button.html" with href=upload_url variant="default" icon="upload_file" %}
            {% translate "Import a file" %}
          {% endcomponent %}
        {% endif %}
        {% if perms.events.add_event %}
          {% url "admin:events_event_add" as add_url %}
          {% component "unfold/components/button.html" with href=add_url icon="add" %}
            {% translate "New event" %}
          {% endcomponent %}
        {% endif %}
      </div>
    </header>

    {% if is_imprint_missing %}
      <div class="ringsum-notice" data-tone="warning">
        <span class="material-symbols-outlined" aria-hidden="true">gavel</span>
        <p>{% translate "The imprint is missing. The app must name its operator before it goes public." %}</p>
        {% if perms.core.add_legalpage %}
          <a class="ringsum-link" href="{% url 'admin:core_legalpage_add' %}?slug=imprint&amp;language=de&amp;title=Impressum">{% translate "Add the imprint" %}</a>
        {% endif %}
      </div>
    {% endif %}

    <div class="ringsum-tiles">
      {% for tile in tiles %}
        <a class="ringsum-card" href="{{ tile.page.url }}{{ tile.query_string }}" data-tone="{% if not tile.count %}success{% elif tile.is_urgent %}danger{% else %}accent{% endif %}">
          <span class="material-symbols-outlined" aria-hidden="true">{% if tile.count %}{{ tile.page.icon }}{% else %}check{% endif %}</span>
          <strong>{{ tile.count }}</strong>
          <span>{{ tile.label }}</span>
        </a>
      {% endfor %}
    </div>

    {% for source, cause in source_failures %}
      <div class="ringsum-notice" data-tone="danger">
        <span class="material-symbols-outlined" aria-hidden="true">sync_problem</span>
        <p><strong>{{ source.name }}:</strong> {{ cause }}</p>
        <a class="ringsum-link" href="{% url 'admin:imports_source_change' source.pk %}">{% translate "Open the source" %}</a>
      </div>
    {% endfor %}

    {% if coverage %}{% include "editorial/coverage.html" %}{% endif %}
  </div>
{% endblock %}
