<div class="imports-notice{% if variant %} imports-{{ variant }}{% endif %}" role="{% if variant == 'danger' %}alert{% else %}status{% endif %}">
  <span class="material-symbols-outlined{% if icon == 'progress_activity' %} imports-spinner{% endif %}" aria-hidden="true">{{ icon }}</span>
  <h3 class="imports-heading">{{ heading }}</h3>
  <p>{{ text }}</p>
</div>
