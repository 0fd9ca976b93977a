{% extends "share/message.html" %}

{% block head %}<meta name="robots" content="noindex">{% endblock %}

{% block icon %}archive{% endblock %}

{% block actions %}
  {% include "share/app_link.html" with app_path="" %}
  {% include "share/store_links.html" %}
{% endblock %}
