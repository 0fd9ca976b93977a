{% extends "share/message.html" %}
{% load i18n %}

{% block document %}
  {% translate "This link no longer works" as heading %}
  {% blocktranslate asvar explanation %}The link works once and is valid for {{ minutes }} minutes.{% endblocktranslate %}
  {{ block.super }}
{% endblock %}

{% block icon %}clock{% endblock %}

{% block actions %}
  {% if is_sign_in %}
    <p class="muted">{% translate "You can ask for a new one in the app." %}</p>
    <a class="button" href="ringsum://">{% translate "Open the app" %}</a>
  {% else %}
    <a class="button" href="{% url 'request-account-deletion' %}">{% translate "Ask for a new link" %}</a>
  {% endif %}
{% endblock %}
