{% extends "editorial/deletion.html" %}
{% load i18n l10n %}

{% block heading %}{% translate "Delete the selection?" %}{% endblock %}

{% block inputs %}
  <input type="hidden" name="action" value="delete_selected">
  {% for entry in queryset %}
    <input type="hidden" name="{{ action_checkbox_name }}" value="{{ entry.pk|unlocalize }}">
  {% endfor %}
{% endblock %}

{% block entries %}
  {% for entries in deletable_objects %}{{ entries|unordered_list }}{% endfor %}
{% endblock %}
