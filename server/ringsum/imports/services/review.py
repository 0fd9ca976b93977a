"""The editors' decisions in the review queue."""

from collections.abc import Iterable
from uuid import UUID

from django.core.validators import EMPTY_VALUES
from django.db import transaction
from django.db.models import Model
from django.utils import timezone

from ringsum.events.models import Event, EventCategory, Venue
from ringsum.events.services import save_venues
from ringsum.housing.models import HousingListing
from ringsum.imports.models import (
    Action,
    DuplicateDecision,
    EntryState,
    ImportEntry,
    VenueAlias,
)
from ringsum.imports.records import ENERGY_FIELDS
from ringsum.imports.selectors import list_series_duplicates
from ringsum.imports.sync.plan import Change, acquire_import_lock, synchronize_entries
from ringsum.imports.sync.targets import ADAPTERS
from ringsum.imports.sync.values import PHOTO_IDS, Values, assign_values, convert_to_json

# What a merge copies to the existing content where that has no value.
MERGEABLE_FIELDS = ("description", "organiser_url", "ticket_url", "image_id", "deposit", PHOTO_IDS)


@transaction.atomic
def assign_venue(entry: ImportEntry, venue: Venue | None) -> list[Change]:
    """Remember `venue` for the location text of `entry`. None skips that location for good."""
    acquire_import_lock()
    VenueAlias.objects.update_or_create(
        location_key=entry.location_key,
        city_id=entry.city_id,
        defaults={"venue": venue, "location_text": entry.location_text or entry.title},
    )
    changes = synchronize_location(entry.location_key)
    return [change for change in changes if change.action != Action.UNCHANGED]


@transaction.atomic
def create_and_assign_venue(entry: ImportEntry, venue: Venue) -> list[Change]:
    acquire_import_lock()
    save_venues([venue])
    changes = assign_venue(entry, venue)
    # Other spellings of the location may now match the venue by its name.
    same_name_entries = ImportEntry.objects.filter(
        state=EntryState.NEEDS_VENUE, location__venue_name__iexact=venue.name
    )
    return changes + [change for change in synchronize_entries(same_name_entries) if change.target]


def synchronize_location(location_key: str) -> list[Change]:
    entries = ImportEntry.objects.filter(location_key=location_key).exclude(state=EntryState.CLOSED)
    return synchronize_entries(entries.exclude(expires_at__lte=timezone.now()))


@transaction.atomic
def resolve_duplicate(entry: ImportEntry, decision: DuplicateDecision) -> int:
    """Apply `decision` to `entry` and its series, and return the count of resolved entries."""
    acquire_import_lock()
    entries = list(list_series_duplicates(entry))
    resolved = ImportEntry.objects.filter(id__in=[item.id for item in entries])
    if decision == DuplicateDecision.DISTINCT:
        resolved.update(duplicate_decision=decision)
        synchronize_entries(resolved)
    else:
        resolved.update(duplicate_decision=decision, state=EntryState.CLOSED)
    if decision == DuplicateDecision.MERGED and entries:
        merge_into_existing(entries)
    return len(entries)


def merge_into_existing(entries: list[ImportEntry]) -> None:
    adapter = ADAPTERS[entries[0].source.kind](entries)
    by_duplicate_id = {entry.duplicate_id: entry for entry in entries if entry.duplicate_id}
    targets = adapter.load_targets(list(by_duplicate_id), lock=True)
    for target in targets.values():
        fill_empty_fields(target, adapter.build_values(by_duplicate_id[target.pk]))
    adapter.save_targets(list(targets.values()))


def fill_empty_fields(target: Model, values: Values) -> None:
    names = [
        name
        for name in MERGEABLE_FIELDS
        if name in values and getattr(target, name) in EMPTY_VALUES
    ]
    if isinstance(target, Event):
        if not target.is_free and target.price_min is None:
            names += ["is_free", "price_min"]
        if target.category == EventCategory.OTHER:
            names.append("category")
        is_same_start = convert_to_json(target.starts_at) == values["starts_at"]
        if is_same_start and target.ends_at is None and not values["is_all_day"]:
            names.append("ends_at")
    if isinstance(target, HousingListing) and not target.energy_certificate_type:
        names += ENERGY_FIELDS
    assign_values(target, {name: values[name] for name in names})


@transaction.atomic
def complete_article(entry: ImportEntry, details: Values) -> bool:
    """Publish the article with the editor's `details`. Return False if it no longer waits."""
    acquire_import_lock()
    entries = ImportEntry.objects.filter(id=entry.id, state=EntryState.NEEDS_DETAILS)
    entries.update(editor_values={name: convert_to_json(value) for name, value in details.items()})
    return bool(synchronize_entries(entries))


@transaction.atomic
def discard_articles(entry_ids: Iterable[UUID]) -> int:
    acquire_import_lock()
    entries = ImportEntry.objects.filter(id__in=entry_ids, state=EntryState.NEEDS_DETAILS)
    return entries.update(state=EntryState.CLOSED)
