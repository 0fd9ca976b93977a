{# django-unfold's variants have the names of the tones; "info" gets the default tone. #}
<span class="ringsum-badge" data-tone="{% firstof type variant 'neutral' %}">{{ text }}</span>
