from dataclasses import dataclass
from datetime import date
from typing import Any

from django.db.models import Count

from ringsum.core.days import get_day_end, get_day_start
from ringsum.core.models import City, LegalPage, LegalSlug
from ringsum.events.models import Event, EventStatus
from ringsum.events.selectors import build_day_condition, select_listed_events
from ringsum.housing.expiry import build_expiring_condition
from ringsum.housing.models import HousingListing
from ringsum.imports.selectors import get_review_counts, list_failing_sources


@dataclass(frozen=True)
class CityCoverage:
    city: City
    event_counts: dict[date, int]


def list_city_coverage(days: list[date]) -> list[CityCoverage]:
    """Count each city's published events on the consecutive `days`.

    Long-running events are left out, because one exhibition would hide every gap.
    """
    aliases = {day: f"day_{day:%Y%m%d}" for day in days}
    rows = (
        select_listed_events(get_day_start(days[0]), get_day_end(days[-1]))
        .filter(is_long_running=False)
        .order_by()
        .values("city_id")
        .annotate(**{aliases[day]: Count("id", filter=build_day_condition(day)) for day in days})
    )
    rows_by_city_id: dict[str, Any] = {row["city_id"]: row for row in rows}
    return [
        CityCoverage(
            city, {day: rows_by_city_id.get(city.id, {}).get(aliases[day], 0) for day in days}
        )
        for city in City.objects.all()
    ]


def count_review_entries() -> int:
    return get_review_counts().total_count


def count_failing_sources() -> int:
    return list_failing_sources().count()


def count_event_drafts() -> int:
    return Event.objects.filter(status=EventStatus.DRAFT).count()


def count_expiring_listings() -> int:
    return HousingListing.objects.filter(build_expiring_condition()).count()


def has_imprint() -> bool:
    return LegalPage.objects.filter(slug=LegalSlug.IMPRINT).exists()
