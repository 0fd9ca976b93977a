{% extends "share/base.html" %}
{% load i18n %}

{% block title %}{% translate "Delete your Ringsum account" %}{% endblock %}

{% block content %}
  <h1>{% translate "Delete your Ringsum account" %}</h1>
  {% include "accounts/deletion_scope.html" %}
  <form method="post">
    {% csrf_token %}
    <p class="notice danger">{% translate "This can’t be undone." %}</p>
    <button class="danger" type="submit">{% translate "Delete account permanently" %}</button>
  </form>
{% endblock %}
