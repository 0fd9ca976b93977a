import uuid
from collections.abc import Sequence
from datetime import UTC, timedelta
from typing import Self

from django.contrib.postgres.fields import DateTimeRangeField
from django.contrib.postgres.indexes import GistIndex
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Coalesce
from django.utils.translation import gettext_lazy as _

from ringsum.core.days import BERLIN, get_berlin_date, get_day_end, get_day_start
from ringsum.core.models import CANCELLED, DRAFT, MAX_URL_LENGTH, City, ContentEntry, Coordinates
from ringsum.media.models import Image

OPEN_ENDED_LISTING_DURATION = timedelta(hours=2)
LONG_RUNNING_THRESHOLD = timedelta(days=3)

# The half-open range during which an event is listed. Queries must use this same expression
# for PostgreSQL to choose the GiST index.
LISTED_PERIOD = models.Func(
    F("starts_at"), F("listed_until"), function="TSTZRANGE", output_field=DateTimeRangeField()
)


class EventCategory(models.TextChoices):
    CONCERT = "concert", _("Concert")
    CINEMA = "cinema", _("Cinema")
    EXHIBITION = "exhibition", _("Exhibition")
    FLEAMARKET = "fleamarket", _("Flea market")
    FAMILY = "family", _("Family")
    NIGHTLIFE = "nightlife", _("Nightlife")
    OTHER = "other", _("Other")


class EventStatus(models.TextChoices):
    DRAFT = DRAFT, _("Draft")
    PUBLISHED = "published", _("Published")
    CANCELLED = CANCELLED, _("Cancelled")
    ARCHIVED = "archived", _("Archived")


PUBLIC_EVENT_STATUSES = [status for status in EventStatus.values if status != DRAFT]


class Venue(Coordinates):
    """Write it only through `ringsum.events.services.save_venues`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(_("name"), max_length=200)
    address = models.CharField(_("address"), max_length=300)
    city = models.ForeignKey(City, models.PROTECT, related_name="venues", verbose_name=_("city"))

    class Meta(Coordinates.Meta):
        ordering = ["name"]
        verbose_name = _("venue")
        verbose_name_plural = _("venues")

    def __str__(self) -> str:
        return f"{self.name}, {self.address}"


class Event(ContentEntry):
    """One occurrence. The occurrences of a series share `series_id`."""

    schedule_fields = ("starts_at", "ends_at", "is_all_day", "venue_id")
    currency = "EUR"

    status = models.CharField(
        _("status"), max_length=10, choices=EventStatus, default=EventStatus.PUBLISHED
    )
    title = models.CharField(_("title"), max_length=200)
    category = models.CharField(
        _("category"), max_length=12, choices=EventCategory, default=EventCategory.OTHER
    )
    description = models.TextField(_("description"), blank=True)
    image = models.ForeignKey(
        Image, models.PROTECT, null=True, blank=True, related_name="+", verbose_name=_("image")
    )
    venue = models.ForeignKey(
        Venue, models.PROTECT, null=True, blank=True, related_name="events", verbose_name=_("venue")
    )
    starts_at = models.DateTimeField(_("start"))
    ends_at = models.DateTimeField(
        _("end"), null=True, blank=True, help_text=_("Leave empty if the end is open.")
    )
    is_all_day = models.BooleanField(_("all day"), default=False)
    price_min = models.DecimalField(
        _("lowest price in €"), max_digits=8, decimal_places=2, null=True, blank=True
    )
    is_free = models.BooleanField(_("free"), default=False)
    is_highlight = models.BooleanField(_("highlight"), default=False)
    organiser_url = models.URLField(_("organiser’s link"), max_length=MAX_URL_LENGTH, blank=True)
    ticket_url = models.URLField(_("ticket link"), max_length=MAX_URL_LENGTH, blank=True)
    series_id = models.UUIDField(_("series"), null=True, blank=True, editable=False)
    is_daily_series = models.BooleanField(
        _("opening hours"),
        default=False,
        help_text=_("One of many days in a row, such as the opening hours of an exhibition."),
    )

    # Derived fields. A draft without a venue keeps the city that it was given.
    city = models.ForeignKey(
        City,
        models.PROTECT,
        null=True,
        blank=True,
        editable=False,
        related_name="events",
        verbose_name=_("city"),
    )
    listed_until = models.DateTimeField(editable=False)
    is_long_running = models.BooleanField(default=False, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="event_ends_after_start",
                condition=Q(ends_at__isnull=True) | Q(ends_at__gt=F("starts_at")),
                violation_error_message=_("The end must be after the start."),
            ),
            models.CheckConstraint(
                name="event_price_not_negative",
                condition=Q(price_min__isnull=True) | Q(price_min__gte=0),
                violation_error_message=_("The price cannot be negative."),
            ),
            models.CheckConstraint(
                name="event_free_excludes_price",
                condition=Q(is_free=False) | Q(price_min__isnull=True),
                violation_error_message=_("A free event cannot have a price."),
            ),
            models.CheckConstraint(
                name="event_public_has_venue",
                condition=Q(status=DRAFT) | Q(venue__isnull=False),
                violation_error_message=_("Only a draft can be saved without a venue."),
            ),
            models.CheckConstraint(
                name="event_public_has_city", condition=Q(status=DRAFT) | Q(city__isnull=False)
            ),
            models.CheckConstraint(
                name="event_listed_until_is_derived",
                condition=Q(
                    listed_until=Coalesce("ends_at", F("starts_at") + OPEN_ENDED_LISTING_DURATION)
                ),
            ),
            models.CheckConstraint(
                name="event_status_is_known", condition=Q(status__in=EventStatus.values)
            ),
            models.CheckConstraint(
                name="event_category_is_known", condition=Q(category__in=EventCategory.values)
            ),
        ]
        indexes = [
            GistIndex(
                LISTED_PERIOD, name="event_listed_period", condition=Q(status=EventStatus.PUBLISHED)
            ),
            # With listed_until, a list of upcoming events skips history without reading its rows.
            models.Index(name="event_start", fields=["starts_at", "id", "listed_until"]),
            models.Index(name="event_end", fields=["listed_until"]),
            models.Index(
                name="event_series",
                fields=["series_id", "starts_at"],
                condition=Q(series_id__isnull=False),
            ),
            models.Index(name="event_draft", fields=["starts_at"], condition=Q(status=DRAFT)),
        ]
        verbose_name = _("event")
        verbose_name_plural = _("events")

    def __str__(self) -> str:
        return self.title

    def clean(self) -> None:
        # `starts_at` is None if its form field is invalid.
        if self.starts_at and self.is_all_day:
            self._extend_to_whole_days()

    @classmethod
    def derive_fields(cls, entries: Sequence[Self]) -> None:
        venue_ids = {event.venue_id for event in entries if event.venue_id}
        city_ids = dict(Venue.objects.filter(id__in=venue_ids).values_list("id", "city_id"))
        for event in entries:
            if event.venue_id:
                event.city_id = city_ids.get(event.venue_id)
            event._derive_times()

    def _derive_times(self) -> None:
        if self.is_all_day:
            self._extend_to_whole_days()
        # Arithmetic in UTC measures elapsed time, and in Berlin time it measures clock time.
        self.listed_until = self.ends_at or (
            self.starts_at.astimezone(UTC) + OPEN_ENDED_LISTING_DURATION
        )
        duration = self.listed_until.astimezone(BERLIN) - self.starts_at.astimezone(BERLIN)
        self.is_long_running = self.is_daily_series or duration > LONG_RUNNING_THRESHOLD

    def _extend_to_whole_days(self) -> None:
        """Round the start down and the exclusive end up to Berlin midnight."""
        self.starts_at = get_day_start(get_berlin_date(self.starts_at))
        if self.ends_at is None or self.ends_at == self.starts_at:
            self.ends_at = get_day_end(self.starts_at.date())
        else:
            self.ends_at = get_day_end(get_berlin_date(self.ends_at - timedelta.resolution))
