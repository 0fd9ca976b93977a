{% extends "imports/base.html" %}
{% load i18n %}

{% block extrahead %}{{ block.super }}{{ existing_form.media }}{% endblock %}

{% block page %}
  <header>
    <h2 class="imports-title">
      {% blocktranslate with text=entry.location_text|default:entry.title %}Where is “{{ text }}”?{% endblocktranslate %}
    </h2>
    <p class="imports-muted">{% translate "You decide once. Ringsum remembers it for all entries with this location, now and later." %}</p>
  </header>
  <div class="imports-columns">
    <div class="imports-stack">
      <section class="imports-card imports-stack">
        <h3 class="imports-heading">{% translate "A venue that we already have" %}</h3>
        {% for venue in suggestions %}
          <form method="post" class="imports-header imports-suggestion">
            {% csrf_token %}
            <input type="hidden" name="venue" value="{{ venue.id }}">
            <div><div class="imports-strong">{{ venue.name }}</div><div class="imports-muted">{{ venue.address }}</div></div>
            <button class="imports-button" name="action" value="assign">{% translate "This one" %}</button>
          </form>
        {% endfor %}
        <form method="post">
          {% csrf_token %}
          {% include "unfold/helpers/field.html" with field=existing_form.venue %}
          <button class="imports-button" name="action" value="assign" formnovalidate>{% translate "Assign" %}</button>
        </form>
      </section>
      <section class="imports-card imports-stack">
        <h3 class="imports-heading">{% blocktranslate count counter=entry_count %}{{ counter }} entry is waiting{% plural %}{{ counter }} entries are waiting{% endblocktranslate %}</h3>
        <table class="imports-table">
          {% for item in entries %}
            <tr>
              <td><div class="imports-strong">{{ item.title }}</div><div class="imports-muted">{{ item.source }}</div></td>
              <td class="imports-narrow">{{ item.dated_at|date:"SHORT_DATE_FORMAT" }}</td>
            </tr>
          {% endfor %}
        </table>
        <form method="post" class="imports-header">
          {% csrf_token %}
          <p class="imports-muted">{% translate "Online or too far away?" %}</p>
          <button class="imports-button" name="action" value="ignore">{% translate "Always skip this location" %}</button>
        </form>
      </section>
    </div>
    <form method="post" class="imports-card">
      {% csrf_token %}
      <h3 class="imports-heading mb-4">{% translate "A new venue" %}</h3>
      {% include "unfold/helpers/field.html" with field=new_form.name %}
      {% include "unfold/helpers/field.html" with field=new_form.address %}
      {% include "unfold/helpers/field.html" with field=new_form.city %}
      {% include "unfold/helpers/field.html" with field=new_form.coordinates %}
      <div class="form-row">{% include "unfold/helpers/field.html" with field=new_form.is_position_confirmed %}</div>
      <button class="imports-button imports-button-primary" name="action" value="create">{% translate "Create and assign" %}</button>
    </form>
  </div>
{% endblock %}
