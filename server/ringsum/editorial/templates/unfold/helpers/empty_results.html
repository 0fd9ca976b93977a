{% load admin_urls i18n unfold %}
<div class="ringsum-empty-state">
  <span class="material-symbols-outlined" aria-hidden="true">{% if cl.query %}search{% else %}inbox{% endif %}</span>
  {% if cl.query %}
    <h3>{% translate "No matches" %}</h3>
    <p>{% translate "Try another word, or reset the filters." %}</p>
  {% else %}
    <h3>{% translate "Nothing here right now" %}</h3>
    <p>{% translate "Entries that belong in this view will appear here." %}</p>
  {% endif %}
  <div class="ringsum-buttons">
    {% if cl.query or cl.has_active_filters %}
      {% component "unfold/components/button.html" with href=cl.reset_url|default:"?" icon="filter_list_off" %}
        {% translate "Reset filters" %}
      {% endcomponent %}
    {% elif has_add_permission %}
      {% url cl.opts|admin_urlname:"add" as add_url %}
      {% add_preserved_filters add_url is_popup to_field as add_url_with_filters %}
      {% component "unfold/components/button.html" with href=add_url_with_filters icon="add" %}
        {% blocktranslate with name=cl.opts.verbose_name %}Add {{ name }}{% endblocktranslate %}
      {% endcomponent %}
    {% endif %}
  </div>
</div>
