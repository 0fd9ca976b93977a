{% extends "share/base.html" %}
{# A card with one message. The view or the `document` block sets `heading` and `explanation`. #}
{% load static %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
  <section class="card message" data-tone="{% block tone %}{% endblock %}">
    <svg aria-hidden="true"><use href="{% static 'share/icons.svg' %}#{% block icon %}alert{% endblock %}"/></svg>
    <h1>{{ heading }}</h1>
    <p class="muted">{{ explanation }}</p>
    {% block actions %}{% endblock %}
  </section>
  <p class="footnote">{% block footnote %}{% endblock %}</p>
{% endblock %}
