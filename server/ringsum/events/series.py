"""Writes to a series, which is one Event row per occurrence."""

import uuid
from collections.abc import Iterable
from datetime import date

from django.db import transaction
from django.db.models import QuerySet

from ringsum.core.content import SaveResult, save_entries, update_entries
from ringsum.core.days import get_berlin_date
from ringsum.events.models import Event, EventStatus
from ringsum.events.recurrence import get_period_on_day

PRICE_FIELDS = ["is_free", "price_min"]
PERIOD_FIELDS = ["starts_at", "ends_at", "is_all_day"]
SHARED_FIELDS = [
    *("title", "category", "description", "image_id", "venue_id"),
    *("organiser_url", "ticket_url", "is_daily_series", *PRICE_FIELDS),
]


def select_following_events(event: Event) -> QuerySet[Event]:
    """Return the later occurrences of the series of `event`."""
    if event.series_id is None:
        return Event.objects.none()
    later_events = Event.objects.filter(series_id=event.series_id, starts_at__gt=event.starts_at)
    return later_events.exclude(id=event.id).order_by("starts_at")


def list_series_days(event: Event) -> set[date]:
    """Return the days on which a later occurrence of the series of `event` starts."""
    starts = select_following_events(event).values_list("starts_at", flat=True)
    return {get_berlin_date(starts_at) for starts_at in starts}


def build_occurrence(event: Event, day: date) -> Event:
    """Return an unsaved copy of `event` on `day`. The copy is no highlight."""
    starts_at, ends_at = get_period_on_day(event, day)
    return Event(
        **{name: getattr(event, name) for name in SHARED_FIELDS},
        starts_at=starts_at,
        ends_at=ends_at,
        is_all_day=event.is_all_day,
        city_id=event.city_id,
        series_id=event.series_id,
        status=EventStatus.DRAFT if event.status == EventStatus.DRAFT else EventStatus.PUBLISHED,
    )


@transaction.atomic
def repeat_event(event_id: uuid.UUID, days: Iterable[date], *, is_daily_series: bool) -> SaveResult:
    """Add an occurrence on each of `days`, except where the series already has one."""
    event = Event.objects.select_for_update(no_key=True).get(id=event_id)
    new_days = sorted(set(days) - list_series_days(event))
    if not new_days:
        return SaveResult(created_ids=[], updated_ids=[])
    event.series_id = event.series_id or uuid.uuid4()
    event.is_daily_series = event.is_daily_series or is_daily_series
    return save_entries([event, *(build_occurrence(event, day) for day in new_days)])


@transaction.atomic
def save_with_following_events(event: Event) -> SaveResult:
    """Save `event`, and apply what changed in it to the later occurrences of its series."""
    previous = Event.objects.select_for_update(no_key=True).get(id=event.id)
    following = list(select_following_events(previous).select_for_update(no_key=True))
    for occurrence in following:
        _apply_changes(occurrence, previous, event)
    return save_entries([event, *following])


def cancel_occurrences(event: Event, *, includes_following: bool) -> SaveResult:
    events = Event.objects.filter(id=event.id)
    if includes_following:
        events |= select_following_events(event)
    return update_entries(events.filter(status=EventStatus.PUBLISHED), status=EventStatus.CANCELLED)


def _apply_changes(occurrence: Event, previous: Event, event: Event) -> None:
    changed_names = {
        name
        for name in [*SHARED_FIELDS, *PERIOD_FIELDS, "is_highlight"]
        if getattr(event, name) != getattr(previous, name)
    }
    if changed_names.intersection(PRICE_FIELDS):
        changed_names.update(PRICE_FIELDS)
    for name in changed_names.difference(PERIOD_FIELDS):
        setattr(occurrence, name, getattr(event, name))

    if changed_names.intersection(PERIOD_FIELDS):
        offset = get_berlin_date(event.starts_at) - get_berlin_date(previous.starts_at)
        day = get_berlin_date(occurrence.starts_at) + offset
        occurrence.starts_at, occurrence.ends_at = get_period_on_day(event, day)
        occurrence.is_all_day = event.is_all_day

    # An occurrence that was cancelled or archived on its own keeps its status.
    if occurrence.status == previous.status:
        occurrence.status = event.status
    if occurrence.status != EventStatus.DRAFT:
        occurrence.venue_id = occurrence.venue_id or event.venue_id or previous.venue_id
