{% load i18n %}
{% if app_store_url or play_store_url %}
  <p class="footnote">
    {% translate "Get the app:" %}
    {% if app_store_url %}<a href="{{ app_store_url }}">App Store</a>{% endif %}
    {% if app_store_url and play_store_url %}·{% endif %}
    {% if play_store_url %}<a href="{{ play_store_url }}">Google Play</a>{% endif %}
  </p>
{% endif %}
