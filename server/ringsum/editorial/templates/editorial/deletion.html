{% extends "admin/base_site.html" %}
{% load i18n static unfold %}

{% block extrahead %}
  {{ block.super }}
  <script src="{% static 'admin/js/cancel.js' %}" async></script>
{% endblock %}

{% block content %}
  <header class="ringsum-page-header"><h2>{% block heading %}{% endblock %}</h2></header>
  <form class="ringsum-card ringsum-narrow ringsum-deletion" method="post">
    {% csrf_token %}
    <input type="hidden" name="post" value="yes">
    {% block inputs %}{% endblock %}
    {% if protected or perms_lacking %}
      <h3>{% translate "This can’t be deleted" %}</h3>
      <p>{% translate "These entries still depend on it:" %}</p>
      <ul>
        {% for entry in protected|slice:":5"|default:perms_lacking %}<li>{{ entry|capfirst }}</li>{% endfor %}
        {% if protected|length > 5 %}
          <li>{% blocktranslate with count=protected|length|add:"-5" %}and {{ count }} more{% endblocktranslate %}</li>
        {% endif %}
      </ul>
    {% else %}
      <h3>{% translate "This will be deleted permanently" %}</h3>
      <ul>{% block entries %}{% endblock %}</ul>
    {% endif %}
    <div class="ringsum-buttons">
      {% if not protected and not perms_lacking %}
        {% component "unfold/components/button.html" with submit=1 variant="danger" %}
          {% translate "Delete" %}
        {% endcomponent %}
      {% endif %}
      {% component "unfold/components/button.html" with href="#" variant="default" class="cancel-link" %}
        {% translate "Back" %}
      {% endcomponent %}
    </div>
  </form>
{% endblock %}
