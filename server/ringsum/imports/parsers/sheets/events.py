"""Reads event sheets."""

from datetime import date, datetime, time, timedelta
from functools import partial
from typing import Any

from django.utils.translation import gettext_noop

from ringsum.core.days import BERLIN
from ringsum.imports.limits import MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH
from ringsum.imports.parsers.labels import EVENT_STATUS_LABELS, SHEET_CATEGORY_LABELS
from ringsum.imports.parsers.markup import convert_to_plain_text
from ringsum.imports.parsers.sheets.columns import EVENT_COLUMNS
from ringsum.imports.parsers.sheets.dates import (
    combine_local,
    parse_date_or_datetime,
    parse_date_or_time,
    parse_time,
)
from ringsum.imports.parsers.sheets.rows import CityLookup, Row, parse_rows
from ringsum.imports.parsers.sheets.values import parse_choice, parse_line, parse_price, parse_url
from ringsum.imports.parsers.sheets.venues import read_location
from ringsum.imports.parsers.text import fold_text, truncate_text
from ringsum.imports.problems import END_BEFORE_START_MESSAGE, InvalidValueError, Problem
from ringsum.imports.records import EventRecord, ParseResult

ONE_DAY = timedelta(days=1)
parse_category = partial(
    parse_choice,
    choices=SHEET_CATEGORY_LABELS,
    examples="Konzert, Kino, Ausstellung, Flohmarkt, Familie, Nachtleben, Sonstiges",
)
parse_status = partial(parse_choice, choices=EVENT_STATUS_LABELS, examples="abgesagt, findet statt")


def parse_event_sheet(content: bytes, cities: CityLookup) -> ParseResult[EventRecord]:
    return parse_rows(content, EVENT_COLUMNS, cities, build_event_record)


def build_event_record(row: Row) -> EventRecord:
    title = row.read_value("title", partial(parse_line, max_length=MAX_TITLE_LENGTH)) or ""
    category = row.read_value("category", parse_category)
    city_id = row.read_city_id(is_required=False)
    times = read_times(row)
    location = read_location(row)
    price = row.read_value("price", parse_price)
    image_url = row.read_value("image_url", parse_url)
    description = convert_to_plain_text(row.texts.get("description", ""))
    return EventRecord(
        title=title,
        category=category,
        city_id=city_id,
        description=truncate_text(description, MAX_DESCRIPTION_LENGTH),
        price_min=price or None,
        is_free=price == 0,
        organiser_url=row.read_value("link", parse_url) or "",
        ticket_url=row.read_value("ticket_url", parse_url) or "",
        image_urls=(image_url,) if image_url else (),
        status=row.read_value("status", parse_status) or "published",
        **times,
        **location,
        **row.build_keys(
            fold_text(title), times["starts_at"], fold_text(location["venue_name"]), city_id
        ),
    )


def read_times(row: Row) -> dict[str, Any]:
    problem_count = len(row.problems)
    start_day, start_time = read_day_and_time(row, "start")
    end_day, end_time = read_day_and_time(row, "end")
    if start_time and not start_day and len(row.problems) == problem_count:
        row.add_problem("start", Problem(gettext_noop("The date is missing.")))
    if start_day and len(row.problems) == problem_count:
        try:
            return combine_times(start_day, start_time, end_day, end_time)
        except InvalidValueError as error:
            names = ("end", "end_date", "end_time", "start", "start_time")
            row.add_problem(next(filter(row.texts.get, names), ""), error.problem)
    return {"starts_at": None}


def read_day_and_time(row: Row, name: str) -> tuple[date | None, time | None]:
    """Read the combined column `name` and its separate date and time columns."""
    date_value = row.read_value(f"{name}_date", parse_date_or_datetime)
    values = [
        date_value,
        row.read_value(f"{name}_time", parse_time),
        row.read_value(name, partial(parse_date_or_time, is_day_known=date_value is not None)),
    ]
    local_values = [value.astimezone(BERLIN) for value in values if isinstance(value, datetime)]
    days = {value.date() for value in local_values}
    days |= {value for value in values if type(value) is date}
    clock_times = {value.time() for value in local_values}
    if separate_times := {value for value in values if isinstance(value, time)}:
        # Spreadsheets export a plain date with the time 00:00.
        clock_times = (clock_times - {time.min}) | separate_times
    if len(days) > 1 or len(clock_times) > 1:
        message = gettext_noop("Another column gives a different date or time.")
        row.add_problem(name if row.texts.get(name) else f"{name}_date", Problem(message))
    return next(iter(days), None), next(iter(clock_times), None)


def combine_times(
    start_day: date, start_time: time | None, end_day: date | None, end_time: time | None
) -> dict[str, Any]:
    """A start without a time is all day. An end without a time includes that day."""
    if start_time is None and end_time is not None:
        raise InvalidValueError(gettext_noop("The end has a time, but the start has none."))
    starts_at = combine_local(start_day, start_time or time.min)
    ends_at = None
    if end_time is not None:
        is_overnight = end_time < (start_time or time.min)
        implied_end_day = start_day + ONE_DAY if is_overnight else start_day
        ends_at = combine_local(end_day or implied_end_day, end_time)
    elif start_time is None or end_day not in {None, start_day}:
        ends_at = combine_local((end_day or start_day) + ONE_DAY, time.min)
    if ends_at and (ends_at < starts_at or (end_day or start_day) < start_day):
        raise InvalidValueError(END_BEFORE_START_MESSAGE)
    return {
        "starts_at": starts_at,
        "ends_at": None if ends_at == starts_at else ends_at,
        "is_all_day": start_time is None,
    }
