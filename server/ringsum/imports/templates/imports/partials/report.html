{% load i18n %}
{% if counts or report.problem_count %}
  <dl class="imports-counts">
    {% for item in counts %}
      <div data-tone="{{ item.variant|default:'neutral' }}"><dt>{{ item.label }}</dt><dd>{{ item.count }}</dd></div>
    {% endfor %}
    {% if report.problem_count %}
      <div data-tone="danger"><dt>{% translate "Errors" %}</dt><dd>{{ report.problem_count }}</dd></div>
    {% endif %}
  </dl>
{% else %}
  {% include "core/admin/empty_state.html" with icon="draft" heading=_("No entries found") text=_("The file has no entries. In a calendar, only the next 12 months count.") %}
{% endif %}

{% if report.ignored_columns %}
  <p class="ringsum-muted">{% blocktranslate with names=report.ignored_columns|join:", " %}Ringsum leaves out these columns: {{ names }}{% endblocktranslate %}</p>
{% endif %}

{% if report.problems %}
  <section class="ringsum-card">
    <h3>{% translate "Entries with errors are left out" %}</h3>
    <p class="ringsum-muted">{% translate "Correct them in the file and import it again. The other entries will not be doubled." %}</p>
    {% include "imports/partials/problems.html" with problems=report.problems %}
  </section>
{% endif %}

{% if report.image_problems %}
  <section class="ringsum-card">
    <h3>{% translate "These images could not be downloaded" %}</h3>
    {% include "imports/partials/problems.html" with problems=report.image_problems %}
  </section>
{% endif %}

{% if rows %}
  <section class="ringsum-card">
    <table class="imports-table">
      <thead>
        <tr>
          {% if has_row_numbers %}<th class="imports-narrow">{% translate "Row" %}</th>{% endif %}
          <th>{% translate "Entry" %}</th>
          {% if has_dates %}<th>{% translate "Date" %}</th>{% endif %}
          {% if has_summaries %}<th>{% translate "Details" %}</th>{% endif %}
          <th>{% translate "Result" %}</th>
        </tr>
      </thead>
      {% for row in rows %}
        <tr>
          {% if has_row_numbers %}<td data-label="{% translate 'Row' %}">{{ row.data.number }}</td>{% endif %}
          <td><span class="ringsum-cell"><strong>{{ row.data.title }}</strong><small>{{ row.data.detail }}</small></span></td>
          {% if has_dates %}
            <td class="imports-narrow">{% if row.data.is_all_day %}{{ row.dated_at|date:"SHORT_DATE_FORMAT" }}{% else %}{{ row.dated_at|date:"SHORT_DATETIME_FORMAT" }}{% endif %}</td>
          {% endif %}
          {% if has_summaries %}<td>{% for line in row.summary %}<div>{{ line }}</div>{% endfor %}</td>{% endif %}
          <td>
            {% include "unfold/helpers/label.html" with text=row.label variant=row.variant %}
            {% for note in row.notes %}<div class="ringsum-muted">{{ note }}</div>{% endfor %}
          </td>
        </tr>
      {% endfor %}
    </table>
    {% if rows|length < report.record_count %}
      <p class="ringsum-muted">{% blocktranslate with shown=rows|length total=report.record_count %}The list shows {{ shown }} of {{ total }} entries, changes first.{% endblocktranslate %}</p>
    {% endif %}
  </section>
{% endif %}
