{% extends "imports/base.html" %}
{% load i18n %}

{% block page %}
  <header class="ringsum-page-header">
    <div>
      <h2>{{ opts.verbose_name_plural|capfirst }}</h2>
      <p class="ringsum-muted">{% translate "These entries stay out of the app until you decide." %}</p>
    </div>
  </header>
  <nav class="ringsum-tabs">
    <a href="{% url 'admin:imports_review_locations' %}"{% if tab == "locations" %} aria-current="page"{% endif %}>{% translate "Unknown venues" %} <b>{{ counts.location_count }}</b></a>
    <a href="{% url 'admin:imports_review_duplicates' %}"{% if tab == "duplicates" %} aria-current="page"{% endif %}>{% translate "Likely duplicates" %} <b>{{ counts.duplicate_count }}</b></a>
    <a href="{% url 'admin:imports_review_articles' %}"{% if tab == "articles" %} aria-current="page"{% endif %}>{% translate "Incomplete articles" %} <b>{{ counts.article_count }}</b></a>
  </nav>
  {% if page.paginator.count %}
    {% block items %}{% endblock %}
  {% else %}
    {% include "core/admin/empty_state.html" with icon="task_alt" tone="success" heading=_("All done here") text=_("New cases appear after the next import.") %}
  {% endif %}
  {% include "core/admin/pagination.html" with page_parameter="page" %}
{% endblock %}
