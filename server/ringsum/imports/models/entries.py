import uuid
from collections.abc import Collection
from typing import Any, Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils.translation import gettext_lazy as _

from ringsum.core.models import City
from ringsum.events.models import Venue
from ringsum.imports.models.sources import Source
from ringsum.media.models import Image


class EntryState(models.TextChoices):
    IMPORTED = "imported", _("Imported")
    NEEDS_VENUE = "needs_venue", _("Unknown venue")
    NEEDS_DETAILS = "needs_details", _("Teaser, date or link missing")
    DUPLICATE = "duplicate", _("Likely duplicate")
    # Re-evaluated by every import, whereas CLOSED is final.
    SKIPPED = "skipped", _("Over, cancelled or at an ignored location")
    CLOSED = "closed", _("Merged or discarded earlier")


WAITING_STATES = [EntryState.NEEDS_VENUE, EntryState.NEEDS_DETAILS, EntryState.DUPLICATE]


class DuplicateDecision(models.TextChoices):
    DISTINCT = "distinct"
    MERGED = "merged"
    DISCARDED = "discarded"


class ImportEntry(models.Model):
    """One upstream record. It has no content row, and is invisible, until it is complete."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    source = models.ForeignKey(Source, models.CASCADE, related_name="entries")
    key = models.CharField(max_length=32)
    fallback_key = models.CharField(max_length=32)
    group_key = models.CharField(max_length=32)
    state = models.CharField(max_length=16, choices=EntryState)

    title = models.TextField()
    # The start of an event, or the publication of an article.
    dated_at = models.DateTimeField(null=True)
    # After this instant the entry is no longer worth a review.
    expires_at = models.DateTimeField(null=True)
    city = models.ForeignKey(City, models.CASCADE, null=True, related_name="+")
    location_key = models.CharField(max_length=32, db_index=True)
    # The record's venue_name, address, lat and lon.
    location = models.JSONField(default=dict)
    image_urls = ArrayField(models.TextField(), default=list)

    # Each maps attribute names of the content model to JSON values.
    upstream_values = models.JSONField(default=dict)
    editor_values = models.JSONField(default=dict)
    # What the import last wrote. A content field that differs from it was changed by an editor.
    applied_values = models.JSONField(default=dict)

    # Ids in the content model that the source's kind selects.
    target_id = models.UUIDField(null=True)
    duplicate_id = models.UUIDField(null=True)
    duplicate_decision = models.CharField(max_length=10, choices=DuplicateDecision)

    _stored_values: tuple[Any, ...] | None = None

    class Meta:
        constraints = [models.UniqueConstraint(name="entry_unique_key", fields=["source", "key"])]
        indexes = [
            models.Index(
                name="entry_waiting",
                fields=["state", "dated_at"],
                condition=Q(state__in=WAITING_STATES),
            )
        ]
        verbose_name = _("entry to review")
        verbose_name_plural = _("review queue")

    def __str__(self) -> str:
        return self.title

    @classmethod
    def from_db(
        cls, db: str | None, field_names: Collection[str], values: Collection[Any], **kwargs: Any
    ) -> Self:
        entry = super().from_db(db, field_names, values, **kwargs)
        entry._stored_values = tuple(values)
        return entry

    @property
    def is_dirty(self) -> bool:
        """Whether a field differs from the row. JSON values must be replaced, not mutated."""
        values = tuple(getattr(self, field.attname) for field in self._meta.concrete_fields)
        return values != self._stored_values

    @property
    def location_text(self) -> str:
        return ", ".join(filter(None, map(self.location.get, ["venue_name", "address"])))


class VenueAlias(models.Model):
    """A remembered location text. `city` scopes it, because many towns have a "Stadthalle"."""

    location_key = models.CharField(max_length=32, editable=False)
    location_text = models.TextField(_("location text"), editable=False)
    city = models.ForeignKey(
        City, models.CASCADE, null=True, editable=False, related_name="+", verbose_name=_("city")
    )
    venue = models.ForeignKey(
        Venue,
        models.CASCADE,
        null=True,
        blank=True,
        related_name="aliases",
        verbose_name=_("venue"),
        help_text=_("Leave empty to skip all entries with this location text."),
    )

    class Meta:
        ordering = ["location_text"]
        constraints = [
            models.UniqueConstraint(name="venue_alias_unique", fields=["location_key", "city"])
        ]
        verbose_name = _("remembered location")
        verbose_name_plural = _("remembered locations")

    def __str__(self) -> str:
        return self.location_text


class RemoteImage(models.Model):
    """The outcome of downloading an image address. `image` is null after a failure."""

    url = models.TextField(primary_key=True)
    image = models.ForeignKey(Image, models.CASCADE, null=True, related_name="+")

    def __str__(self) -> str:
        return self.url
