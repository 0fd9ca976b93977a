from celery import shared_task
from django.utils import timezone

from ringsum.core.content import update_entries
from ringsum.housing.models import HousingListing, ListingStatus


@shared_task
def expire_listings() -> None:
    overdue_listings = HousingListing.objects.filter(
        status=ListingStatus.ACTIVE, expires_at__lte=timezone.now()
    )
    update_entries(overdue_listings, status=ListingStatus.EXPIRED)
