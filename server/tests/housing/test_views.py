from datetime import UTC, date, datetime

import pytest

from ringsum.housing.services import set_listing_photos
from tests.factories.housing import HousingListingFactory
from tests.factories.media import ImageFactory
from tests.responses import fetch_all_results, get_result_values


@pytest.mark.parametrize(
    ("query", "excluded_fields"),
    [
        ("type=flat", {"type": "shared_room"}),
        ("cityId=muenchen", {"city__id": "passau"}),
        ("maxRentTotal=900", {"rent_extras": "150.01"}),
        ("minSizeSqm=45", {"size_sqm": "44.9"}),
        ("availableBy=2027-03-01", {"available_from": date(2027, 3, 2)}),
        (
            "publishedAfter=2020-01-01T00:00:00Z",
            {
                "published_at": datetime(2020, 1, 1, tzinfo=UTC),
                "expires_at": datetime(2099, 1, 1, tzinfo=UTC),
            },
        ),
        ("", {"status": "let"}),
        ("", {"status": "draft"}),
    ],
)
def test_list_keeps_only_active_matching_listings(api_client, query, excluded_fields):
    matching = HousingListingFactory()
    HousingListingFactory(**excluded_fields)

    response = api_client.get(f"/housing?{query}")

    assert get_result_values(response, "id") == [str(matching.id)]
    assert response.json()["totalCount"] == 1


@pytest.mark.parametrize(
    ("sort", "expected_districts"),
    [
        ("newest", ["Lehel", "Au", "Laim"]),
        ("rent", ["Au", "Laim", "Lehel"]),
        ("pricePerSqm", ["Laim", "Lehel", "Au"]),
    ],
)
def test_list_is_sorted(api_client, sort, expected_districts):
    HousingListingFactory(district="Laim", rent_base=850, size_sqm=100)
    HousingListingFactory(district="Au", rent_base=450, size_sqm=15)
    HousingListingFactory(district="Lehel", rent_base=1850, size_sqm=80)

    response = api_client.get("/housing", {"sort": sort})

    assert get_result_values(response, "district") == expected_districts


def test_pages_keep_the_filter_the_order_and_the_total_count(api_client):
    for size_sqm in range(10, 60):
        HousingListingFactory(size_sqm=size_sqm)
    url = "/housing?sort=pricePerSqm&minSizeSqm=15"

    sizes = [listing["sizeSqm"] for listing in fetch_all_results(api_client, url)]

    assert sizes == list(range(59, 14, -1))
    assert api_client.get(api_client.get(url).json()["nextPageUrl"]).json()["totalCount"] == 45


def test_list_takes_three_queries(api_client, django_assert_num_queries):
    listings = HousingListingFactory.create_batch(5)
    set_listing_photos({listing.id: [ImageFactory().id] for listing in listings})

    with django_assert_num_queries(3):
        api_client.get("/housing")


def test_detail_has_the_total_rent_as_a_number(api_client):
    listing = HousingListingFactory(rent_base="750.10", rent_extras="150.20")

    detail = api_client.get(f"/housing/{listing.id}").json()

    assert (detail["rentTotal"], detail["pricePerSqm"]) == (900.3, 16.67)
    assert detail["energyCertificate"] is None


def test_detail_has_the_photos_in_order(api_client):
    listing = HousingListingFactory()
    image_ids = [image.id for image in ImageFactory.create_batch(3)]
    set_listing_photos({listing.id: image_ids})

    photos = api_client.get(f"/housing/{listing.id}").json()["photos"]

    assert [photo["id"] for photo in photos] == [str(image_id) for image_id in image_ids]


def test_detail_has_the_energy_certificate(api_client):
    listing = HousingListingFactory(
        energy_certificate_type="demand", final_energy="72.5", energy_class="B"
    )

    assert api_client.get(f"/housing/{listing.id}").json()["energyCertificate"] == {
        "type": "demand",
        "issuedOn": None,
        "finalEnergy": 72.5,
        "primaryEnergy": None,
        "heatingSource": None,
        "constructionYear": None,
        "energyClass": "B",
    }


@pytest.mark.parametrize(("status", "expected_status_code"), [("let", 200), ("draft", 404)])
def test_detail_answers_for_all_but_drafts(api_client, status, expected_status_code):
    listing = HousingListingFactory(status=status)

    assert api_client.get(f"/housing/{listing.id}").status_code == expected_status_code
