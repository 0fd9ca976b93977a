{% extends "share/message.html" %}
{% load i18n %}

{% block document %}
  {% translate "Your account is deleted" as heading %}
  {% translate "Your profile, posts and photos are gone." as explanation %}
  {{ block.super }}
{% endblock %}

{% block icon %}check{% endblock %}
{% block tone %}success{% endblock %}

{% block footnote %}
  {% translate "You can keep using Ringsum without an account." %}
{% endblock %}
