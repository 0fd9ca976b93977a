from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from ringsum.core.content import update_entries
from ringsum.housing.models import HousingListing
from ringsum.housing.services import renew_listings
from ringsum.housing.tasks import expire_listings
from tests.factories.housing import HousingListingFactory

pytestmark = pytest.mark.django_db


def create_listing(*, age_days, **fields):
    return HousingListingFactory(published_at=timezone.now() - timedelta(days=age_days), **fields)


def test_listing_reads_as_expired_after_60_days_before_the_job_runs(api_client):
    listing = create_listing(age_days=60)

    assert api_client.get("/housing").json()["totalCount"] == 0
    assert api_client.get(f"/housing/{listing.id}").json()["status"] == "expired"


def test_job_expires_only_overdue_active_listings():
    create_listing(age_days=59)
    create_listing(age_days=60)
    create_listing(age_days=61, status="let")

    expire_listings()

    statuses = HousingListing.objects.order_by("-published_at").values_list("status", flat=True)
    assert list(statuses) == ["active", "expired", "let"]


def test_renewal_gives_another_60_days(time_machine):
    time_machine.move_to(datetime(2027, 5, 1, tzinfo=UTC), tick=False)
    listing = create_listing(age_days=70, status="expired")

    renew_listings(HousingListing.objects.all())

    listing.refresh_from_db()
    assert (listing.status, listing.expires_at) == ("active", datetime(2027, 6, 30, tzinfo=UTC))


def test_renewal_does_not_publish_a_draft():
    HousingListingFactory(status="draft")

    renew_listings(HousingListing.objects.all())

    assert HousingListing.objects.get().status == "draft"


def test_lifetime_of_a_draft_starts_when_it_is_published(time_machine):
    HousingListingFactory(status="draft")
    time_machine.move_to(datetime(2027, 5, 1, tzinfo=UTC), tick=False)

    update_entries(HousingListing.objects.all(), status="active")

    assert HousingListing.objects.get().expires_at == datetime(2027, 6, 30, tzinfo=UTC)
