{% load i18n unfold %}
<form method="post">
  {% csrf_token %}
  {% if post %}
    {{ form.revision }}
    {% include "unfold/helpers/field.html" with field=form.reason %}
    <div class="flex flex-wrap gap-3">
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
    <p class="mt-4 text-subtle">
      {% translate "Reports can’t hide a kept text again. A removal deletes the photos permanently. A suspension hides all posts of the author until a superuser lifts it under Accounts." %}
    </p>
  {% else %}
    {% component "unfold/components/button.html" with submit=1 %}{% translate "Mark as done" %}{% endcomponent %}
  {% endif %}
</form>
