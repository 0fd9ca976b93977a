"""Recurrence rules. They work on Berlin dates and clock times, so clock changes move nothing."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from enum import StrEnum
from typing import Any

from dateutil import rrule
from dateutil.relativedelta import relativedelta

from ringsum.core.clock_time import get_berlin_time, resolve_berlin_time
from ringsum.events.models import Event

MAX_SERIES_SPAN = relativedelta(months=12)
LAST_WEEK = -1


class Frequency(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"
    MONTHLY_BY_DATE = "monthly_by_date"
    MONTHLY_BY_WEEKDAY = "monthly_by_weekday"
    MONTHLY_BY_LAST_WEEKDAY = "monthly_by_last_weekday"


@dataclass(frozen=True)
class Recurrence:
    frequency: Frequency
    last_day: date
    # Restricts a daily rule; Monday is 0.
    weekdays: Sequence[int] = range(7)


def list_repeat_days(first_day: date, recurrence: Recurrence) -> list[date]:
    """Return the days of `recurrence` after `first_day`, up to and including its last day."""
    start = datetime.combine(first_day, time.min)
    weekday = rrule.weekdays[first_day.weekday()]
    options_by_frequency: dict[Frequency, dict[str, Any]] = {
        Frequency.DAILY: {"freq": rrule.DAILY, "byweekday": recurrence.weekdays},
        Frequency.WEEKLY: {"freq": rrule.WEEKLY},
        Frequency.BIWEEKLY: {"freq": rrule.WEEKLY, "interval": 2},
        # A month that lacks the date uses its last day.
        Frequency.MONTHLY_BY_DATE: {
            "freq": rrule.MONTHLY,
            "bymonthday": (first_day.day, -1),
            "bysetpos": 1,
        },
        Frequency.MONTHLY_BY_WEEKDAY: {
            "freq": rrule.MONTHLY,
            "byweekday": weekday(get_week_of_month(first_day)),
        },
        Frequency.MONTHLY_BY_LAST_WEEKDAY: {"freq": rrule.MONTHLY, "byweekday": weekday(LAST_WEEK)},
    }
    rule = rrule.rrule(
        dtstart=start, until=recurrence.last_day, **options_by_frequency[recurrence.frequency]
    )
    return [occurrence.date() for occurrence in rule if occurrence > start]


def get_week_of_month(day: date) -> int:
    """Return 1 for a month's first Monday (or other weekday), 2 for its second, and so on."""
    return (day.day - 1) // 7 + 1


def get_period_on_day(event: Event, day: date) -> tuple[datetime, datetime | None]:
    """Return the start and end that `event` has if it begins on `day` at the same clock time."""
    start_time = get_berlin_time(event.starts_at)
    offset = day - start_time.date()
    starts_at = resolve_berlin_time(start_time + offset)
    if event.ends_at is None:
        return starts_at, None
    ends_at = resolve_berlin_time(get_berlin_time(event.ends_at) + offset)
    if ends_at <= starts_at:
        # The start fell into the hour that the clock change skips, and moved past the end.
        ends_at = starts_at + (event.ends_at.astimezone(UTC) - event.starts_at.astimezone(UTC))
    return starts_at, ends_at
