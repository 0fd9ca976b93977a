{% extends "share/message.html" %}
{% load i18n %}

{% block document %}
  {% translate "Check your inbox" as heading %}
  {% translate "If this address has an account, a mail is on its way. Nothing is deleted until you confirm." as explanation %}
  {{ block.super }}
{% endblock %}

{% block icon %}mail{% endblock %}

{% block footnote %}
  {% blocktranslate %}The link works once and is valid for {{ minutes }} minutes.{% endblocktranslate %}
{% endblock %}
