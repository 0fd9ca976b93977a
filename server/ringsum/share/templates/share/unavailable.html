{% extends "share/base.html" %}
{% load static %}

{% block title %}{{ heading }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'share/entry.css' %}">
  <meta name="robots" content="noindex">
{% endblock %}

{% block content %}
  <section class="empty-state">
    <img src="{% static 'share/icon.svg' %}" alt="" width="72" height="72">
    <h1>{{ heading }}</h1>
    <p class="muted">{{ explanation }}</p>
    {% include "share/app_link.html" with app_path="" %}
    {% include "share/store_links.html" %}
  </section>
{% endblock %}
