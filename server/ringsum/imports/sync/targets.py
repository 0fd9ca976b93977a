"""What differs between the content models that entries are written to."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from functools import cached_property
from typing import Any, ClassVar
from uuid import UUID

from django.db.models import Model
from django.utils import timezone

from ringsum.core.content import save_entries
from ringsum.core.coordinates import is_in_bavaria
from ringsum.core.days import get_berlin_today
from ringsum.events.models import Event, EventStatus, Venue
from ringsum.events.services import save_venues
from ringsum.housing.models import HousingListing, ListingPhoto
from ringsum.housing.services import set_listing_photos
from ringsum.imports.models import EntryState, ImportEntry, ImportKind, RemoteImage
from ringsum.imports.sync.duplicates import EventDuplicates, ListingDuplicates
from ringsum.imports.sync.values import PHOTO_IDS, Values, convert_to_json, is_edited
from ringsum.imports.sync.venues import VenueResolver
from ringsum.news.models import NewsArticle

ARTICLE_DETAILS = ("teaser", "source_url", "published_at")


class TargetAdapter(ABC):
    """Serves one batch of entries of one kind."""

    model: ClassVar[type[Model]]
    duplicates: EventDuplicates | ListingDuplicates | None = None

    def __init__(self, entries: Sequence[ImportEntry]) -> None:
        self.entries = entries

    @abstractmethod
    def build_values(self, entry: ImportEntry) -> Values:
        """Return the values to write. Those that are unknown or unusable are left out."""

    def get_blocking_state(self, entry: ImportEntry, values: Values) -> EntryState | None:
        """Return why no content may be created for `entry`, if anything prevents it."""
        return None

    def get_linked_state(self, entry: ImportEntry, values: Values, target: Any) -> EntryState:
        return EntryState.IMPORTED

    def load_targets(self, ids: Sequence[UUID], *, lock: bool) -> dict[UUID, Any]:
        targets = self.model._default_manager.filter(pk__in=ids).order_by("pk")
        if lock:
            targets = targets.select_for_update(no_key=True)
        return {target.pk: target for target in targets}

    def save_targets(self, targets: list[Any]) -> None:
        save_entries(targets)

    def get_image_ids(self, entry: ImportEntry) -> list[str] | None:
        """Return None until every image of `entry` has been downloaded or has failed."""
        if not all(url in self._image_ids_by_url for url in entry.image_urls):
            return None
        image_ids = (self._image_ids_by_url[url] for url in entry.image_urls)
        return [str(image_id) for image_id in image_ids if image_id]

    def build_image_values(self, entry: ImportEntry) -> Values:
        image_ids = self.get_image_ids(entry)
        return {} if image_ids is None else {"image_id": next(iter(image_ids), None)}

    @cached_property
    def venues(self) -> VenueResolver:
        return VenueResolver(self.entries)

    @cached_property
    def _image_ids_by_url(self) -> dict[str, UUID | None]:
        urls = {url for entry in self.entries for url in entry.image_urls}
        return dict(RemoteImage.objects.filter(url__in=urls).values_list("url", "image_id"))


class EventAdapter(TargetAdapter):
    model = Event

    def __init__(self, entries: Sequence[ImportEntry]) -> None:
        super().__init__(entries)
        venue_ids = set(filter(None, map(self._find_venue_id, entries)))
        self.duplicates = EventDuplicates(entries, venue_ids)

    def build_values(self, entry: ImportEntry) -> Values:
        values: Values = entry.upstream_values | self.build_image_values(entry)
        del values["venue_id"]
        if venue_id := self._find_venue_id(entry):
            values["venue_id"] = venue_id
        return values

    def _find_venue_id(self, entry: ImportEntry) -> str | None:
        venue_id = entry.upstream_values["venue_id"] or self.venues.find_venue_id(entry)
        return str(venue_id) if venue_id else None

    def get_blocking_state(self, entry: ImportEntry, values: Values) -> EntryState | None:
        has_ended = entry.expires_at is not None and entry.expires_at <= timezone.now()
        if has_ended or values["status"] == EventStatus.CANCELLED or self.venues.is_ignored(entry):
            return EntryState.SKIPPED
        return None if "venue_id" in values else EntryState.NEEDS_VENUE

    def get_linked_state(self, entry: ImportEntry, values: Values, target: Any) -> EntryState:
        """An event that moved to an unknown location keeps its venue until an editor decides."""
        is_unknown = self.get_blocking_state(entry, values) == EntryState.NEEDS_VENUE
        if is_unknown and not is_edited(target, entry.applied_values, "venue_id"):
            return EntryState.NEEDS_VENUE
        return EntryState.IMPORTED


class ArticleAdapter(TargetAdapter):
    model = NewsArticle

    def build_values(self, entry: ImportEntry) -> Values:
        values = entry.upstream_values | entry.editor_values | self.build_image_values(entry)
        missing_names = list_missing_details(entry)
        return {name: value for name, value in values.items() if name not in missing_names}

    def get_blocking_state(self, entry: ImportEntry, values: Values) -> EntryState | None:
        return EntryState.NEEDS_DETAILS if list_missing_details(entry) else None


def list_missing_details(entry: ImportEntry) -> list[str]:
    values = entry.upstream_values | entry.editor_values
    if not values["source_url"].startswith("https:"):
        values["source_url"] = ""
    return [name for name in ARTICLE_DETAILS if not values[name]]


class ListingAdapter(TargetAdapter):
    model = HousingListing

    def __init__(self, entries: Sequence[ImportEntry]) -> None:
        super().__init__(entries)
        self.duplicates = ListingDuplicates()
        self._stored_photo_ids: dict[UUID, list[str]] = {}

    def build_values(self, entry: ImportEntry) -> Values:
        values = dict(entry.upstream_values)
        if values["available_from"] is None:
            # "Immediately" keeps the day of the first import, so a reimport changes nothing.
            today = convert_to_json(get_berlin_today())
            values["available_from"] = min(entry.applied_values.get("available_from", today), today)
        image_ids = self.get_image_ids(entry)
        values[PHOTO_IDS] = (
            entry.applied_values.get(PHOTO_IDS, []) if image_ids is None else image_ids
        )
        return values

    def load_targets(self, ids: Sequence[UUID], *, lock: bool) -> dict[UUID, Any]:
        listings = super().load_targets(ids, lock=lock)
        for photo in ListingPhoto.objects.filter(listing_id__in=ids):
            self._stored_photo_ids.setdefault(photo.listing_id, []).append(str(photo.image_id))
        for listing in listings.values():
            setattr(listing, PHOTO_IDS, self._stored_photo_ids.get(listing.id, []))
        return listings

    def save_targets(self, targets: list[Any]) -> None:
        save_entries(targets)
        set_listing_photos(
            {
                listing.id: listing.photo_ids
                for listing in targets
                if listing.photo_ids != self._stored_photo_ids.get(listing.id, [])
            }
        )


class VenueAdapter(TargetAdapter):
    model = Venue

    def __init__(self, entries: Sequence[ImportEntry]) -> None:
        super().__init__(entries)
        # A row for an existing venue adopts it. Values that differ count as an editor's.
        for entry in entries:
            if not entry.target_id and (venue_id := self.venues.find_venue_id(entry)):
                entry.target_id, entry.applied_values = venue_id, self.build_values(entry)

    def build_values(self, entry: ImportEntry) -> Values:
        values = dict(entry.upstream_values)
        if values["lat"] is None or not is_in_bavaria(values["lat"], values["lon"]):
            del values["lat"], values["lon"]
        return values

    def get_blocking_state(self, entry: ImportEntry, values: Values) -> EntryState | None:
        if self.venues.is_ignored(entry):
            return EntryState.SKIPPED
        return None if "lat" in values else EntryState.NEEDS_VENUE

    def save_targets(self, targets: list[Any]) -> None:
        save_venues(targets)


ADAPTERS: dict[str, type[TargetAdapter]] = {
    ImportKind.CALENDAR: EventAdapter,
    ImportKind.EVENTS: EventAdapter,
    ImportKind.FEED: ArticleAdapter,
    ImportKind.HOUSING: ListingAdapter,
    ImportKind.VENUES: VenueAdapter,
}
