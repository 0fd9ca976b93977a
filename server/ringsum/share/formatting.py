"""Dates and times in the active language. Times are Berlin time."""

from datetime import date, datetime, timedelta

from django.utils.formats import date_format
from django.utils.translation import gettext as _

from ringsum.core.days import BERLIN, get_berlin_date
from ringsum.events.models import Event


def format_day(day: date) -> str:
    # Translators: a Django date format, such as "Fri, 14 May 2027".
    return date_format(day, _("D, j F Y"))


def format_schedule(event: Event) -> tuple[str, str]:
    """Return the day or range of days, and the hours."""
    first_day = get_berlin_date(event.starts_at)
    start = _format_time(event.starts_at)
    if event.ends_at is None:
        return format_day(first_day), _("from %(start)s") % {"start": start}

    last_day = get_last_day(event)
    days = format_day(first_day)
    # A party that ends the next morning belongs to the day of its start.
    is_overnight = not event.is_all_day and event.ends_at - event.starts_at < timedelta(days=1)
    if last_day != first_day and not is_overnight:
        days = f"{days} – {format_day(last_day)}"
    if event.is_all_day:
        return days, _("All day")
    return days, _("%(start)s – %(end)s") % {"start": start, "end": _format_time(event.ends_at)}


def get_last_day(event: Event) -> date:
    """Return the inclusive last day; the stored end is exclusive."""
    return get_berlin_date(event.listed_until - timedelta.resolution)


def _format_time(instant: datetime) -> str:
    return f"{instant.astimezone(BERLIN):%H:%M}"
