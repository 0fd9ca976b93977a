"""django-unfold's configuration."""

from functools import partial
from typing import Any

from django.http import HttpRequest
from django.templatetags.static import static
from django.utils.translation import gettext_lazy as _


def get_static_url(path: str, request: HttpRequest) -> str:
    return static(path)


ICON_URL = partial(get_static_url, "share/icon.svg")
STYLESHEETS = [
    "share/tokens.css",
    "editorial/theme.css",
    "editorial/lists.css",
    "editorial/components.css",
    "editorial/pages.css",
    "imports/admin.css",
]

UNFOLD: dict[str, Any] = {
    "SITE_TITLE": "Ringsum",
    "SITE_HEADER": "Ringsum",
    "SITE_SUBHEADER": _("Editorial desk"),
    "SITE_ICON": ICON_URL,
    "SITE_FAVICONS": [{"rel": "icon", "type": "image/svg+xml", "href": ICON_URL}],
    "SITE_URL": None,
    "SHOW_LANGUAGES": True,
    "LOGIN": {
        "form": "ringsum.accounts.forms.EditorLoginForm",
        "image": partial(get_static_url, "editorial/login.svg"),
    },
    "DASHBOARD_CALLBACK": "ringsum.editorial.dashboard.build_dashboard_context",
    "SIDEBAR": {"navigation": "ringsum.editorial.navigation.build_navigation"},
    "STYLES": [partial(get_static_url, path) for path in STYLESHEETS],
    "BORDER_RADIUS": "10px",
    "COLORS": {
        "base": {
            "50": "#F7F8FA",
            "100": "#F1F3F7",
            "200": "#E3E6EC",
            "300": "#CDD2DD",
            "400": "#A3AABB",
            "500": "#5D6575",
            "600": "#4D5568",
            "700": "#3D445A",
            "800": "#262A3C",
            "900": "#12141F",
            "950": "#0B0D15",
        },
        "primary": {
            "50": "#EFF5FF",
            "100": "#DCE8FF",
            "200": "#BFD5FF",
            "300": "#9FC0FF",
            "400": "#7FABFF",
            "500": "#5B95FC",
            "600": "#1559E0",
            "700": "#1249B8",
            "800": "#123B94",
            "900": "#122F70",
            "950": "#0B1530",
        },
    },
}
