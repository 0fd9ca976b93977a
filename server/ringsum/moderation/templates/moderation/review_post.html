{% load i18n %}
<header class="ringsum-row">
  <div>
    <h3>{{ post.author.display_name }}</h3>
    <p class="ringsum-muted">{{ post.city }} · {{ post.created_at|date:"SHORT_DATETIME_FORMAT" }}</p>
  </div>
  <div>
    {% include "unfold/helpers/label.html" with text=post.get_status_display variant=post_status_variant %}
    {% if post.author.is_suspended %}
      {% include "unfold/helpers/label.html" with text=_("Author suspended") variant="danger" %}
    {% endif %}
  </div>
</header>
<p class="text-base text-important">{{ post.text|linebreaksbr }}</p>
{% if post.images %}
  <div class="ringsum-buttons">
    {% for image in post.images %}
      <a href="{{ image.url }}" target="_blank" rel="noopener">
        <img src="{{ image.thumbnail_url }}" alt="{% translate 'photo' %} {{ forloop.counter }}">
      </a>
    {% endfor %}
  </div>
{% endif %}
{% if case and case.reported_text != post.text %}
  <div class="ringsum-cell">
    <small>{% translate "The text when it was first reported" %}</small>
    {{ case.reported_text|linebreaksbr }}
  </div>
{% endif %}
