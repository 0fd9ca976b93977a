{% extends "imports/review_base.html" %}
{% load i18n unfold %}

{% block items %}
  <div class="ringsum-card">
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
            <span class="ringsum-cell"><strong>{{ location.entry.location_text|default:_("No location given") }}</strong><small>{% if location.entry.city %}{{ location.entry.city }} · {% endif %}{{ location.entry.source }}</small></span>
          </td>
          <td>
            <div>{% blocktranslate count counter=location.entry_count %}{{ counter }} entry{% plural %}{{ counter }} entries{% endblocktranslate %}</div>
            <div class="ringsum-muted">{{ location.entry.title|truncatechars:60 }}</div>
          </td>
          <td class="imports-narrow">{{ location.first_date|date:"SHORT_DATE_FORMAT"|default:"–" }}</td>
          <td class="imports-narrow">
            {% url "admin:imports_importentry_change" location.entry.id as href %}
            {% component "unfold/components/button.html" with href=href variant="default" icon="location_on" %}
              {% translate "Assign a venue" %}
            {% endcomponent %}
          </td>
        </tr>
      {% endfor %}
    </table>
  </div>
{% endblock %}
