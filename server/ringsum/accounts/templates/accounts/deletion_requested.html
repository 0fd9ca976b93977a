{% extends "share/base.html" %}
{% load i18n %}

{% block title %}{% translate "Check your inbox" %}{% endblock %}

{% block content %}
  <h1>{% translate "Check your inbox" %}</h1>
  <div class="card">
    <p>{% translate "If this address has an account, a mail is on its way. Nothing is deleted until you confirm." %}</p>
    <p class="muted">{% blocktranslate %}The link works once and is valid for {{ minutes }} minutes.{% endblocktranslate %}</p>
  </div>
{% endblock %}
