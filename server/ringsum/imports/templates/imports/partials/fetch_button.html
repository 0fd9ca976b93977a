{% load i18n unfold %}
{% capture as formaction silent %}formaction="{% url 'admin:imports_source_fetch' source.id %}"{% endcapture %}
{% component "unfold/components/button.html" with submit=1 variant="default" icon="sync" extra_attrs=formaction %}
  {% translate "Fetch now" %}
{% endcomponent %}
