{% extends "share/base.html" %}
{% load i18n %}

{% block title %}{{ page.title }}{% endblock %}

{% block content %}
  <article lang="{{ page.language }}">
    <h1>{{ page.title }}</h1>
    {% for heading, text in sections %}
      {% if heading %}<h2>{{ heading }}</h2>{% endif %}
      {% if text %}{{ text|linebreaks }}{% endif %}
    {% endfor %}
  </article>
  <p class="muted">
    {% blocktranslate with day=page.updated_at|date %}Last changed: {{ day }}{% endblocktranslate %}
  </p>
{% endblock %}
