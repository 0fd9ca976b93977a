from datetime import date, datetime

from django.db.backends.postgresql.psycopg_any import DateTimeTZRange
from django.db.models import Q, QuerySet

from ringsum.core.days import get_day_end, get_day_start
from ringsum.core.models import DRAFT
from ringsum.events.models import LISTED_PERIOD, Event, EventStatus


def select_public_events() -> QuerySet[Event]:
    """Return the events that have a detail page, including cancelled and archived ones."""
    return Event.objects.exclude(status=DRAFT).select_related("venue", "image")


def select_listed_events(start: datetime | None, end: datetime | None) -> QuerySet[Event]:
    """Return the published events that overlap [start, end). None means unbounded."""
    return (
        Event.objects.alias(listed_period=LISTED_PERIOD)
        .filter(status=EventStatus.PUBLISHED, listed_period__overlap=DateTimeTZRange(start, end))
        .select_related("venue", "image")
        .order_by("starts_at", "id")
    )


def select_day_events(day: date) -> QuerySet[Event]:
    return select_listed_events(get_day_start(day), get_day_end(day))


def build_day_condition(day: date) -> Q:
    """Match the events of any status that overlap `day`."""
    return Q(starts_at__lt=get_day_end(day), listed_until__gt=get_day_start(day))
