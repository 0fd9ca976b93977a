"""Calendar days in Berlin time."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

BERLIN = ZoneInfo("Europe/Berlin")
# In typed or imported content, any other year is a typo or a placeholder.
VALID_YEARS = range(2000, 2100)


def get_berlin_date(instant: datetime) -> date:
    return instant.astimezone(BERLIN).date()


def get_berlin_today() -> date:
    return get_berlin_date(timezone.now())


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, tzinfo=BERLIN)


def get_day_end(day: date) -> datetime:
    """Return the exclusive end of `day`, which is 23, 24 or 25 hours after its start."""
    return get_day_start(day + timedelta(days=1))
