import pytest

from ringsum.core.models import LegalPage
from tests.responses import get_result_values


def test_cities_start_with_munich(api_client):
    cities = api_client.get("/cities").json()["results"]

    assert len(cities) == 10
    assert cities[0] == {
        "id": "muenchen",
        "name": "München",
        "lat": 48.1374,
        "lon": 11.5755,
        "defaultZoom": 11.5,
    }


def test_city_added_in_the_admin_shows_on_the_next_request(api_client, admin_client):
    api_client.get("/cities")
    city = {
        "id": "hof",
        "name": "Hof",
        "coordinates": "50.3, 11.9",
        "default_zoom": 12,
        "position": 99,
    }

    admin_client.post("/admin/core/city/add/", city)

    assert get_result_values(api_client.get("/cities"), "id")[-1] == "hof"


@pytest.mark.parametrize(
    ("language", "expected_title"), [("de", "Nutzungsregeln"), ("en", "Terms of use")]
)
def test_legal_page_is_in_the_requested_language(api_client, language, expected_title):
    assert api_client.get(f"/legal/terms?language={language}").json()["title"] == expected_title


def test_legal_page_without_translation_is_in_the_other_language(api_client):
    LegalPage.objects.create(slug="imprint", language="de", title="Impressum", body="Ringsum e. V.")

    assert api_client.get("/legal/imprint?language=en").json()["title"] == "Impressum"


def test_unwritten_imprint_is_not_found(api_client):
    assert api_client.get("/legal/imprint").status_code == 404


def test_health_is_ok_with_a_database(api_client):
    assert api_client.get("/health").json() == {"status": "ok"}
