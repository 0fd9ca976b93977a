{% extends "share/unavailable.html" %}
{% load i18n %}

{% block title %}{% translate "We can’t find this page" %}{% endblock %}

{% block content %}
  {% translate "We can’t find this page" as heading %}
  {% translate "Check that the link is complete, or look around in the app." as explanation %}
  {{ block.super }}
{% endblock %}
