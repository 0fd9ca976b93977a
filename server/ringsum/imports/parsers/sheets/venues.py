"""Reads venue sheets, and the venue columns of event sheets."""

from functools import partial
from typing import Any

from django.utils.translation import gettext_noop

from ringsum.core.coordinates import parse_coordinates
from ringsum.imports.limits import MAX_TITLE_LENGTH
from ringsum.imports.parsers.sheets.columns import VENUE_COLUMNS
from ringsum.imports.parsers.sheets.rows import MISSING_VALUE_MESSAGE, CityLookup, Row, parse_rows
from ringsum.imports.parsers.sheets.values import parse_degrees, parse_line
from ringsum.imports.parsers.text import fold_text
from ringsum.imports.problems import InvalidValueError, Problem
from ringsum.imports.records import ParseResult, VenueRecord

parse_latitude = partial(parse_degrees, maximum=90)
parse_longitude = partial(parse_degrees, maximum=180)


def parse_venue_sheet(content: bytes, cities: CityLookup) -> ParseResult[VenueRecord]:
    return parse_rows(content, VENUE_COLUMNS, cities, build_venue_record)


def build_venue_record(row: Row) -> VenueRecord:
    location = read_location(row)
    city_id = row.read_city_id(is_required=True)
    return VenueRecord(
        title=location["venue_name"],
        city_id=city_id,
        **location,
        **row.build_keys(fold_text(location["venue_name"]), city_id),
    )


def read_location(row: Row) -> dict[str, Any]:
    """Return keyword arguments for `LocatedRecord`."""
    parse_text = partial(parse_line, max_length=MAX_TITLE_LENGTH)
    lat, lon = row.read_value("coordinates", parse_coordinate_pair) or (
        row.read_value("lat", parse_latitude),
        row.read_value("lon", parse_longitude),
    )
    if bool(row.texts.get("lat")) != bool(row.texts.get("lon")):
        row.add_problem("lon" if row.texts.get("lat") else "lat", Problem(MISSING_VALUE_MESSAGE))
    return {
        "venue_name": row.read_value("venue", parse_text) or "",
        "address": row.read_value("address", parse_text) or "",
        "lat": lat,
        "lon": lon,
    }


def parse_coordinate_pair(text: str) -> tuple[float, float]:
    try:
        return parse_coordinates(text)
    except ValueError:
        raise InvalidValueError(
            gettext_noop("“%(value)s” is not a position. Write it like 48.137, 11.575."), value=text
        ) from None
