from collections.abc import Iterable

from django.db import transaction
from django.db.models import OuterRef, Subquery
from django.utils import timezone

from ringsum.core.content import BATCH_SIZE, emit_content_change
from ringsum.core.models import DRAFT
from ringsum.events.models import Event, Venue

VENUE_FIELDS = ["name", "address", "city_id", "lat", "lon"]


@transaction.atomic
def save_venues(venues: Iterable[Venue]) -> None:
    """Insert or update `venues` by id. Upcoming events at a changed venue count as moved."""
    venues = list(venues)
    stored_venues = Venue.objects.select_for_update().in_bulk([venue.id for venue in venues])
    changed_ids = [
        venue.id
        for venue in venues
        if (stored := stored_venues.get(venue.id))
        and any(getattr(venue, name) != getattr(stored, name) for name in VENUE_FIELDS)
    ]
    Venue.objects.bulk_create(
        venues,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=VENUE_FIELDS,
    )

    now = timezone.now()
    events = Event.objects.filter(venue_id__in=changed_ids)
    venue_city = Venue.objects.filter(id=OuterRef("venue_id")).values("city_id")
    events.update(city_id=Subquery(venue_city), updated_at=now)
    upcoming_events = events.filter(listed_until__gt=now).exclude(status=DRAFT)
    emit_content_change(
        Event,
        ids=list(events.values_list("id", flat=True)),
        moved_ids=list(upcoming_events.values_list("id", flat=True)),
    )
