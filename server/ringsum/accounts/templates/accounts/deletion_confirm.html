{% extends "accounts/deletion_base.html" %}
{% load i18n %}

{% block tone %}danger{% endblock %}

{% block actions %}
  <form method="post">
    {% csrf_token %}
    <p class="notice">{% translate "This can’t be undone." %}</p>
    <button type="submit">{% translate "Delete account permanently" %}</button>
  </form>
{% endblock %}
