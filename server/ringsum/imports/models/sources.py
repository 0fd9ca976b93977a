from django.db import models
from django.db.models import Q
from django.utils.translation import gettext_lazy as _

from ringsum.core.models import City
from ringsum.events.models import EventCategory, Venue
from ringsum.imports.limits import MAX_URL_LENGTH


class ImportKind(models.TextChoices):
    EVENTS = "events", _("Events (Excel or CSV)")
    CALENDAR = "calendar", _("Calendar (iCalendar)")
    FEED = "feed", _("News (RSS or Atom)")
    HOUSING = "housing", _("Housing (Excel or CSV)")
    VENUES = "venues", _("Venues (Excel or CSV)")


POLLED_KINDS = [ImportKind.CALENDAR, ImportKind.FEED]
EVENT_KINDS = [ImportKind.CALENDAR, ImportKind.EVENTS]


class PollInterval(models.IntegerChoices):
    QUARTER_HOURLY = 15, _("Every 15 minutes")
    HOURLY = 60, _("Every hour")
    SIX_HOURLY = 360, _("Every 6 hours")
    DAILY = 1440, _("Once a day")


class ImportOptions(models.Model):
    """How to read a file, and what to assume where it is silent."""

    kind = models.CharField(_("content"), max_length=10, choices=ImportKind)
    default_city = models.ForeignKey(
        City,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="+",
        verbose_name=_("city"),
        help_text=_("For entries that name no city. News without a city concerns all of Bavaria."),
    )
    default_category = models.CharField(
        _("category"),
        max_length=12,
        choices=EventCategory,
        default=EventCategory.OTHER,
        help_text=_("For events without a category that Ringsum knows."),
    )
    default_venue = models.ForeignKey(
        Venue,
        models.SET_NULL,
        null=True,
        blank=True,
        related_name="+",
        verbose_name=_("venue"),
        help_text=_("For events that name no location."),
    )
    is_free = models.BooleanField(
        _("events are free"), default=False, help_text=_("For events that name no price.")
    )
    may_use_teasers = models.BooleanField(
        _("we may use the teasers"),
        default=False,
        help_text=_("Without the publisher’s permission, each article waits for your own teaser."),
    )
    may_use_images = models.BooleanField(
        _("we may use the images"),
        default=False,
        help_text=_("Without the publisher’s permission, articles appear without an image."),
    )

    class Meta:
        abstract = True


class Source(ImportOptions):
    """A polled address or, without `url`, the sender of uploaded files. Scopes entry keys."""

    name = models.CharField(
        _("name"), max_length=120, help_text=_("For news, readers see this name as the source.")
    )
    url = models.CharField(
        _("address"),
        max_length=MAX_URL_LENGTH,
        help_text=_("The https:// or webcal:// link to the calendar or the feed."),
    )
    is_active = models.BooleanField(_("fetch automatically"), default=True)
    poll_interval_minutes = models.PositiveSmallIntegerField(
        _("how often"), choices=PollInterval, default=PollInterval.HOURLY
    )
    last_polled_at = models.DateTimeField(_("last fetched"), null=True, editable=False)
    # The serialized `Problem` of the latest run if it failed.
    last_error = models.JSONField(null=True, editable=False)
    # The validators of the download that was imported at `last_imported_at`.
    etag = models.TextField(editable=False)
    last_modified = models.TextField(editable=False)
    last_imported_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        ordering = ["name"]
        constraints = [
            models.CheckConstraint(
                name="source_url_needs_polled_kind", condition=Q(url="") | Q(kind__in=POLLED_KINDS)
            ),
            models.UniqueConstraint(
                name="source_unique_url",
                fields=["url"],
                condition=~Q(url=""),
                violation_error_message=_("A source with this address already exists."),
            ),
        ]
        verbose_name = _("source")
        verbose_name_plural = _("sources")

    def __str__(self) -> str:
        return self.name


class CategoryMapping(models.Model):
    source = models.ForeignKey(Source, models.CASCADE, related_name="category_mappings")
    label = models.CharField(_("category in the calendar"), max_length=100)
    category = models.CharField(_("category in Ringsum"), max_length=12, choices=EventCategory)

    class Meta:
        ordering = ["label"]
        constraints = [
            models.UniqueConstraint(name="category_mapping_unique", fields=["source", "label"])
        ]
        verbose_name = _("category mapping")
        verbose_name_plural = _("category mappings")

    def __str__(self) -> str:
        return self.label
