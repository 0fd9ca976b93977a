{% extends "share/unavailable.html" %}
{% load i18n %}

{% block document %}
  {% translate "We can’t find this page" as heading %}
  {% translate "Check that the link is complete, or look around in the app." as explanation %}
  {{ block.super }}
{% endblock %}

{% block icon %}search{% endblock %}
