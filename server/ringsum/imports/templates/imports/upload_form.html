{% extends "imports/base.html" %}
{% load i18n %}

{% block extrahead %}{{ block.super }}{{ form.media }}{% endblock %}

{% block page %}
  <header>
    <h2 class="imports-title">{% translate "Import a file" %}</h2>
    <p class="imports-muted">{% translate "You will see a preview first. Nothing is published until you confirm it." %}</p>
  </header>
  <div class="imports-columns imports-columns-wide">
    <form method="post" enctype="multipart/form-data" class="imports-card" x-data="{kind: ''}" data-size-message="{{ size_message }}">
      {% csrf_token %}
      {% include "unfold/helpers/field.html" with field=form.kind %}
      {% include "unfold/helpers/field.html" with field=form.file %}
      {% include "unfold/helpers/field.html" with field=form.sender_name %}
      <datalist id="sender-names">
        {% for name in sender_names %}<option value="{{ name }}"></option>{% endfor %}
      </datalist>
      <h3 class="imports-heading imports-divided">{% translate "Defaults and permissions" %}</h3>
      {% include "unfold/helpers/field.html" with field=form.default_city %}
      <div x-show="kind === 'events' || kind === 'calendar'">
        {% include "unfold/helpers/field.html" with field=form.default_category %}
        {% include "unfold/helpers/field.html" with field=form.default_venue %}
        {% include "unfold/helpers/field.html" with field=form.is_free %}
      </div>
      <div x-show="kind === 'feed'">
        {% include "unfold/helpers/field.html" with field=form.may_use_teasers %}
        {% include "unfold/helpers/field.html" with field=form.may_use_images %}
      </div>
      <button type="submit" class="imports-button imports-button-primary">{% translate "Show preview" %}</button>
    </form>
    <aside class="imports-stack">
      <section class="imports-card imports-stack">
        <h3 class="imports-heading">{% translate "Excel templates" %}</h3>
        <p class="imports-muted">{% translate "Fill one in, or send it to an organiser or a landlord. Each column heading has a note with an example." %}</p>
        {% url "admin:imports_upload_template" "events" as href %}
        {% include "imports/partials/link_button.html" with icon="download" label=_("Template for events") %}
        {% url "admin:imports_upload_template" "housing" as href %}
        {% include "imports/partials/link_button.html" with icon="download" label=_("Template for housing") %}
        {% url "admin:imports_upload_template" "venues" as href %}
        {% include "imports/partials/link_button.html" with icon="download" label=_("Template for venues") %}
      </section>
      <section class="imports-card imports-stack">
        <h3 class="imports-heading">{% translate "Is the calendar or the feed online?" %}</h3>
        <p class="imports-muted">{% translate "Add it as a source, and Ringsum fetches every change for you." %}</p>
        {% url "admin:imports_source_add" as href %}
        {% include "imports/partials/link_button.html" with icon="add" label=_("Add a source") %}
      </section>
    </aside>
  </div>
{% endblock %}
