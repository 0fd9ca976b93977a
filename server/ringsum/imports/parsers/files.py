"""The one entry point for reading a file of any kind."""

from datetime import date

from dateutil.relativedelta import relativedelta
from django.utils.translation import gettext_noop

from ringsum.core.days import get_berlin_today
from ringsum.core.models import City
from ringsum.imports.limits import RECURRENCE_MONTHS
from ringsum.imports.models import ImportKind
from ringsum.imports.parsers.calendar import parse_calendar
from ringsum.imports.parsers.feed import parse_feed
from ringsum.imports.parsers.labels import ENGLISH_CITY_LABELS, index_labels
from ringsum.imports.parsers.sheets.events import parse_event_sheet
from ringsum.imports.parsers.sheets.housing import parse_housing_sheet
from ringsum.imports.parsers.sheets.rows import CityLookup
from ringsum.imports.parsers.sheets.venues import parse_venue_sheet
from ringsum.imports.problems import ImportRefusedError, check_file_size
from ringsum.imports.records import ParseResult, Record


def parse_file(
    kind: str,
    content: bytes,
    *,
    default_city_id: str | None = None,
    base_url: str = "",
    first_day: date | None = None,
    end_day: date | None = None,
) -> ParseResult[Record]:
    """Raise `ImportRefusedError` if `content` is unusable as a whole."""
    check_file_size(len(content))
    if not content.strip():
        raise ImportRefusedError(gettext_noop("The file is empty."))
    if kind == ImportKind.CALENDAR:
        first_day = first_day or get_berlin_today()
        end_day = end_day or first_day + relativedelta(months=RECURRENCE_MONTHS)
        return parse_calendar(content, first_day=first_day, end_day=end_day)
    if kind == ImportKind.FEED:
        return parse_feed(content, base_url=base_url)
    cities = build_city_lookup(default_city_id)
    if kind == ImportKind.EVENTS:
        return parse_event_sheet(content, cities)
    if kind == ImportKind.VENUES:
        return parse_venue_sheet(content, cities)
    return parse_housing_sheet(content, cities)


def build_city_lookup(default_city_id: str | None) -> CityLookup:
    names_by_id = dict(City.objects.values_list("id", "name"))
    english_labels = {
        label: city_id for label, city_id in ENGLISH_CITY_LABELS.items() if city_id in names_by_id
    }
    return CityLookup(
        ids_by_label=english_labels | index_labels(names_by_id),
        names=", ".join(names_by_id.values()),
        default_id=default_city_id,
    )
