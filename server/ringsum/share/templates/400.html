{% extends "share/message.html" %}
{% load i18n %}

{% block document %}
  {% translate "That didn’t work" as heading %}
  {% translate "Go back, reload the page and try again." as explanation %}
  {{ block.super }}
{% endblock %}
