{% load unfold_list %}
<div class="ringsum-row grow py-4">
  {% if pagination_required %}
    <nav class="flex gap-4">{% for number in page_range %}{% paginator_number cl number %}{% endfor %}</nav>
  {% endif %}
  <p>
    {{ cl.result_count }}
    {% if cl.result_count == 1 %}{{ cl.opts.verbose_name }}{% else %}{{ cl.opts.verbose_name_plural }}{% endif %}
  </p>
</div>
