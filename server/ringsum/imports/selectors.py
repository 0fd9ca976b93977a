from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django.db.models import Count, Min, Q, QuerySet
from django.utils import timezone
from rapidfuzz import fuzz, process

from ringsum.core.models import City
from ringsum.events.models import Venue
from ringsum.imports.models import WAITING_STATES, EntryState, ImportEntry, Source
from ringsum.imports.parsers.text import fold_text
from ringsum.imports.problems import Problem

# Beat ticks are not exact, and a source that is due seconds after one would wait a whole tick.
POLL_TOLERANCE = timedelta(minutes=1)
MAX_SUGGESTION_COUNT = 4
MIN_NAME_SIMILARITY = 70
MIN_ADDRESS_SIMILARITY = 95


@dataclass(frozen=True, slots=True)
class ReviewCounts:
    """The decisions that await an editor. One location text or one series counts once."""

    location_count: int
    duplicate_count: int
    article_count: int

    @property
    def total_count(self) -> int:
        return self.location_count + self.duplicate_count + self.article_count


def list_waiting_entries() -> QuerySet[ImportEntry]:
    is_current = Q(expires_at__isnull=True) | Q(expires_at__gt=timezone.now())
    return ImportEntry.objects.filter(is_current, state__in=WAITING_STATES)


def list_unknown_locations() -> QuerySet[ImportEntry, Any]:
    """Return one row per location text and city, the most urgent first."""
    return (
        list_waiting_entries()
        .filter(state=EntryState.NEEDS_VENUE)
        .values("location_key", "city_id")
        .annotate(entry_count=Count("id"), first_date=Min("dated_at"))
        .order_by("first_date", "location_key")
    )


def list_entries_at_location(location_key: str, city_id: str | None) -> QuerySet[ImportEntry]:
    return (
        list_waiting_entries()
        .filter(state=EntryState.NEEDS_VENUE, location_key=location_key, city_id=city_id)
        .select_related("source", "city")
        .order_by("dated_at")
    )


def list_duplicate_entries() -> QuerySet[ImportEntry]:
    """Return the likely duplicates, with only the next date of each series."""
    duplicates = list_waiting_entries().filter(state=EntryState.DUPLICATE)
    series_heads = (
        duplicates.exclude(group_key="")
        .order_by("source_id", "group_key", "dated_at")
        .distinct("source_id", "group_key")
    )
    return (
        duplicates.filter(Q(group_key="") | Q(id__in=series_heads.values("id")))
        .select_related("source")
        .order_by("dated_at", "id")
    )


def list_series_duplicates(entry: ImportEntry) -> QuerySet[ImportEntry]:
    """Return `entry` and the other dates of its series that wait as duplicates."""
    scope = Q(group_key=entry.group_key) if entry.group_key else Q(id=entry.id)
    return ImportEntry.objects.filter(scope, source=entry.source, state=EntryState.DUPLICATE)


def list_incomplete_articles() -> QuerySet[ImportEntry]:
    return (
        list_waiting_entries()
        .filter(state=EntryState.NEEDS_DETAILS)
        .select_related("source")
        .order_by("-dated_at", "id")
    )


def get_review_counts() -> ReviewCounts:
    return ReviewCounts(
        location_count=list_unknown_locations().count(),
        duplicate_count=list_duplicate_entries().count(),
        article_count=list_incomplete_articles().count(),
    )


def list_similar_venues(entry: ImportEntry) -> list[Venue]:
    venues = Venue.objects.filter(city_id=entry.city_id) if entry.city_id else Venue.objects.all()
    scores: dict[Venue, float] = {}
    for field_name, location_name, min_similarity in [
        ("name", "venue_name", MIN_NAME_SIMILARITY),
        ("address", "address", MIN_ADDRESS_SIMILARITY),
    ]:
        matches = process.extract(
            entry.location[location_name],
            {venue: getattr(venue, field_name) for venue in venues},
            scorer=fuzz.token_set_ratio,
            processor=fold_text,
            score_cutoff=min_similarity,
        )
        for _, score, venue in matches:
            scores[venue] = scores.get(venue, 0) + score
    return sorted(scores, key=lambda venue: -scores[venue])[:MAX_SUGGESTION_COUNT]


def guess_city_id(entry: ImportEntry) -> str | None:
    """Return the city that the location text of `entry` names."""
    words = f" {fold_text(entry.location_text)} "
    cities = City.objects.values_list("id", "name")
    return next((city_id for city_id, name in cities if f" {fold_text(name)} " in words), None)


def list_polled_sources() -> QuerySet[Source]:
    return Source.objects.exclude(url="")


def list_due_sources() -> list[Source]:
    due_time = timezone.now() + POLL_TOLERANCE
    return [
        source
        for source in list_polled_sources().filter(is_active=True)
        if source.last_polled_at is None
        or source.last_polled_at + timedelta(minutes=source.poll_interval_minutes) <= due_time
    ]


def list_failing_sources() -> QuerySet[Source]:
    """Return the active sources whose latest run failed. See `get_failure_cause`."""
    return list_polled_sources().filter(is_active=True, last_error__isnull=False)


def get_failure_cause(source: Source) -> str:
    return Problem(**source.last_error).cause if source.last_error else ""
