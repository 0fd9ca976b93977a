<a href="{{ href }}" class="imports-button{% if is_primary %} imports-button-primary{% endif %}">
  {% if icon %}<span class="material-symbols-outlined" aria-hidden="true">{{ icon }}</span>{% endif %}{{ label }}
</a>
