from datetime import date, datetime
from decimal import Decimal

from django.db.models import Prefetch, QuerySet
from django.utils import timezone

from ringsum.core.models import DRAFT
from ringsum.housing.models import HousingListing, ListingPhoto, ListingStatus

ORDERINGS = {
    "newest": ("-published_at", "-id"),
    "rent": ("rent_total", "id"),
    "pricePerSqm": ("price_per_sqm", "id"),
}


def select_public_listings() -> QuerySet[HousingListing]:
    """Return the listings that have a detail page, including let and expired ones."""
    photos = Prefetch("photos", ListingPhoto.objects.select_related("image"))
    return HousingListing.objects.exclude(status=DRAFT).prefetch_related(photos)


def select_active_listings(
    *,
    type: str | None = None,
    city_id: str | None = None,
    max_rent_total: Decimal | None = None,
    min_size_sqm: Decimal | None = None,
    available_by: date | None = None,
    published_after: datetime | None = None,
    sort: str = "newest",
) -> QuerySet[HousingListing]:
    filters = {
        "type": type,
        "city_id": city_id,
        "rent_total__lte": max_rent_total,
        "size_sqm__gte": min_size_sqm,
        "available_from__lte": available_by,
        "published_at__gt": published_after,
    }
    return (
        select_public_listings()
        .filter(status=ListingStatus.ACTIVE, expires_at__gt=timezone.now())
        .filter(**{lookup: value for lookup, value in filters.items() if value is not None})
        .order_by(*ORDERINGS[sort])
    )
