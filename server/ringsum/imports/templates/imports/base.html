{% extends "admin/base_site.html" %}
{% load static %}

{% block extrahead %}
  {{ block.super }}
  <script src="{% static 'imports/admin.js' %}" defer></script>
  {% if is_pending %}<meta http-equiv="refresh" content="2">{% endif %}
{% endblock %}

{% block content %}
  <div class="ringsum-page">{% block page %}{% endblock %}</div>
{% endblock %}
