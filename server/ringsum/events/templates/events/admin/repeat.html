{% extends "events/admin/series_page.html" %}
{% load i18n unfold %}

{% block extrahead %}
  {{ block.super }}
  <script src="{% url 'admin:jsi18n' %}"></script>
  {{ form.media }}
{% endblock %}

{% block page %}
  <div class="ringsum-repeat">
    {# Django's calendar fires no change event, but it focuses the input after a pick. #}
    <form class="ringsum-card" hx-get="{{ request.path }}" hx-trigger="change, submit, focus from:#id_last_day" hx-sync="this:replace" hx-target="#preview" hx-select="#preview" hx-swap="outerHTML">
      {% include "unfold/helpers/field.html" with field=form.frequency %}
      <fieldset class="ringsum-weekdays">
        <legend>{{ form.weekdays.label }}</legend>
        <div class="ringsum-chips">{% for weekday in form.weekdays %}{{ weekday }}{% endfor %}</div>
      </fieldset>
      <label for="{{ form.last_day.id_for_label }}"><strong>{{ form.last_day.label }}</strong></label>
      {{ form.last_day }}
    </form>

    {# The rule is repeated in hidden inputs, so that exactly the previewed dates are created. #}
    <form class="ringsum-card" id="preview" method="post" action="{{ request.path }}" aria-live="polite"
          x-data="{ count: 0, recount() { this.count = $root.querySelectorAll('[name=days]:checked').length } }"
          x-init="recount()" x-on:change="recount()">
      {% csrf_token %}
      {% for field in form %}{{ field.as_hidden }}{% endfor %}
      <h3>{% translate "Preview" %}</h3>
      {% for errors in form.errors.values %}
        {% include "unfold/helpers/messages/error.html" with errors=errors %}
      {% endfor %}

      {% if days %}
        <p>{% translate "Untick the dates that do not take place, such as public holidays." %}</p>
        {% regroup days by month as months %}
        {% for month in months %}
          <fieldset>
            <legend>{{ month.list.0|date:"YEAR_MONTH_FORMAT" }}</legend>
            <div class="ringsum-chips">
              {% for day in month.list %}
                <label {% if day in existing_days %}title="{% translate 'The series already has this date.' %}"{% endif %}>
                  <input type="checkbox" name="days" value="{{ day.isoformat }}" {% if day in existing_days %}disabled{% else %}checked{% endif %}>
                  {{ day|date:"D" }} {{ day.day }}
                </label>
              {% endfor %}
            </div>
          </fieldset>
        {% endfor %}
        {% if existing_days %}
          <p>{% translate "Dates that the series already has are greyed out." %}</p>
        {% endif %}
        {% if form.cleaned_data.is_daily_series %}
          <p>{% translate "The app treats these dates as opening hours and groups them with the other long-running events." %}</p>
        {% endif %}
        <div class="ringsum-buttons">
          {% component "unfold/components/button.html" with submit=1 %}
            {% translate "Add the dates" %} <span x-text="`(${count})`"></span>
          {% endcomponent %}
          {% include "events/admin/back_button.html" %}
        </div>
      {% endif %}
    </form>
  </div>
{% endblock %}
