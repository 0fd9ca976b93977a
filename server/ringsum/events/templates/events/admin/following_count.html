{% load i18n %}
{% blocktranslate count count=following_count trimmed %}
  {{ count }} more date follows.
{% plural %}
  {{ count }} more dates follow.
{% endblocktranslate %}
