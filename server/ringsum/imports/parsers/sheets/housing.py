"""Reads housing sheets."""

from datetime import date
from decimal import Decimal
from functools import partial

from django.utils.translation import gettext_noop

from ringsum.housing.models import is_month_count
from ringsum.imports.parsers.labels import HOUSING_TYPE_LABELS
from ringsum.imports.parsers.sheets.columns import HOUSING_COLUMNS
from ringsum.imports.parsers.sheets.dates import parse_day
from ringsum.imports.parsers.sheets.energy import read_energy_certificate
from ringsum.imports.parsers.sheets.rows import CityLookup, Row, parse_rows
from ringsum.imports.parsers.sheets.values import (
    parse_choice,
    parse_integer,
    parse_line,
    parse_number,
    parse_url,
    parse_urls,
)
from ringsum.imports.parsers.text import fold_text
from ringsum.imports.problems import InvalidValueError, Problem
from ringsum.imports.records import ListingRecord, ParseResult

MAX_DISTRICT_LENGTH = 80
MAX_PHOTO_COUNT = 10
IMMEDIATE_WORDS = {"sofort", "ab sofort", "now", "immediately"}

parse_type = partial(
    parse_choice, choices=HOUSING_TYPE_LABELS, examples="Wohnung, WG-Zimmer, Auf Zeit"
)
parse_rent = partial(parse_number, minimum=1, maximum=20_000, decimal_places=2)
parse_extras = partial(parse_number, minimum=0, maximum=5_000, decimal_places=2)
parse_size = partial(parse_number, minimum=1, maximum=999, decimal_places=1)
parse_room_count = partial(parse_number, minimum=1, maximum=30, decimal_places=1)
parse_month_count = partial(parse_integer, minimum=1, maximum=120)


def parse_housing_sheet(content: bytes, cities: CityLookup) -> ParseResult[ListingRecord]:
    return parse_rows(content, HOUSING_COLUMNS, cities, build_listing_record)


def build_listing_record(row: Row) -> ListingRecord:
    housing_type = row.read_value("type", parse_type)
    city_id = row.read_city_id(is_required=True)
    district = row.read_value("district", partial(parse_line, max_length=MAX_DISTRICT_LENGTH)) or ""
    size_sqm = row.read_value("size_sqm", parse_size)
    rooms = row.read_value("rooms", parse_room_count)
    provider_url = row.read_value("link", parse_url)
    min_months = row.read_value("min_months", parse_month_count)
    max_months = row.read_value("max_months", parse_month_count)
    if housing_type == "temporary" and not row.texts.get("min_months"):
        message = gettext_noop("A temporary stay needs a minimum number of months.")
        row.add_problem("min_months", Problem(message))
    if min_months and max_months and max_months < min_months:
        row.add_problem("max_months", Problem(gettext_noop("The maximum is below the minimum.")))
    # Some providers give all their listings one link, so the link alone identifies nothing.
    identity = (provider_url, housing_type, city_id, fold_text(district), size_sqm, rooms)
    return ListingRecord(
        title=district,
        type=housing_type,
        city_id=city_id,
        district=district,
        rent_base=row.read_value("rent_base", parse_rent),
        rent_extras=row.read_value("rent_extras", parse_extras),
        deposit=row.read_value("deposit", parse_deposit),
        size_sqm=size_sqm,
        rooms=rooms,
        available_from=row.read_value("available_from", parse_availability),
        min_months=min_months,
        max_months=max_months,
        provider_url=provider_url,
        image_urls=(row.read_value("image_url", parse_urls) or ())[:MAX_PHOTO_COUNT],
        **read_energy_certificate(row),
        **row.build_keys(*identity),
    )


def parse_deposit(text: str) -> Decimal:
    deposit = parse_number(text, minimum=0, maximum=60_000, decimal_places=2)
    if is_month_count(deposit):
        raise InvalidValueError(
            gettext_noop("“%(value)s” looks like a number of monthly rents. Write it in euros."),
            value=text,
        )
    return deposit


def parse_availability(text: str) -> date | None:
    if text.lower() in IMMEDIATE_WORDS:
        return None
    return parse_day(text.removeprefix("ab "))
