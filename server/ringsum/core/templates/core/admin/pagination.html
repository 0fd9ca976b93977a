{% load i18n %}
{% if page.has_other_pages %}
  <nav class="ringsum-tabs">
    {% if page.has_previous %}<a href="?{{ page_parameter }}={{ page.previous_page_number }}">{% translate "Previous page" %}</a>{% endif %}
    <span aria-current="page">{% blocktranslate with number=page.number total=page.paginator.num_pages %}Page {{ number }} of {{ total }}{% endblocktranslate %}</span>
    {% if page.has_next %}<a href="?{{ page_parameter }}={{ page.next_page_number }}">{% translate "Next page" %}</a>{% endif %}
  </nav>
{% endif %}
