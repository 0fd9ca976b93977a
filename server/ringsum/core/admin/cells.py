from django.utils.html import format_html


def render_cell(text: object, detail: object = "", *, warning: object = "") -> str:
    """Return a list cell with a second, smaller line."""
    return format_html(
        '<span class="ringsum-cell">{}<small>{}</small><em>{}</em></span>', text, detail, warning
    )
