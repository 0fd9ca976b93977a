{# Replaces the hash's parameters. Django prefixes an unusable password with "!". #}
{% load i18n %}
<p class="py-2">{% if widget.value.0 == "!" %}{% translate "No password" %}{% else %}••••••••{% endif %}</p>
