{% extends "share/base.html" %}
{% load i18n %}

{% block title %}{% translate "Your account is deleted" %}{% endblock %}

{% block content %}
  <h1>{% translate "Your account is deleted" %}</h1>
  <p class="notice success">{% translate "Your profile, posts and photos are gone." %}</p>
  <p>{% translate "You can keep using Ringsum without an account." %}</p>
{% endblock %}
