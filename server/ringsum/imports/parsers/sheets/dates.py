"""Parses dates and times as German and English spreadsheets hold them."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime, time

from dateutil import parser, tz
from django.utils.translation import gettext_noop

from ringsum.core.days import BERLIN, VALID_YEARS, get_berlin_date
from ringsum.imports.problems import InvalidValueError

CLOCK_TIME = re.compile(
    r"(?P<hour>\d{1,2})(?:[:.](?P<minute>\d{2})(?::\d{2})?)?\s*(?P<suffix>uhr|h|am|pm)?",
    re.IGNORECASE,
)
DAY_AND_MONTH = re.compile(r"(0?[1-9]|[12]\d|3[01])\.(0[1-9]|1[0-2])")
DATE_AND_TIME = re.compile(
    r"(?:[a-z]{2,10}\.?, ?|[a-z]{2}\.? )??"  # Weekday
    r"(?P<date>\d{4}[-/.]\d{1,2}[-/.]\d{1,2}"
    r"|\d{1,2}(?:\. ?|[-/])\d{1,2}(?:\. ?|[-/])(?:\d{4}|\d{2})"
    r"|\d{1,2}[. -]{1,2}[a-zä]{3,9}[. -]{1,2}(?:\d{4}|\d{2})"
    r"|[a-z]{3,9}\.? \d{1,2},? \d{4})"
    r"(?:,? (?:um |at |ab |- )?(?P<time>.+))?",
    re.IGNORECASE,
)
MONTH_NAMES = (
    *("Jan January Januar", "Feb February Februar", "Mar March Mär Mrz März Maerz", "Apr April"),
    *("May Mai", "Jun June Juni", "Jul July Juli", "Aug August", "Sep Sept September"),
    *("Oct October Okt Oktober", "Nov November", "Dec December Dez Dezember"),
)


class BilingualParserInfo(parser.parserinfo):
    MONTHS = [tuple(names.split()) for names in MONTH_NAMES]  # type: ignore[misc]


DATE_PARSER = parser.parser(BilingualParserInfo())


def parse_date_or_datetime(text: str) -> date | datetime:
    """Return a date, or an aware datetime if `text` has a clock time."""
    with suppress(ValueError, OverflowError):
        value = read_date_or_datetime(text)
        if value.year in VALID_YEARS:
            return value
    raise InvalidValueError(
        gettext_noop("“%(value)s” is not a date. Write it like 28.03.2027 or 28.03.2027 19:30."),
        value=text,
    )


def read_date_or_datetime(text: str) -> date | datetime:
    if re.match(r"\d{4}-\d\d-\d\d(T| \d\d:\d\d[\d:.]* ?[Z+-])", text):
        value = datetime.fromisoformat(text).replace(microsecond=0)
        return value if value.tzinfo else combine_local(value.date(), value.time())
    match = DATE_AND_TIME.fullmatch(text)
    if not match:
        raise ValueError(f"text={text!r} matches no date format")
    day = read_date(match["date"])
    return combine_local(day, parse_time(match["time"])) if match["time"] else day


def read_date(text: str) -> date:
    if numeric := re.fullmatch(r"(\d{1,2})\. ?(\d{1,2})\. ?(\d{2,4})", text):
        day, month, year = map(int, numeric.groups())
        return date(year if year >= 100 else 2000 + year, month, day)
    if numeric := re.fullmatch(r"(\d{4})\D(\d+)\D(\d+)", text):
        return date(*map(int, numeric.groups()))
    readings = {DATE_PARSER.parse(text, dayfirst=flag).date() for flag in (True, False)}
    if len(readings) > 1:
        raise InvalidValueError(
            gettext_noop("In “%(value)s”, day and month are ambiguous. Write it like 28.03.2027."),
            value=text,
        )
    return readings.pop()


def parse_time(text: str) -> time:
    """Parse a clock time. 24:00 is the last instant of its day, which ends on the next day."""
    if match := CLOCK_TIME.fullmatch(text):
        hour, minute = int(match["hour"]), int(match["minute"] or 0)
        suffix = (match["suffix"] or "").lower()
        if suffix in {"am", "pm"} and hour <= 12:
            hour = hour % 12 + (12 if suffix == "pm" else 0)
        if (hour, minute) == (24, 0):
            return time.max
        with suppress(ValueError):
            return time(hour, minute)
    raise InvalidValueError(
        gettext_noop("“%(value)s” is not a time. Write it like 19:30."), value=text
    )


def parse_date_or_time(text: str, *, is_day_known: bool) -> date | datetime | time:
    """Unless another column gives the day, "12.04" can mean 12:04 or 12 April."""
    if not is_day_known and DAY_AND_MONTH.fullmatch(text):
        raise InvalidValueError(
            gettext_noop("“%(value)s” can be a time or a date. Write it like 19:30 or 28.03.2027."),
            value=text,
        )
    return parse_time(text) if CLOCK_TIME.fullmatch(text) else parse_date_or_datetime(text)


def parse_day(text: str) -> date:
    value = parse_date_or_datetime(text)
    return get_berlin_date(value) if isinstance(value, datetime) else value


def combine_local(day: date, clock_time: time) -> datetime:
    """Return the UTC instant of a Berlin wall-clock time."""
    value = datetime.combine(day, clock_time, BERLIN)
    if clock_time == time.max:
        value += time.resolution
    if not tz.datetime_exists(value):
        raise InvalidValueError(
            gettext_noop("%(value)s does not exist, because the clocks go forward that night."),
            value=f"{value:%d.%m.%Y %H:%M}",
        )
    return value.astimezone(UTC)
