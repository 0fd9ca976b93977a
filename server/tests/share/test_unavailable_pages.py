import pytest

from tests.factories.events import EventFactory
from tests.factories.housing import HousingListingFactory
from tests.factories.news import NewsArticleFactory


@pytest.mark.parametrize(
    "path", ["/share/events/00000000-0000-0000-0000-000000000000", "/share/news/3f2a"]
)
def test_unknown_or_truncated_link_gets_not_found_page(fetch_document, path):
    assert fetch_document(path, expected_status=404).h1.text == "We can’t find this page"


def test_browser_gets_not_found_page_for_any_unknown_path(client, db):
    response = client.get("/", headers={"Accept": "text/html", "Accept-Language": "de"})

    assert response.status_code == 404
    assert "In Ringsum öffnen" in response.text


@pytest.mark.parametrize(
    ("factory", "path"),
    [
        (EventFactory, "/share/events/{}"),
        (EventFactory, "/share/events/{}.ics"),
        (NewsArticleFactory, "/share/news/{}"),
        (HousingListingFactory, "/share/housing/{}"),
    ],
)
def test_draft_gets_not_found_page(fetch_document, factory, path):
    document = fetch_document(path.format(factory(status="draft").id), expected_status=404)

    assert document.h1.text == "We can’t find this page"


@pytest.mark.parametrize(
    ("factory", "status", "path", "expected"),
    [
        (EventFactory, "archived", "/share/events/{}", "This event is no longer available"),
        (EventFactory, "archived", "/share/events/{}.ics", "This event is no longer available"),
        (NewsArticleFactory, "archived", "/share/news/{}", "This article is no longer available"),
        (HousingListingFactory, "let", "/share/housing/{}", "This listing is no longer available"),
    ],
)
def test_withdrawn_entry_gets_gone_page(fetch_document, factory, status, path, expected):
    document = fetch_document(path.format(factory(status=status).id), expected_status=410)

    assert document.h1.text == expected


def test_overdue_listing_gets_gone_page(fetch_document, time_machine):
    listing = HousingListingFactory()
    time_machine.move_to("2027-05-01T12:00:00+00:00")

    document = fetch_document(f"/share/housing/{listing.id}", expected_status=410)

    assert document.h1.text == "This listing is no longer available"
