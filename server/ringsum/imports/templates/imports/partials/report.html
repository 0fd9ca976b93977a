{% load i18n %}
{% if counts or report.problem_count %}
  <dl class="imports-counts">
    {% for item in counts %}
      <div class="imports-{{ item.variant|default:'neutral' }}"><dt>{{ item.label }}</dt><dd>{{ item.count }}</dd></div>
    {% endfor %}
    {% if report.problem_count %}
      <div class="imports-danger"><dt>{% translate "Errors" %}</dt><dd>{{ report.problem_count }}</dd></div>
    {% endif %}
  </dl>
{% endif %}

{% if report.ignored_columns %}
  <p class="imports-muted">{% blocktranslate with names=report.ignored_columns|join:", " %}Ringsum does not know these columns and leaves them out: {{ names }}{% endblocktranslate %}</p>
{% endif %}

{% if report.problems %}
  <section class="imports-card imports-stack">
    <h3 class="imports-heading">{% translate "Entries with errors are left out" %}</h3>
    <p class="imports-muted">{% translate "Correct them in the file and import it again. The other entries will not be doubled." %}</p>
    {% include "imports/partials/problems.html" with problems=report.problems %}
  </section>
{% endif %}

{% if report.image_problems %}
  <section class="imports-card imports-stack">
    <h3 class="imports-heading">{% translate "These images could not be downloaded" %}</h3>
    {% include "imports/partials/problems.html" with problems=report.image_problems %}
  </section>
{% endif %}

{% if rows %}
  <section class="imports-card imports-stack">
    <div class="imports-scroll">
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
            {% if has_row_numbers %}<td>{{ row.data.number }}</td>{% endif %}
            <td><div class="imports-strong">{{ row.data.title }}</div><div class="imports-muted">{{ row.data.detail }}</div></td>
            {% if has_dates %}
              <td class="imports-narrow">{% if row.data.is_all_day %}{{ row.dated_at|date:"SHORT_DATE_FORMAT" }}{% else %}{{ row.dated_at|date:"SHORT_DATETIME_FORMAT" }}{% endif %}</td>
            {% endif %}
            {% if has_summaries %}<td>{% for line in row.summary %}<div>{{ line }}</div>{% endfor %}</td>{% endif %}
            <td>
              {% include "unfold/helpers/label.html" with text=row.label variant=row.variant %}
              {% for note in row.notes %}<div class="imports-muted">{{ note }}</div>{% endfor %}
            </td>
          </tr>
        {% endfor %}
      </table>
    </div>
    {% if rows|length < report.record_count %}
      <p class="imports-muted">{% blocktranslate with shown=rows|length total=report.record_count %}The list shows {{ shown }} of {{ total }} entries, changes first.{% endblocktranslate %}</p>
    {% endif %}
  </section>
{% endif %}
