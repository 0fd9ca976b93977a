{% load i18n static %}
{% get_current_language as language %}
{% block document %}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="script-src 'none'">
    <title>{% block title %}{% endblock %} · Ringsum</title>
    <link rel="icon" href="{% static 'share/icon.svg' %}" type="image/svg+xml">
    <link rel="stylesheet" href="{% static 'share/tokens.css' %}">
    <link rel="stylesheet" href="{% static 'share/base.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="brand">
      <img src="{% static 'share/icon.svg' %}" alt="" width="36" height="36">
      Ringsum
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <a href="{% url 'share:legal' 'imprint' %}">{% translate "Imprint" %}</a>
      <a href="{% url 'share:legal' 'privacy' %}">{% translate "Privacy" context "footer link" %}</a>
      <a href="{% url 'share:legal' 'terms' %}">{% translate "Terms" context "footer link" %}</a>
    </footer>
  </body>
</html>
{% endblock %}
