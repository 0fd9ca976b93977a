{% extends "share/message.html" %}
{% load i18n %}

{% block document %}
  {% translate "Ringsum isn’t available right now" as heading %}
  {% translate "The problem is on our side. Please try again in a few minutes." as explanation %}
  {{ block.super }}
{% endblock %}
