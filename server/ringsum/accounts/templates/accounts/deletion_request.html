{% extends "share/base.html" %}
{% load i18n %}

{% block title %}{% translate "Delete your Ringsum account" %}{% endblock %}

{% block content %}
  <h1>{% translate "Delete your Ringsum account" %}</h1>
  {% include "accounts/deletion_scope.html" %}
  <form class="card" method="post">
    {% csrf_token %}
    <p>{% translate "We’ll send you a link to confirm that the account is yours." %}</p>
    {{ form.email.label_tag }}
    {{ form.email }}
    {{ form.email.errors }}
    <button type="submit">{% translate "Send link" %}</button>
  </form>
  <p class="muted">{% translate "You can also delete your account in the app, under Feed → Profile." %}</p>
{% endblock %}
