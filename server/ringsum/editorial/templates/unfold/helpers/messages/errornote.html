{# Names the invalid fields of a change form, because most of them are below the first screen. #}
{% load i18n %}
{% if errors %}
  <div class="errornote ringsum-notice ringsum-error-summary" role="alert">
    {% if adminform %}
      <p>{% translate "Not saved yet." %}</p>
      {% for field in adminform.form.visible_fields %}
        {% if field.errors %}
          {# A field with several inputs has no id of its own. #}
          <p><a href="#{% firstof field.id_for_label field.auto_id|add:'_0' %}">{{ field.label }}</a>: {{ field.errors|join:" " }}</p>
        {% endif %}
      {% endfor %}
    {% else %}
      {% blocktranslate count counter=errors|length %}Please correct the error below.{% plural %}Please correct the errors below.{% endblocktranslate %}
    {% endif %}
  </div>
{% endif %}
