{# Names the invalid fields of a change form, because most of them are below the first screen. #}
{% load i18n %}
{# Elsewhere, an error of the whole form has its own box and needs no summary. #}
{% if errors and adminform or errors and not form.non_field_errors %}
  <div class="errornote ringsum-notice ringsum-error-summary" role="alert">
    {% if adminform %}
      <span>{% translate "Not saved yet. Please check:" %}</span>
      {% for field in adminform.form.visible_fields %}
        {% if field.errors %}
          {# A field with several inputs has no id of its own. #}
          <a href="#{% firstof field.id_for_label field.auto_id|add:'_0' %}">{{ field.label }}</a>
        {% endif %}
      {% endfor %}
    {% else %}
      {% blocktranslate count counter=errors|length %}Please correct the error below.{% plural %}Please correct the errors below.{% endblocktranslate %}
    {% endif %}
  </div>
{% endif %}
