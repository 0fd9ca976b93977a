{% extends "share/base.html" %}
{% load i18n %}

{% block title %}{% translate "Sign in to Ringsum" %}{% endblock %}

{% block content %}
  <h1>{% translate "Sign in to Ringsum" %}</h1>
  <div class="card">
    <p>{% translate "One more tap: the app opens and signs you in." %}</p>
    <a class="button" href="{{ app_url }}">{% translate "Open the app" %}</a>
  </div>
  <p class="muted">{% translate "Nothing happens? Open the mail on the phone that has Ringsum installed. The link is still valid." %}</p>
{% endblock %}
