"""What the parsers produce. Records know nothing about stored content."""

from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from typing import Generic, TypeVar

from ringsum.imports.problems import Problem

ENERGY_FIELDS = (
    *("energy_certificate_type", "energy_issued_on", "final_energy", "primary_energy"),
    *("heating_source", "construction_year", "energy_class"),
)


@dataclass(frozen=True, slots=True, kw_only=True)
class Record:
    # Identifies the record within its source across imports.
    key: str
    # Identifies the record when `key` is unknown, for sources that change their keys.
    fallback_key: str = ""
    # Shared by the occurrences of one calendar UID.
    group_key: str = ""
    row: int | None = None
    title: str
    city_id: str | None = None
    image_urls: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True, kw_only=True)
class LocatedRecord(Record):
    venue_name: str = ""
    address: str = ""
    lat: float | None = None
    lon: float | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class VenueRecord(LocatedRecord):
    pass


@dataclass(frozen=True, slots=True, kw_only=True)
class EventRecord(LocatedRecord):
    starts_at: datetime
    ends_at: datetime | None = None
    is_all_day: bool = False
    is_recurring: bool = False
    is_daily_series: bool = False
    status: str = "published"
    category: str | None = None
    category_labels: tuple[str, ...] = ()
    description: str = ""
    price_min: Decimal | None = None
    is_free: bool = False
    organiser_url: str = ""
    ticket_url: str = ""


@dataclass(frozen=True, slots=True, kw_only=True)
class ArticleRecord(Record):
    teaser: str = ""
    source_url: str = ""
    published_at: datetime | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class ListingRecord(Record):
    type: str
    district: str
    rent_base: Decimal
    rent_extras: Decimal
    deposit: Decimal | None = None
    size_sqm: Decimal
    rooms: Decimal
    # None stands for "immediately".
    available_from: date | None = None
    min_months: int | None = None
    max_months: int | None = None
    provider_url: str
    energy_certificate_type: str = ""
    energy_issued_on: date | None = None
    final_energy: Decimal | None = None
    primary_energy: Decimal | None = None
    heating_source: str = ""
    construction_year: int | None = None
    energy_class: str = ""


RecordT_co = TypeVar("RecordT_co", bound=Record, covariant=True)


@dataclass(frozen=True, slots=True)
class ParseResult(Generic[RecordT_co]):
    records: list[RecordT_co] = field(default_factory=list)
    problems: list[Problem] = field(default_factory=list)
    ignored_columns: list[str] = field(default_factory=list)
    # Groups that are in the file but unreadable; their stored events must not be cancelled.
    unreadable_group_keys: set[str] = field(default_factory=set)
