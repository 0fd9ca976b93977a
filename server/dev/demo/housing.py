from datetime import timedelta

from django.utils import timezone

from dev.demo.images import ImageRegistry
from dev.demo.records import Record, build_id, build_url, load_records
from ringsum.core.content import save_entries
from ringsum.core.days import get_berlin_today
from ringsum.housing.models import HousingListing
from ringsum.housing.services import set_listing_photos


def seed_housing(images: ImageRegistry) -> None:
    records = load_records("housing")
    listings = [_build_listing(record) for record in records]
    save_entries(listings)
    set_listing_photos(
        {
            listing.id: [images.register_image(name) for name in record["photos"]]
            for listing, record in zip(listings, records, strict=True)
        }
    )


def _build_listing(record: Record) -> HousingListing:
    key = f"{record['city']} {record['district']} {record['type']}"
    return HousingListing(
        id=build_id("listing", key),
        type=record["type"],
        city_id=record["city"],
        district=record["district"],
        rent_base=record["rent_base"],
        rent_extras=record["rent_extras"],
        deposit=record.get("deposit"),
        size_sqm=record["size_sqm"],
        rooms=record["rooms"],
        available_from=get_berlin_today() + timedelta(days=record["available_in_days"]),
        min_months=record.get("min_months"),
        max_months=record.get("max_months"),
        provider_url=build_url("wohnen", key),
        published_at=timezone.now() - timedelta(hours=record["hours_ago"]),
        **record.get("energy", {}),
    )
