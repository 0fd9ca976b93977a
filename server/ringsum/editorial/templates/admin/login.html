{% extends "admin/login.html" %}
{% load i18n static %}

{% block content %}
  <img class="ringsum-login-mark" src="{% static 'share/icon.svg' %}" alt="">
  {{ block.super }}
{% endblock %}

{% block login_after %}
  <p class="ringsum-hint">{% translate "Forgot your password? Your administrator can set a new one." %}</p>
  <div class="ringsum-languages">{% include "unfold/helpers/language_switch.html" with redirect_to=request.get_full_path %}</div>
{% endblock %}
