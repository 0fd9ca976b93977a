{% load i18n %}
<div class="flex flex-wrap gap-2 items-center mb-4">
  <span class="font-semibold text-important">{{ post.author.display_name }}</span>
  <span class="text-subtle">{{ post.city }} · {{ post.created_at|date:"SHORT_DATETIME_FORMAT" }}</span>
  {% include "unfold/helpers/label.html" with text=post.get_status_display %}
  {% if post.author.is_suspended %}
    {% include "unfold/helpers/label.html" with text=_("Author suspended") variant="danger" %}
  {% endif %}
</div>
<p class="text-base text-important" style="overflow-wrap: anywhere">{{ post.text|linebreaksbr }}</p>
{% if post.images %}
  <div class="flex flex-wrap gap-3 mt-4">
    {% for image in post.images %}
      <a href="{{ image.url }}" target="_blank" rel="noopener">
        <img class="rounded-default" src="{{ image.thumbnail_url }}" alt="{% translate 'photo' %} {{ forloop.counter }}" style="max-height: 180px">
      </a>
    {% endfor %}
  </div>
{% endif %}
{% if case and case.reported_text != post.text %}
  <p class="font-semibold mt-6">{% translate "The text when it was first reported" %}</p>
  <p class="mt-1" style="overflow-wrap: anywhere">{{ case.reported_text|linebreaksbr }}</p>
{% endif %}
