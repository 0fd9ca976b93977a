{% extends "admin/submit_line.html" %}
{% load admin_urls i18n unfold %}

{# unfold appends the model's name to "Delete", which is the wrong word order in German. #}
{% block submit-row %}
  {% with show_delete_link=False %}{{ block.super }}{% endwith %}
  {% if show_delete_link and original %}
    {% url opts|admin_urlname:"delete" original.pk|admin_urlquote as delete_url %}
    {% component "unfold/components/button.html" with href=delete_url variant="danger" class="w-full lg:w-auto" %}
      {% translate "Delete" %}
    {% endcomponent %}
  {% endif %}
{% endblock %}
