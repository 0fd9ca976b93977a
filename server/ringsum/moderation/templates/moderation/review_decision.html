{% load i18n unfold %}
<form class="ringsum-card" method="post">
  {% csrf_token %}
  <h3>{% translate "Decision" %}</h3>
  {% if post %}
    {{ form.revision }}
    {% include "unfold/helpers/field.html" with field=form.reason %}
    <div class="ringsum-buttons">
      {% component "unfold/components/button.html" with submit=1 name="decision" value="kept" %}
        {% if post.status == "visible" %}{% translate "Keep post" %}{% else %}{% translate "Restore post" %}{% endif %}
      {% endcomponent %}
      {% component "unfold/components/button.html" with submit=1 name="decision" value="removed" variant="default" %}
        {% translate "Remove post" %}
      {% endcomponent %}
      {% component "unfold/components/button.html" with submit=1 name="decision" value="suspended" variant="danger" %}
        {% translate "Remove and suspend the author" %}
      {% endcomponent %}
    </div>
    <p class="ringsum-muted">
      {% translate "Reports can’t hide a kept text again. A removal deletes the photos permanently. A suspension hides all posts of the author until a superuser lifts it under Accounts." %}
    </p>
  {% else %}
    <div class="ringsum-buttons">
      {% component "unfold/components/button.html" with submit=1 %}{% translate "Mark as done" %}{% endcomponent %}
    </div>
  {% endif %}
</form>
