from django.template.loader import render_to_string
from django.utils.html import format_html


def render_cell(text: object, detail: object = "", *, warning: object = "") -> str:
    """Return a list cell with a second, smaller line."""
    return format_html(
        '<span class="ringsum-cell">{}<small>{}</small><em>{}</em></span>', text, detail, warning
    )


def render_badge(text: object, variant: str | None) -> str:
    """Replaces django-unfold's `display(label=...)`, which shows the key of an unlisted value."""
    return render_to_string("unfold/helpers/label.html", {"text": text, "variant": variant})
