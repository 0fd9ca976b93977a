from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from typing import Self

from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Greatest
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from ringsum.core.models import DRAFT, MAX_URL_LENGTH, City, ContentEntry
from ringsum.media.models import Image

LISTING_LIFETIME = timedelta(days=60)
ENERGY_CLASSES = ["A+", "A", "B", "C", "D", "E", "F", "G", "H"]
MAX_DEPOSIT_MONTH_COUNT = 12


def is_month_count(deposit: Decimal) -> bool:
    """Return whether `deposit` is so small that it counts monthly rents and not euros."""
    return 0 < deposit <= MAX_DEPOSIT_MONTH_COUNT


class HousingType(models.TextChoices):
    FLAT = "flat", _("Flat")
    SHARED_ROOM = "shared_room", _("Shared room")
    TEMPORARY = "temporary", _("Temporary")


class ListingStatus(models.TextChoices):
    DRAFT = DRAFT, _("Draft")
    ACTIVE = "active", _("Active")
    LET = "let", _("Let")
    EXPIRED = "expired", _("Expired")


PUBLIC_LISTING_STATUSES = [status for status in ListingStatus.values if status != DRAFT]


class EnergyCertificateType(models.TextChoices):
    DEMAND = "demand", _("Demand certificate")
    CONSUMPTION = "consumption", _("Consumption certificate")
    NONE = "none", _("No certificate")
    EXEMPT = "exempt", _("Exempt")


class EnergyCertificate(models.Model):
    """The data that German rental ads carry. A blank type means that nothing is stated."""

    energy_certificate_type = models.CharField(
        _("type of certificate"), max_length=12, choices=EnergyCertificateType, blank=True
    )
    energy_issued_on = models.DateField(_("date of issue"), null=True, blank=True)
    final_energy = models.DecimalField(
        _("final energy in kWh/(m²·a)"),
        max_digits=5,
        decimal_places=1,
        null=True,
        blank=True,
        validators=[MinValueValidator(0)],
    )
    primary_energy = models.DecimalField(
        _("primary energy in kWh/(m²·a)"),
        max_digits=5,
        decimal_places=1,
        null=True,
        blank=True,
        validators=[MinValueValidator(0)],
    )
    heating_source = models.CharField(_("heating source"), max_length=80, blank=True)
    construction_year = models.PositiveSmallIntegerField(
        _("year of construction"),
        null=True,
        blank=True,
        validators=[MinValueValidator(1000), MaxValueValidator(2100)],
    )
    energy_class = models.CharField(
        _("efficiency class"),
        max_length=2,
        choices=[(name, name) for name in ENERGY_CLASSES],
        blank=True,
    )

    class Meta:
        abstract = True

    @property
    def energy_certificate(self) -> Self | None:
        return self if self.energy_certificate_type else None


class HousingListing(ContentEntry, EnergyCertificate):
    status = models.CharField(
        _("status"), max_length=10, choices=ListingStatus, default=ListingStatus.ACTIVE
    )
    type = models.CharField(_("type"), max_length=12, choices=HousingType)
    city = models.ForeignKey(City, models.PROTECT, related_name="listings", verbose_name=_("city"))
    district = models.CharField(_("district"), max_length=100)
    rent_base = models.DecimalField(_("base rent per month in €"), max_digits=8, decimal_places=2)
    rent_extras = models.DecimalField(_("extras per month in €"), max_digits=8, decimal_places=2)
    rent_total = models.GeneratedField(
        verbose_name=_("total rent per month in €"),
        expression=F("rent_base") + F("rent_extras"),
        output_field=models.DecimalField(max_digits=10, decimal_places=2),
        db_persist=True,
    )
    deposit = models.DecimalField(
        _("deposit in €"), max_digits=8, decimal_places=2, null=True, blank=True
    )
    size_sqm = models.DecimalField(_("size in m²"), max_digits=6, decimal_places=2)
    price_per_sqm = models.GeneratedField(
        expression=F("rent_base") / Greatest("size_sqm", Decimal(1)),
        output_field=models.DecimalField(max_digits=10, decimal_places=2),
        db_persist=True,
    )
    rooms = models.DecimalField(_("rooms"), max_digits=3, decimal_places=1)
    available_from = models.DateField(_("available from"))
    min_months = models.PositiveSmallIntegerField(_("minimum months"), null=True, blank=True)
    max_months = models.PositiveSmallIntegerField(_("maximum months"), null=True, blank=True)
    provider_url = models.URLField(_("provider’s link"), max_length=MAX_URL_LENGTH)

    # Derived when the listing first becomes public, unless they are given.
    published_at = models.DateTimeField(_("published"), null=True, blank=True, editable=False)
    expires_at = models.DateTimeField(_("expires"), null=True, blank=True, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="listing_has_monthly_rent",
                condition=Q(rent_base__gt=0),
                violation_error_message=_("Enter a monthly base rent above 0 €."),
            ),
            models.CheckConstraint(
                name="listing_extras_not_negative",
                condition=Q(rent_extras__gte=0),
                violation_error_message=_("The extras cannot be negative."),
            ),
            models.CheckConstraint(
                name="listing_deposit_not_negative",
                condition=Q(deposit__isnull=True) | Q(deposit__gte=0),
                violation_error_message=_("The deposit cannot be negative."),
            ),
            models.CheckConstraint(
                name="listing_has_size_and_rooms",
                condition=Q(size_sqm__gte=1, rooms__gt=0),
                violation_error_message=_("Enter a size of at least 1 m² and the number of rooms."),
            ),
            models.CheckConstraint(
                name="listing_temporary_has_min_months",
                condition=~Q(type=HousingType.TEMPORARY)
                | Q(min_months__isnull=False, min_months__gte=1),
                violation_error_message=_("A temporary stay needs the minimum months."),
            ),
            models.CheckConstraint(
                name="listing_term_is_ordered",
                condition=Q(min_months__isnull=True)
                | Q(max_months__isnull=True)
                | Q(max_months__gte=F("min_months")),
                violation_error_message=_("The maximum months cannot be below the minimum."),
            ),
            models.CheckConstraint(
                name="listing_energy_data_has_type",
                condition=~Q(energy_certificate_type="")
                | Q(
                    energy_issued_on__isnull=True,
                    final_energy__isnull=True,
                    primary_energy__isnull=True,
                    heating_source="",
                    construction_year__isnull=True,
                    energy_class="",
                ),
                violation_error_message=_("Choose the type of the energy certificate."),
            ),
            models.CheckConstraint(
                name="listing_public_has_dates",
                condition=Q(status=DRAFT) | Q(published_at__isnull=False, expires_at__isnull=False),
            ),
            models.CheckConstraint(
                name="listing_status_is_known", condition=Q(status__in=ListingStatus.values)
            ),
            models.CheckConstraint(
                name="listing_type_is_known", condition=Q(type__in=HousingType.values)
            ),
        ]
        indexes = [
            models.Index(
                name=f"listing_{field}", fields=[field, "id"], condition=Q(status="active")
            )
            for field in ("published_at", "rent_total", "price_per_sqm", "expires_at")
        ]
        verbose_name = _("listing")
        verbose_name_plural = _("listings")

    def __str__(self) -> str:
        return f"{self.get_type_display()}, {self.district}"

    def clean(self) -> None:
        if self.deposit and is_month_count(self.deposit):
            raise ValidationError({"deposit": _("Enter the deposit in euros, not in months.")})

    @property
    def images(self) -> list[Image]:
        return [photo.image for photo in self.photos.all()]

    @property
    def current_status(self) -> str:
        """The status, which reads as expired even before the expiry job has stored that."""
        is_overdue = self.expires_at is not None and self.expires_at <= timezone.now()
        if self.status == ListingStatus.ACTIVE and is_overdue:
            return ListingStatus.EXPIRED
        return self.status

    @classmethod
    def derive_fields(cls, entries: Sequence[Self]) -> None:
        now = timezone.now()
        for listing in entries:
            if listing.status != DRAFT:
                listing.published_at = listing.published_at or now
                listing.expires_at = listing.expires_at or listing.published_at + LISTING_LIFETIME


class ListingPhoto(models.Model):
    listing = models.ForeignKey(HousingListing, models.CASCADE, related_name="photos")
    image = models.ForeignKey(Image, models.PROTECT, related_name="+", verbose_name=_("image"))
    position = models.PositiveSmallIntegerField(_("position"), default=0)

    class Meta:
        ordering = ["position", "id"]
        verbose_name = _("photo")
        verbose_name_plural = _("photos")

    def __str__(self) -> str:
        return str(self.position + 1)
