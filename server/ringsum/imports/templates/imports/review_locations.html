{% extends "imports/review_base.html" %}
{% load i18n %}

{% block items %}
  <div class="imports-card imports-scroll">
    <table class="imports-table">
      <thead>
        <tr>
          <th>{% translate "Location in the file" %}</th>
          <th>{% translate "Waiting" %}</th>
          <th>{% translate "Next date" %}</th>
          <td></td>
        </tr>
      </thead>
      {% for location in locations %}
        <tr>
          <td>
            <div class="imports-strong">{{ location.entry.location_text|default:_("No location given") }}</div>
            <div class="imports-muted">{% if location.entry.city %}{{ location.entry.city }} · {% endif %}{{ location.entry.source }}</div>
          </td>
          <td>
            <div>{% blocktranslate count counter=location.entry_count %}{{ counter }} entry{% plural %}{{ counter }} entries{% endblocktranslate %}</div>
            <div class="imports-muted">{{ location.entry.title|truncatechars:60 }}</div>
          </td>
          <td class="imports-narrow">{{ location.first_date|date:"SHORT_DATE_FORMAT"|default:"–" }}</td>
          <td class="imports-narrow">
            {% url "admin:imports_importentry_change" location.entry.id as href %}
            {% include "imports/partials/link_button.html" with icon="location_on" label=_("Assign a venue") %}
          </td>
        </tr>
      {% endfor %}
    </table>
  </div>
{% endblock %}
