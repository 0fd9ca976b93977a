{% extends "imports/base.html" %}
{% load i18n %}

{% block page %}
  <header>
    <h2 class="imports-title">{{ opts.verbose_name_plural|capfirst }}</h2>
    <p class="imports-muted">{% translate "These entries stay out of the app until you decide." %}</p>
  </header>
  <nav class="imports-tabs">
    <a href="{% url 'admin:imports_review_locations' %}"{% if tab == "locations" %} aria-current="page"{% endif %}>{% translate "Unknown venues" %} <span>{{ counts.location_count }}</span></a>
    <a href="{% url 'admin:imports_review_duplicates' %}"{% if tab == "duplicates" %} aria-current="page"{% endif %}>{% translate "Likely duplicates" %} <span>{{ counts.duplicate_count }}</span></a>
    <a href="{% url 'admin:imports_review_articles' %}"{% if tab == "articles" %} aria-current="page"{% endif %}>{% translate "Incomplete articles" %} <span>{{ counts.article_count }}</span></a>
  </nav>
  {% if page.paginator.count %}
    {% block items %}{% endblock %}
  {% else %}
    {% include "imports/partials/notice.html" with icon="task_alt" heading=_("All done here") text=_("New cases appear after the next import.") %}
  {% endif %}
  {% if page.has_other_pages %}
    <nav class="imports-actions">
      {% if page.has_previous %}<a class="imports-button" href="?page={{ page.previous_page_number }}">{% translate "Previous page" %}</a>{% endif %}
      <span class="imports-muted">{% blocktranslate with number=page.number total=page.paginator.num_pages %}Page {{ number }} of {{ total }}{% endblocktranslate %}</span>
      {% if page.has_next %}<a class="imports-button" href="?page={{ page.next_page_number }}">{% translate "Next page" %}</a>{% endif %}
    </nav>
  {% endif %}
{% endblock %}
