from collections.abc import Mapping, Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from ringsum.core.content import BATCH_SIZE, SaveResult, emit_content_change, update_entries
from ringsum.core.models import DRAFT
from ringsum.housing.models import LISTING_LIFETIME, HousingListing, ListingPhoto, ListingStatus


def renew_listings(listings: QuerySet[HousingListing]) -> SaveResult:
    """Make the public `listings` active for LISTING_LIFETIME from now. Drafts are skipped."""
    return update_entries(listings.exclude(status=DRAFT), **build_renewal_values())


def build_renewal_values() -> dict[str, object]:
    return {"status": ListingStatus.ACTIVE, "expires_at": timezone.now() + LISTING_LIFETIME}


@transaction.atomic
def set_listing_photos(image_ids_by_listing_id: Mapping[UUID, Sequence[UUID]]) -> None:
    """Replace the photos of each saved listing with the given images, in their order."""
    ListingPhoto.objects.filter(listing_id__in=image_ids_by_listing_id).delete()
    ListingPhoto.objects.bulk_create(
        [
            ListingPhoto(listing_id=listing_id, image_id=image_id, position=position)
            for listing_id, image_ids in image_ids_by_listing_id.items()
            for position, image_id in enumerate(image_ids)
        ],
        batch_size=BATCH_SIZE,
    )
    emit_content_change(HousingListing, ids=list(image_ids_by_listing_id))
