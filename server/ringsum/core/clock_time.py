"""Conversion between instants and naive clock times in Berlin."""

from datetime import UTC, datetime

from ringsum.core.days import BERLIN


def get_berlin_time(instant: datetime) -> datetime:
    return instant.astimezone(BERLIN).replace(tzinfo=None, fold=0)


def resolve_berlin_time(clock_time: datetime) -> datetime:
    """Return the UTC instant of `clock_time`.

    A skipped time moves forward by an hour, and a repeated time is the first of the two.
    """
    return clock_time.replace(tzinfo=BERLIN).astimezone(UTC)
