<div class="ringsum-empty-state" data-tone="{{ tone }}" role="{% if tone == 'danger' %}alert{% else %}status{% endif %}">
  <span class="material-symbols-outlined{% if icon == 'progress_activity' %} ringsum-spinner{% endif %}" aria-hidden="true">{{ icon }}</span>
  <h3>{{ heading }}</h3>
  <p>{{ text }}</p>
</div>
