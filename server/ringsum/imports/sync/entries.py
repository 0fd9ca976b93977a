"""Matches parsed records to a source's stored entries, in memory."""

import re
from collections import Counter
from collections.abc import Iterable, Mapping
from datetime import timedelta
from uuid import NAMESPACE_URL, uuid5

from django.utils import timezone

from ringsum.events.models import OPEN_ENDED_LISTING_DURATION, EventStatus
from ringsum.imports.models import ImportEntry, ImportOptions, Source
from ringsum.imports.parsers.labels import CATEGORY_LABELS
from ringsum.imports.parsers.text import build_key, fold_text
from ringsum.imports.records import (
    ENERGY_FIELDS,
    ArticleRecord,
    EventRecord,
    ListingRecord,
    LocatedRecord,
    ParseResult,
    Record,
)
from ringsum.imports.sync.values import Values, convert_to_json

ARTICLE_REVIEW_PERIOD = timedelta(days=14)
EVENT_FIELDS = (
    *("title", "description", "status", "starts_at", "ends_at", "is_all_day", "is_daily_series"),
    "price_min",
)
LISTING_FIELDS = (
    *("type", "city_id", "district", "rent_base", "rent_extras", "deposit", "size_sqm", "rooms"),
    *("available_from", "min_months", "max_months", "provider_url"),
    *ENERGY_FIELDS,
)


def match_records(
    source: Source, options: ImportOptions, parsed: ParseResult[Record]
) -> list[tuple[ImportEntry, int | None]]:
    """Return the updated entry and row number of each record, then the withdrawn entries."""
    stored = {entry.key: entry for entry in source.entries.all()} if source.pk else {}
    decisions = {
        entry.group_key: entry.duplicate_decision
        for entry in stored.values()
        if entry.group_key and entry.duplicate_decision
    }
    matches = {record.key: stored.pop(record.key, None) for record in parsed.records}
    by_fallback_key = index_by_fallback_key(stored.values())
    categories = load_category_labels(source)

    pairs: list[tuple[ImportEntry, int | None]] = []
    for record in {record.key: record for record in parsed.records}.values():
        entry = matches[record.key]
        if not entry and (entry := by_fallback_key.pop(record.fallback_key, None)):
            del stored[entry.key]
        # New dates of a series inherit the editor's decision about its earlier dates.
        entry = entry or ImportEntry(duplicate_decision=decisions.get(record.group_key, ""))
        entry.source = source
        update_entry(entry, record, options, categories)
        pairs.append((entry, record.row))
    withdrawn = cancel_withdrawn_entries(source, stored.values(), parsed)
    return pairs + [(entry, None) for entry in withdrawn]


def index_by_fallback_key(entries: Iterable[ImportEntry]) -> dict[str, ImportEntry]:
    candidates = [entry for entry in entries if entry.fallback_key]
    counts = Counter(entry.fallback_key for entry in candidates)
    return {entry.fallback_key: entry for entry in candidates if counts[entry.fallback_key] == 1}


def load_category_labels(source: Source) -> dict[str, str]:
    mappings = source.category_mappings.all() if source.pk else []
    return {fold_text(mapping.label): mapping.category for mapping in mappings}


def cancel_withdrawn_entries(
    source: Source, unmatched: Iterable[ImportEntry], parsed: ParseResult[Record]
) -> list[ImportEntry]:
    """Cancel upcoming calendar entries that the file no longer lists.

    A download is the source's complete calendar. An upload speaks only for the UIDs it contains.
    """
    present_group_keys = {record.group_key for record in parsed.records}
    now = timezone.now()
    withdrawn = [
        entry
        for entry in unmatched
        if parsed.records
        and entry.group_key
        and (source.url or entry.group_key in present_group_keys)
        and entry.group_key not in parsed.unreadable_group_keys
        and entry.dated_at
        and entry.dated_at > now
        and entry.upstream_values["status"] != EventStatus.CANCELLED
    ]
    for entry in withdrawn:
        entry.upstream_values = entry.upstream_values | {"status": EventStatus.CANCELLED.value}
    return withdrawn


def update_entry(
    entry: ImportEntry, record: Record, options: ImportOptions, categories: Mapping[str, str]
) -> None:
    entry.key, entry.fallback_key = record.key, record.fallback_key
    entry.group_key = record.group_key
    entry.title = record.title
    entry.city_id = record.city_id or options.default_city_id
    entry.image_urls = list(record.image_urls)
    if isinstance(record, LocatedRecord):
        update_location(entry, record)
    if isinstance(record, EventRecord):
        entry.dated_at = record.starts_at
        entry.expires_at = record.ends_at or record.starts_at + OPEN_ENDED_LISTING_DURATION
        values = build_event_values(entry, record, options, categories)
    elif isinstance(record, ArticleRecord):
        entry.dated_at = record.published_at
        entry.expires_at = entry.expires_at or timezone.now() + ARTICLE_REVIEW_PERIOD
        entry.image_urls = entry.image_urls if options.may_use_images else []
        values = {
            "title": record.title,
            "teaser": record.teaser if options.may_use_teasers else "",
            "source_name": entry.source.name,
            "source_url": record.source_url,
            "published_at": record.published_at,
            "city_id": entry.city_id,
        }
    elif isinstance(record, ListingRecord):
        values = {name: getattr(record, name) for name in LISTING_FIELDS}
    else:
        values = {"name": record.title, "city_id": record.city_id}
        values |= {name: entry.location[name] for name in ("address", "lat", "lon")}
    entry.upstream_values = {name: convert_to_json(value) for name, value in values.items()}


def update_location(entry: ImportEntry, record: LocatedRecord) -> None:
    entry.location = {
        name: getattr(record, name) for name in ("venue_name", "address", "lat", "lon")
    }
    if folded_text := fold_text(entry.location_text):
        entry.location_key = build_key(folded_text)
    else:
        # Without a location, the source's events of one title are assigned a venue together.
        entry.location_key = build_key(entry.source.pk, fold_text(record.title))
    # A postcode makes the text unambiguous, also if it lies outside the source's default city.
    if not record.city_id and re.search(r"\b\d{5}\b", folded_text):
        entry.city_id = None


def build_event_values(
    entry: ImportEntry, record: EventRecord, options: ImportOptions, categories: Mapping[str, str]
) -> Values:
    labels = [fold_text(label) for label in record.category_labels]
    mapped = (
        table[label]
        for table in (categories, CATEGORY_LABELS)
        for label in labels
        if label in table
    )
    series_id = uuid5(NAMESPACE_URL, f"{entry.source.pk}/{record.group_key}")
    return {name: getattr(record, name) for name in EVENT_FIELDS} | {
        "category": record.category or next(mapped, options.default_category),
        "is_free": record.is_free or (options.is_free and record.price_min is None),
        # The app opens https links only.
        "organiser_url": record.organiser_url if record.organiser_url.startswith("https:") else "",
        "ticket_url": record.ticket_url,
        "series_id": series_id if record.is_recurring else None,
        "venue_id": None if entry.location_text else options.default_venue_id,
    }
