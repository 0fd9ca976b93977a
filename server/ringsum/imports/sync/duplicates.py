"""Finds likely duplicates. Candidates are bucketed, so a batch takes linear time."""

import re
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from rapidfuzz import fuzz

from ringsum.core.days import get_berlin_date
from ringsum.events.models import Event, EventStatus
from ringsum.housing.models import HousingListing, ListingStatus
from ringsum.imports.models import ImportEntry
from ringsum.imports.parsers.text import fold_text

MIN_TITLE_SIMILARITY = 85
# One source often gives the admission, and another the start.
START_TOLERANCE = timedelta(hours=1)
SIZE_TOLERANCE_SQM = 1
RENT_TOLERANCE = Decimal("0.03")


class EventDuplicates:
    """Same venue and day. Within one batch of `entries`, only an equal title and start count.

    A file that lists two similar events, such as hourly tours, means both.
    """

    def __init__(self, entries: Sequence[ImportEntry], venue_ids: set[str]) -> None:
        self._own_ids: dict[tuple[object, ...], UUID] = {}
        self._foreign_events: dict[tuple[UUID | None, date], list[Event]] = defaultdict(list)
        starts = [entry.dated_at for entry in entries if entry.dated_at and not entry.target_id]
        if not starts:
            return
        own_ids = {entry.target_id for entry in entries}
        margin = timedelta(days=1)
        events = (
            Event.objects.filter(starts_at__range=(min(starts) - margin, max(starts) + margin))
            .filter(venue_id__in=venue_ids)
            .exclude(status=EventStatus.ARCHIVED)
            .only("title", "starts_at", "is_all_day", "venue_id", "status")
        )
        for event in events.iterator():
            if event.id not in own_ids:
                self._foreign_events[event.venue_id, get_berlin_date(event.starts_at)].append(event)
            elif event.status != EventStatus.CANCELLED:
                self.add(event)

    def add(self, event: Event) -> None:
        self._own_ids[event.venue_id, event.starts_at, fold_text(event.title)] = event.id

    def find_id(self, event: Event) -> UUID | None:
        own_id = self._own_ids.get((event.venue_id, event.starts_at, fold_text(event.title)))
        others = self._foreign_events.get((event.venue_id, get_berlin_date(event.starts_at)), [])
        similar = [other for other in others if is_similar_event(event, other)]
        closest = min(
            similar, key=lambda other: abs(other.starts_at - event.starts_at), default=None
        )
        return own_id or (closest.id if closest else None)


def is_similar_event(event: Event, other: Event) -> bool:
    is_all_day = event.is_all_day or other.is_all_day
    if not is_all_day and abs(event.starts_at - other.starts_at) > START_TOLERANCE:
        return False
    title, other_title = fold_text(event.title), fold_text(other.title)
    numbers, other_numbers = (set(re.findall(r"\d+", text)) for text in (title, other_title))
    # "Teil 1" and "Teil 2" are different events.
    has_same_numbers = numbers <= other_numbers or other_numbers <= numbers
    return has_same_numbers and fuzz.token_set_ratio(title, other_title) >= MIN_TITLE_SIMILARITY


class ListingDuplicates:
    """Same city, district, type and rooms, with nearly the same size and rent."""

    def __init__(self) -> None:
        self._listings: dict[tuple[object, ...], list[HousingListing]] = defaultdict(list)
        statuses = [ListingStatus.ACTIVE, ListingStatus.DRAFT]
        for listing in HousingListing.objects.filter(status__in=statuses).order_by("created_at"):
            self.add(listing)

    def add(self, listing: HousingListing) -> None:
        self._listings[build_listing_bucket(listing, int(listing.size_sqm))].append(listing)

    def find_id(self, listing: HousingListing) -> UUID | None:
        size = int(listing.size_sqm)
        similar_ids = (
            other.id
            for bucket_size in range(size - SIZE_TOLERANCE_SQM, size + SIZE_TOLERANCE_SQM + 1)
            for other in self._listings.get(build_listing_bucket(listing, bucket_size), [])
            if is_similar_listing(listing, other)
        )
        return next(similar_ids, None)


def build_listing_bucket(listing: HousingListing, size: int) -> tuple[object, ...]:
    return listing.city_id, listing.type, listing.rooms, size


def is_similar_listing(listing: HousingListing, other: HousingListing) -> bool:
    total = listing.rent_base + listing.rent_extras
    other_total = other.rent_base + other.rent_extras
    has_similar_rent = (
        listing.rent_base == other.rent_base or abs(total - other_total) <= total * RENT_TOLERANCE
    )
    if not has_similar_rent or abs(listing.size_sqm - other.size_sqm) > SIZE_TOLERANCE_SQM:
        return False
    # "Sendling" and "Sendling-Westpark" share a word.
    return bool(set(fold_text(listing.district).split()) & set(fold_text(other.district).split()))
