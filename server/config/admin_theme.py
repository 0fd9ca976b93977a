"""django-unfold's configuration."""

from typing import Any

UNFOLD: dict[str, Any] = {
    "SITE_TITLE": "Ringsum",
    "SITE_HEADER": "Ringsum",
    "SITE_SYMBOL": "radar",
    "SITE_URL": None,
    "SHOW_LANGUAGES": True,
    "LOGIN": {"form": "ringsum.accounts.forms.EditorLoginForm"},
    "BORDER_RADIUS": "10px",
    "COLORS": {
        "primary": {
            "50": "#EFF5FF",
            "100": "#DCE8FF",
            "200": "#BFD5FF",
            "300": "#9FC0FF",
            "400": "#7FABFF",
            "500": "#4C8BFA",
            "600": "#1559E0",
            "700": "#1249B8",
            "800": "#123B94",
            "900": "#122F70",
            "950": "#0B1530",
        },
    },
}
