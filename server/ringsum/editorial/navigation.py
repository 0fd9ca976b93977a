"""The sidebar, limited to the pages that the user may open."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from django.http import HttpRequest
from django.urls import reverse
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from ringsum.editorial.selectors import count_failing_sources, count_review_entries
from ringsum.moderation.selectors import count_open_reports


@dataclass(frozen=True)
class ListPage:
    title: StrOrPromise
    icon: str
    model_label: str
    get_badge_count: Callable[[], int] | None = None

    @property
    def url(self) -> str:
        return reverse(f"admin:{self.model_label.replace('.', '_')}_changelist")

    def is_permitted(self, request: HttpRequest) -> bool:
        return request.user.has_perm(self.model_label.replace(".", ".view_"))


EVENTS = ListPage(_("Events"), "event", "events.event")
LISTINGS = ListPage(_("Housing"), "apartment", "housing.housinglisting")
REVIEW_QUEUE = ListPage(
    _("Review queue"), "fact_check", "imports.importentry", count_review_entries
)
SOURCES = ListPage(_("Sources"), "rss_feed", "imports.source", count_failing_sources)
REPORTS = ListPage(_("Reports"), "flag", "moderation.reportcase", count_open_reports)

CONTENT_PAGES = [
    EVENTS,
    ListPage(_("Venues"), "location_on", "events.venue"),
    ListPage(_("News"), "newspaper", "news.newsarticle"),
    LISTINGS,
]
IMPORT_PAGES = [
    REVIEW_QUEUE,
    ListPage(_("Import a file"), "upload_file", "imports.upload"),
    SOURCES,
    ListPage(_("Import runs"), "history", "imports.importrun"),
]
COMMUNITY_PAGES = [REPORTS, ListPage(_("Posts"), "forum", "feed.post")]
SETTINGS_PAGES = [
    ListPage(_("Cities"), "location_city", "core.city"),
    ListPage(_("Legal pages"), "gavel", "core.legalpage"),
    ListPage(_("Remembered locations"), "link", "imports.venuealias"),
    ListPage(_("Crash reports"), "bug_report", "moderation.crashreport"),
    ListPage(_("Accounts"), "person", "accounts.user"),
    ListPage(_("Groups"), "group", "auth.group"),
]


def build_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    """The callback for django-unfold's SIDEBAR setting."""
    overview = {"title": _("Overview"), "icon": "dashboard", "link": reverse("admin:index")}
    return [
        {"items": [overview]},
        _build_section(request, _("Content"), CONTENT_PAGES),
        _build_section(request, _("Imports"), IMPORT_PAGES),
        _build_section(request, _("Community"), COMMUNITY_PAGES),
        _build_section(request, _("Settings"), SETTINGS_PAGES) | {"collapsible": True},
    ]


def _build_section(
    request: HttpRequest, title: StrOrPromise, pages: list[ListPage]
) -> dict[str, Any]:
    items = [
        {
            "title": page.title,
            "icon": page.icon,
            "link": page.url,
            "badge": page.get_badge_count and page.get_badge_count(),
            "badge_variant": "primary" if page is REVIEW_QUEUE else "danger",
        }
        for page in pages
        if page.is_permitted(request)
    ]
    return {"title": title, "items": items}
