{% extends "share/base.html" %}
{% load i18n %}

{% block title %}{% translate "This link no longer works" %}{% endblock %}

{% block content %}
  <h1>{% translate "This link no longer works" %}</h1>
  <div class="card">
    <p>{% blocktranslate %}The link works once and is valid for {{ minutes }} minutes.{% endblocktranslate %}</p>
    {% if is_sign_in %}
      <p>{% translate "You can ask for a new one in the app." %}</p>
      <a class="button" href="ringsum://">{% translate "Open the app" %}</a>
    {% else %}
      <a class="button" href="{% url 'request-account-deletion' %}">{% translate "Ask for a new link" %}</a>
    {% endif %}
  </div>
{% endblock %}
