{% extends "share/message.html" %}
{% load i18n %}

{% block document %}
  {% translate "Delete your Ringsum account" as heading %}
  {% translate "This deletes your profile, your posts and your photos at once." as explanation %}
  {{ block.super }}
{% endblock %}

{% block icon %}delete{% endblock %}

{% block footnote %}
  {% translate "Reports that you sent are kept without your name. Your saved list stays on your phone." %}
{% endblock %}
