{% extends "share/message.html" %}
{% load i18n %}

{% block document %}
  {% translate "Sign in to Ringsum" as heading %}
  {% translate "One more tap: the app opens and signs you in." as explanation %}
  {{ block.super }}
{% endblock %}

{% block icon %}phone{% endblock %}

{% block actions %}
  <a class="button" href="{{ app_url }}">{% translate "Open the app" %}</a>
{% endblock %}

{% block footnote %}
  {% translate "Nothing happens? Open the mail on the phone that has Ringsum installed. The link is still valid." %}
{% endblock %}
