{% extends "share/message.html" %}
{% load i18n %}

{% block document %}
  {% translate "This form has expired" as heading %}
  {% translate "Go back, reload the page and try again." as explanation %}
  {{ block.super }}
{% endblock %}

{% block icon %}clock{% endblock %}

{% block footnote %}
  {% translate "The form needs cookies to be allowed." %}
{% endblock %}
