{% extends "imports/base.html" %}
{% load i18n unfold %}

{% block extrahead %}{{ block.super }}{{ form.media }}{% endblock %}

{% block page %}
  <header class="ringsum-page-header">
    <div>
      <h2>{% translate "Import a file" %}</h2>
      <p class="ringsum-muted">{% translate "You will see a preview first. Nothing is published until you confirm it." %}</p>
    </div>
  </header>
  <div class="imports-columns imports-columns-wide">
    <form method="post" enctype="multipart/form-data" class="ringsum-card" x-data="{kind: ''}" data-size-message="{{ size_message }}">
      {% csrf_token %}
      {% include "unfold/helpers/field.html" with field=form.kind %}
      {% include "unfold/helpers/field.html" with field=form.file %}
      {% include "unfold/helpers/field.html" with field=form.sender_name %}
      <datalist id="sender-names">
        {% for name in sender_names %}<option value="{{ name }}"></option>{% endfor %}
      </datalist>
      <h3 class="imports-divided">{% translate "Defaults and permissions" %}</h3>
      {% include "unfold/helpers/field.html" with field=form.default_city %}
      <div class="ringsum-stack" x-show="kind === 'events' || kind === 'calendar'">
        {% include "unfold/helpers/field.html" with field=form.default_category %}
        {% include "unfold/helpers/field.html" with field=form.default_venue %}
        {% include "unfold/helpers/field.html" with field=form.is_free %}
      </div>
      <div class="ringsum-stack" x-show="kind === 'feed'">
        {% include "unfold/helpers/field.html" with field=form.may_use_teasers %}
        {% include "unfold/helpers/field.html" with field=form.may_use_images %}
      </div>
      {% component "unfold/components/button.html" with submit=1 %}
        {% translate "Show preview" %}
      {% endcomponent %}
    </form>
    <aside class="ringsum-stack">
      <section class="ringsum-card">
        <h3>{% translate "Excel templates" %}</h3>
        <p class="ringsum-muted">{% translate "Fill one in, or send it to an organiser or a landlord. Each column heading has a note with an example." %}</p>
        {% url "admin:imports_upload_template" "events" as href %}
        {% component "unfold/components/button.html" with href=href variant="default" icon="download" %}
          {% translate "Template for events" %}
        {% endcomponent %}
        {% url "admin:imports_upload_template" "housing" as href %}
        {% component "unfold/components/button.html" with href=href variant="default" icon="download" %}
          {% translate "Template for housing" %}
        {% endcomponent %}
        {% url "admin:imports_upload_template" "venues" as href %}
        {% component "unfold/components/button.html" with href=href variant="default" icon="download" %}
          {% translate "Template for venues" %}
        {% endcomponent %}
      </section>
      <section class="ringsum-card">
        <h3>{% translate "Is the calendar or the feed online?" %}</h3>
        <p class="ringsum-muted">{% translate "Add it as a source, and Ringsum fetches every change for you." %}</p>
        {% url "admin:imports_source_add" as href %}
        {% component "unfold/components/button.html" with href=href variant="default" icon="add" %}
          {% translate "Add a source" %}
        {% endcomponent %}
      </section>
    </aside>
  </div>
{% endblock %}
