{% load i18n %}
<a class="button" href="ringsum://{{ app_path }}">{% translate "Open in Ringsum" %}</a>
