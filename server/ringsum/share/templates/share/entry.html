{% extends "share/base.html" %}
{% load static %}

{% block title %}{{ page.title }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'share/entry.css' %}">
  <link rel="canonical" href="{{ page.url }}">
  <meta name="description" content="{{ page.summary }}">
  <meta property="og:site_name" content="Ringsum">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ page.title }}">
  <meta property="og:description" content="{{ page.summary }}">
  <meta property="og:url" content="{{ page.url }}">
  <meta property="og:image" content="{{ page.preview_image_url }}">
  <meta name="twitter:card" content="summary_large_image">
  <script type="application/ld+json">{{ structured_data }}</script>
{% endblock %}

{% block content %}
  {% if page.images %}
    <div class="gallery">
      {% for image in page.images %}
        <img src="{{ image.url }}" alt="" width="{{ image.width }}" height="{{ image.height }}"{% if not forloop.first %} loading="lazy"{% endif %}>
      {% endfor %}
    </div>
  {% else %}
    <div class="cover" data-category="{{ page.category }}"></div>
  {% endif %}

  <span class="badge" data-category="{{ page.category }}">{{ page.badge }}</span>
  <h1>{{ page.title }}</h1>
  {% if page.notice %}<p class="notice" data-tone="danger">{{ page.notice }}</p>{% endif %}

  <dl class="card facts">
    {% for fact in page.facts %}
      <div>
        <dt>{{ fact.label }}</dt>
        <dd>{{ fact.value }}{% if fact.detail %} <small>{{ fact.detail }}</small>{% endif %}</dd>
      </div>
    {% endfor %}
  </dl>

  {{ page.text|linebreaks }}

  {% include "share/app_link.html" with app_path=page.app_path %}
  <div class="actions">
    {% for link in page.links %}
      <a class="button secondary" href="{{ link.url }}" rel="nofollow">{{ link.label }}</a>
    {% endfor %}
  </div>
  {% include "share/store_links.html" %}
{% endblock %}
