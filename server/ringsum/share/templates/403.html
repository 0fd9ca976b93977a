{% extends "share/message.html" %}
{% load i18n %}

{% block document %}
  {% translate "You don’t have access to this page" as heading %}
  {% translate "Ask your administrator if you need it for your work." as explanation %}
  {{ block.super }}
{% endblock %}

{% block icon %}lock{% endblock %}

{% block actions %}
  <a class="button" href="{% url 'admin:index' %}">{% translate "Back to the overview" %}</a>
{% endblock %}
