{% extends "events/admin/series_page.html" %}
{% load i18n unfold %}

{% block page %}
  <form class="ringsum-card ringsum-narrow" method="post">
    {% csrf_token %}
    {% if following_count %}
      {% include "unfold/helpers/field.html" with field=form.extent %}
      <p>{% include "events/admin/following_count.html" %}</p>
    {% endif %}
    <p>{% translate "A cancelled date leaves the app’s lists. People who saved it see that it is cancelled. You can publish it again later." %}</p>
    <div class="ringsum-buttons">
      {% component "unfold/components/button.html" with submit=1 variant="danger" %}
        {% translate "Call off" %}
      {% endcomponent %}
      {% include "events/admin/back_button.html" %}
    </div>
  </form>
{% endblock %}
