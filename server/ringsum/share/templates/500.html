{% extends "share/unavailable.html" %}
{% load i18n static %}

{% block title %}{% translate "Ringsum isn’t available right now" %}{% endblock %}

{% block content %}
  <section class="empty-state">
    <img src="{% static 'share/icon.svg' %}" alt="" width="72" height="72">
    <h1>{% translate "Ringsum isn’t available right now" %}</h1>
    <p class="muted">{% translate "The problem is on our side. Please try again in a few minutes." %}</p>
  </section>
{% endblock %}
