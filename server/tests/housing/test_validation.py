from datetime import timedelta

import pytest
from django.db import IntegrityError
from django.utils import timezone

from ringsum.housing.models import HousingListing
from tests.factories.housing import HousingListingFactory
from tests.factories.media import build_image_file
from tests.responses import get_admin_form_errors

pytestmark = pytest.mark.django_db

ADD_URL = "/admin/housing/housinglisting/add/"
FORM_DATA = {
    "type": "flat",
    "status": "active",
    "city": "muenchen",
    "district": "Au",
    "size_sqm": "45",
    "rooms": "2",
    "provider_url": "https://example.org/au",
    "rent_base": "750",
    "rent_extras": "150",
    "available_from": "2027-03-01",
}


@pytest.mark.parametrize(
    ("fields", "constraint_name"),
    [
        ({"rent_base": None}, "not-null constraint"),
        ({"rent_base": 0}, "listing_has_monthly_rent"),
        ({"rent_extras": -1}, "listing_extras_not_negative"),
        ({"deposit": -1}, "listing_deposit_not_negative"),
        ({"size_sqm": 0}, "listing_has_size_and_rooms"),
        ({"type": "temporary"}, "listing_temporary_has_min_months"),
        ({"min_months": 6, "max_months": 3}, "listing_term_is_ordered"),
        ({"energy_class": "A"}, "listing_energy_data_has_type"),
    ],
)
def test_database_rejects_an_invalid_listing(fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        HousingListingFactory(**fields)


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"rent_base": ""}, {"rent_base": ["This field is required."]}),
        ({"rent_base": "0"}, {"__all__": ["Enter a monthly base rent above 0 €."]}),
        ({"deposit": "3 Monate"}, {"deposit": ["Enter the deposit in euros, not in months."]}),
        ({"type": "temporary"}, {"__all__": ["A temporary stay needs the minimum months."]}),
    ],
)
def test_admin_rejects_an_invalid_listing(admin_client, fields, expected_errors):
    response = admin_client.post(ADD_URL, {**FORM_DATA, **fields})

    assert get_admin_form_errors(response) == expected_errors


@pytest.mark.parametrize("language", ["de", "en"])
@pytest.mark.parametrize(
    ("text", "expected_rent"),
    [("1.200", 1200), ("1.250,50 €", 1250.5), ("1,250.50", 1250.5), ("780,-", 780)],
)
def test_admin_reads_a_rent_as_typed(admin_client, language, text, expected_rent):
    admin_client.post(
        ADD_URL, {**FORM_DATA, "rent_base": text}, headers={"Accept-Language": language}
    )

    assert HousingListing.objects.get().rent_base == expected_rent


def test_listing_added_in_the_admin_is_listed_with_its_photo(admin_client, api_client):
    admin_client.post(ADD_URL, {**FORM_DATA, "photo_uploads": build_image_file()})

    [listing] = api_client.get("/housing").json()["results"]
    assert (listing["rentTotal"], listing["photos"][0]["width"]) == (900, 80)


def test_reactivating_an_expired_listing_in_the_admin_renews_it(admin_client, api_client):
    listing = HousingListingFactory(
        status="expired", published_at=timezone.now() - timedelta(days=90)
    )

    admin_client.post(f"/admin/housing/housinglisting/{listing.id}/change/", FORM_DATA)

    assert api_client.get("/housing").json()["totalCount"] == 1
