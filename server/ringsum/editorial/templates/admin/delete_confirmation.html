{% extends "editorial/deletion.html" %}
{% load i18n %}

{% block heading %}{% blocktranslate with name=object %}Delete “{{ name }}”?{% endblocktranslate %}{% endblock %}

{% block inputs %}
  {% if is_popup %}<input type="hidden" name="{{ is_popup_var }}" value="1">{% endif %}
  {% if to_field %}<input type="hidden" name="{{ to_field_var }}" value="{{ to_field }}">{% endif %}
{% endblock %}

{% block entries %}{{ deleted_objects|unordered_list }}{% endblock %}
