from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django.http import HttpRequest
from django.utils.translation import gettext as _

from ringsum.core.admin.scopes import DRAFTS_SCOPE
from ringsum.core.days import get_berlin_today
from ringsum.editorial import navigation, selectors
from ringsum.imports.selectors import get_failure_cause, list_failing_sources
from ringsum.moderation.selectors import count_open_reports

COVERAGE_DAY_COUNT = 7


@dataclass(frozen=True)
class Tile:
    label: str
    count: int
    page: navigation.ListPage
    query_string: str = ""
    is_urgent: bool = False


def build_dashboard_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    """The callback for django-unfold's DASHBOARD_CALLBACK setting."""
    today = get_berlin_today()
    context.update(
        title=_("Overview"),
        today=today,
        tiles=[tile for tile in _list_tiles() if tile.page.is_permitted(request)],
        is_imprint_missing=not selectors.has_imprint(),
    )
    if navigation.SOURCES.is_permitted(request):
        sources = list_failing_sources()
        context["source_failures"] = [(source, get_failure_cause(source)) for source in sources]
    if navigation.EVENTS.is_permitted(request):
        days = [today + timedelta(days=offset) for offset in range(COVERAGE_DAY_COUNT)]
        coverage = selectors.list_city_coverage(days)
        gap_count = sum(list(row.event_counts.values()).count(0) for row in coverage)
        context.update(days=days, coverage=coverage, gap_count=gap_count)
    return context


def _list_tiles() -> list[Tile]:
    return [
        Tile(_("Open reports"), count_open_reports(), navigation.REPORTS, is_urgent=True),
        Tile(_("Awaiting review"), selectors.count_review_entries(), navigation.REVIEW_QUEUE),
        Tile(
            _("Failing sources"),
            selectors.count_failing_sources(),
            navigation.SOURCES,
            is_urgent=True,
        ),
        Tile(
            _("Event drafts"),
            selectors.count_event_drafts(),
            navigation.EVENTS,
            f"?scope={DRAFTS_SCOPE}",
        ),
        Tile(
            _("Listings expiring soon"),
            selectors.count_expiring_listings(),
            navigation.LISTINGS,
            "?scope=expiring",
        ),
    ]
