{% load i18n %}
<section class="ringsum-card ringsum-coverage">
  <header class="ringsum-row">
    <div>
      <h3>{% translate "Events in the next seven days" %}</h3>
      <p>{% translate "Long-running events, such as exhibitions, are not counted." %}</p>
    </div>
    {% if gap_count %}
      <span class="ringsum-badge" data-tone="warning">
        {% blocktranslate count count=gap_count %}{{ count }} gap{% plural %}{{ count }} gaps{% endblocktranslate %}
      </span>
    {% else %}
      <span class="ringsum-badge" data-tone="success">{% translate "No gaps" %}</span>
    {% endif %}
  </header>
  <table>
    <thead>
      <tr>
        <td></td>
        {% for day in days %}
          <th scope="col">{% if forloop.first %}{% translate "Today" %}{% else %}{{ day|date:"D" }} {{ day.day }}{% endif %}</th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for row in coverage %}
        <tr>
          <th scope="row">{{ row.city.name }}</th>
          {% for day, count in row.event_counts.items %}
            <td>
              <a href="{% url 'admin:events_event_changelist' %}?scope=all&amp;city__id__exact={{ row.city.id }}&amp;day={{ day.isoformat }}"
                 {% if count %}style="--count: {{ count }}"{% else %}class="ringsum-gap"{% endif %}>
                {% if count %}{{ count }}{% else %}{% translate "Gap" %}{% endif %}
              </a>
            </td>
          {% endfor %}
        </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
