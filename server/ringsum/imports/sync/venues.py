"""Finds the venue that a location text stands for."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from ringsum.events.models import Venue
from ringsum.imports.models import ImportEntry, VenueAlias
from ringsum.imports.parsers.text import fold_text

# Long enough to tell streets apart, and short enough to equate "Hallenstr." and "Hallenstraße".
STREET_PREFIX_LENGTH = 7


class VenueResolver:
    def __init__(self, entries: Iterable[ImportEntry]) -> None:
        self._aliases: dict[str, list[VenueAlias]] = defaultdict(list)
        location_keys = {entry.location_key for entry in entries}
        aliases = VenueAlias.objects.filter(location_key__in=location_keys)
        for alias in aliases.select_related("venue"):
            self._aliases[alias.location_key].append(alias)
        self._venues_by_name: dict[str, list[Venue]] = defaultdict(list)
        for venue in Venue.objects.select_related("city"):
            self._venues_by_name[fold_text(venue.name)].append(venue)

    def is_ignored(self, entry: ImportEntry) -> bool:
        alias = self._find_alias(entry)
        return alias is not None and alias.venue_id is None

    def find_venue_id(self, entry: ImportEntry) -> UUID | None:
        if alias := self._find_alias(entry):
            return alias.venue_id
        same_name_venues = self._venues_by_name.get(fold_text(entry.location["venue_name"]), [])
        venues = [venue for venue in same_name_venues if is_same_location(entry, venue)]
        return venues[0].id if len(venues) == 1 else None

    def _find_alias(self, entry: ImportEntry) -> VenueAlias | None:
        aliases = self._aliases.get(entry.location_key, [])
        exact = next((alias for alias in aliases if alias.city_id == entry.city_id), None)
        compatible = [
            alias
            for alias in aliases
            if alias.venue and entry.city_id in {None, alias.venue.city_id}
        ]
        is_unambiguous = len({alias.venue_id for alias in compatible}) == 1
        return exact or (compatible[0] if is_unambiguous else None)


def is_same_location(entry: ImportEntry, venue: Venue) -> bool:
    """Given equal names, the address must agree, or the city if there is no address."""
    if entry.city_id not in {None, venue.city_id}:
        return False
    address = fold_text(entry.location["address"])
    if not address:
        return entry.city_id is not None
    city_name = fold_text(venue.city.name)
    street = fold_text(venue.address).replace(" ", "")[:STREET_PREFIX_LENGTH]
    is_same_city = entry.city_id is not None or city_name in address
    return address == city_name or (is_same_city and address.replace(" ", "").startswith(street))
