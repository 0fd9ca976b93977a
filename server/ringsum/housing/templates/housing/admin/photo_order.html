{% load i18n %}
{% if widget.optgroups %}
  <ol class="ringsum-photos" id="{{ widget.attrs.id }}" x-sort>
    {% for group_name, options, index in widget.optgroups %}
      {% with option=options.0 %}
        <li x-sort:item>
          <img src="{{ option.label }}" alt="{% translate 'photo' %} {{ forloop.counter }}">
          <label>
            <input type="checkbox" name="{{ option.name }}" value="{{ option.value }}" {% if option.selected %}checked{% endif %}>
            {% translate "Keep" %}
          </label>
          <button type="button" x-on:click="$el.closest('ol').prepend($el.closest('li'))">
            {% translate "Move to front" %}
          </button>
        </li>
      {% endwith %}
    {% endfor %}
  </ol>
  <p class="ringsum-hint">{% translate "Drag the photos to reorder them. Lists show the first one." %}</p>
{% else %}
  <p class="ringsum-hint">{% translate "No photos yet." %}</p>
{% endif %}
