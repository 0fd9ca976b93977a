{% extends "imports/base.html" %}
{% load i18n unfold %}

{% block extrahead %}{{ block.super }}{{ existing_form.media }}{% endblock %}

{% block page %}
  <header class="ringsum-page-header">
    <div>
      <h2>
        {% blocktranslate with text=entry.location_text|default:entry.title %}Where is “{{ text }}”?{% endblocktranslate %}
      </h2>
      <p class="ringsum-muted">{% translate "You decide once. Ringsum remembers it for all entries with this location, now and later." %}</p>
    </div>
  </header>
  <div class="imports-columns">
    <div class="ringsum-stack">
      <section class="ringsum-card">
        <h3>{% translate "A venue that we already have" %}</h3>
        {% for venue in suggestions %}
          <form method="post" class="ringsum-row imports-suggestion">
            {% csrf_token %}
            <input type="hidden" name="venue" value="{{ venue.id }}">
            <span class="ringsum-cell"><strong>{{ venue.name }}</strong><small>{{ venue.address }}</small></span>
            {% component "unfold/components/button.html" with submit=1 name="action" value="assign" variant="default" %}
              {% translate "This one" %}
            {% endcomponent %}
          </form>
        {% endfor %}
        <form method="post" class="ringsum-stack">
          {% csrf_token %}
          {% include "unfold/helpers/field.html" with field=existing_form.venue %}
          {% component "unfold/components/button.html" with submit=1 name="action" value="assign" variant="default" extra_attrs="formnovalidate" %}
            {% translate "Assign" %}
          {% endcomponent %}
        </form>
      </section>
      <section class="ringsum-card">
        <h3>{% blocktranslate count counter=entry_count %}{{ counter }} entry is waiting{% plural %}{{ counter }} entries are waiting{% endblocktranslate %}</h3>
        <table class="imports-table">
          {% for item in entries %}
            <tr>
              <td><span class="ringsum-cell"><strong>{{ item.title }}</strong><small>{{ item.source }}</small></span></td>
              <td class="imports-narrow">{{ item.dated_at|date:"SHORT_DATE_FORMAT" }}</td>
            </tr>
          {% endfor %}
        </table>
        <form method="post" class="ringsum-row">
          {% csrf_token %}
          <p class="ringsum-muted">{% translate "Online or too far away?" %}</p>
          {% component "unfold/components/button.html" with submit=1 name="action" value="ignore" variant="default" %}
            {% translate "Always skip this location" %}
          {% endcomponent %}
        </form>
      </section>
    </div>
    <form method="post" class="ringsum-card">
      {% csrf_token %}
      <h3>{% translate "A new venue" %}</h3>
      {% include "unfold/helpers/field.html" with field=new_form.name %}
      {% include "unfold/helpers/field.html" with field=new_form.address %}
      {% include "unfold/helpers/field.html" with field=new_form.city %}
      {% include "unfold/helpers/field.html" with field=new_form.coordinates %}
      <div class="form-row">{% include "unfold/helpers/field.html" with field=new_form.is_position_confirmed %}</div>
      {% component "unfold/components/button.html" with submit=1 name="action" value="create" %}
        {% translate "Create and assign" %}
      {% endcomponent %}
    </form>
  </div>
{% endblock %}
