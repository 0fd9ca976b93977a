{% extends "accounts/deletion_base.html" %}
{% load i18n %}

{% block actions %}
  <p class="muted">{% translate "We’ll send you a link to confirm that the account is yours." %}</p>
  <form method="post">
    {% csrf_token %}
    {{ form.email.label_tag }}
    {{ form.email }}
    {{ form.email.errors }}
    <button type="submit">{% translate "Send link" %}</button>
  </form>
{% endblock %}

{% block footnote %}
  {{ block.super }}
  {% translate "You can also delete your account in the app, under Feed → Profile." %}
{% endblock %}
