import pytest
from bs4 import BeautifulSoup


@pytest.fixture(autouse=True)
def _configure_site(settings, time_machine):
    settings.PUBLIC_URL = "https://ringsum.example"
    time_machine.move_to("2027-03-01T12:00:00+00:00")


@pytest.fixture
def fetch_document(client, db):
    def fetch_and_parse(path, *, language="en", expected_status=200):
        response = client.get(path, headers={"Accept-Language": language})
        assert response.status_code == expected_status
        return BeautifulSoup(response.content, "html.parser")

    return fetch_and_parse
