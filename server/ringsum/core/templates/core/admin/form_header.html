{% if not is_popup %}
  <header class="ringsum-page-header"><h2>{% firstof original title|capfirst %}</h2></header>
{% endif %}
