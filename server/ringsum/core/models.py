import uuid
from collections.abc import Sequence
from typing import ClassVar, Self

from django.conf import settings
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

DRAFT = "draft"
CANCELLED = "cancelled"
MAX_URL_LENGTH = 2000


class Coordinates(models.Model):
    lat = models.FloatField(
        _("latitude"), validators=[MinValueValidator(-90), MaxValueValidator(90)]
    )
    lon = models.FloatField(
        _("longitude"), validators=[MinValueValidator(-180), MaxValueValidator(180)]
    )

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                name="%(class)s_coordinates_in_range",
                condition=models.Q(lat__range=(-90, 90), lon__range=(-180, 180)),
            ),
        ]


class City(Coordinates):
    id = models.SlugField(
        _("identifier"), primary_key=True, help_text=_("Lower case, such as “muenchen”.")
    )
    name = models.CharField(_("name"), max_length=80, unique=True)
    default_zoom = models.FloatField(
        _("map zoom"), default=12, validators=[MinValueValidator(1), MaxValueValidator(20)]
    )
    position = models.PositiveSmallIntegerField(
        _("position"), default=100, help_text=_("Cities with a lower number are listed first.")
    )

    class Meta(Coordinates.Meta):
        ordering = ["position", "name"]
        verbose_name = _("city")
        verbose_name_plural = _("cities")

    def __str__(self) -> str:
        return self.name


class LegalSlug(models.TextChoices):
    IMPRINT = "imprint", _("Imprint")
    PRIVACY = "privacy", _("Privacy policy")
    TERMS = "terms", _("Terms of use")


class LegalPage(models.Model):
    slug = models.CharField(_("page"), max_length=20, choices=LegalSlug)
    language = models.CharField(_("language"), max_length=2, choices=settings.LANGUAGES)
    title = models.CharField(_("title"), max_length=120)
    body = models.TextField(
        _("text"),
        help_text=_("Separate paragraphs with an empty line. Start a heading with “## ”."),
    )
    updated_at = models.DateTimeField(_("last changed"), auto_now=True)

    class Meta:
        ordering = ["slug", "language"]
        constraints = [
            models.UniqueConstraint(name="legal_page_unique_language", fields=["slug", "language"])
        ]
        verbose_name = _("legal page")
        verbose_name_plural = _("legal pages")

    def __str__(self) -> str:
        return self.title


class ContentVersion(models.Model):
    """A single row whose value changes with every write to public content.

    The value is random, so a rollback or a restored backup never repeats a cached version.
    """

    value = models.UUIDField(default=uuid.uuid4)

    def __str__(self) -> str:
        return str(self.value)


class ContentEntry(models.Model):
    """An event, article or listing. Write it only through `ringsum.core.content`."""

    # Attribute names whose change makes an entry count as moved.
    schedule_fields: ClassVar[tuple[str, ...]] = ()

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    status = models.CharField(max_length=10)
    created_at = models.DateTimeField(_("created"), default=timezone.now, editable=False)
    updated_at = models.DateTimeField(_("last changed"), default=timezone.now, editable=False)

    class Meta:
        abstract = True

    @classmethod
    def derive_fields(cls, entries: Sequence[Self]) -> None:
        """Set the fields that depend on other fields, with a constant number of queries."""
