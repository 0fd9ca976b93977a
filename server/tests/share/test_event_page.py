from datetime import datetime
from decimal import Decimal

import pytest

from tests.factories.events import EventFactory
from tests.factories.media import ImageFactory
from tests.share.documents import get_facts, get_links, get_open_graph_value, get_structured_data

MARKUP_TITLE = '</script><script>alert("x")</script> & <b>"Co"</b>'


@pytest.fixture
def fetch_event_page(fetch_document):
    def create_and_fetch_event(
        *, start="2027-05-14T20:00+02:00", end=None, language="en", **fields
    ):
        event = EventFactory(
            starts_at=datetime.fromisoformat(start),
            ends_at=end and datetime.fromisoformat(end),
            **fields,
        )
        return fetch_document(f"/share/events/{event.id}", language=language)

    return create_and_fetch_event


def test_event_page_shows_time_venue_and_price_in_german(fetch_event_page):
    document = fetch_event_page(
        end="2027-05-14T23:00+02:00", price_min=Decimal("9.50"), language="de"
    )

    assert get_facts(document) == {
        "Wann": ["Fr., 14. Mai 2027", "20:00 – 23:00 Uhr"],
        "Wo": ["Isarhalle", "Uferweg 3, 80469 München"],
        "Eintritt": ["ab 9,50\xa0€"],
    }


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"is_free": True}, "Free"), ({"price_min": 12}, "from €12"), ({}, "Price unknown")],
)
def test_event_page_follows_price_rules(fetch_event_page, fields, expected):
    assert get_facts(fetch_event_page(**fields))["Admission"] == [expected]


def test_open_ended_event_shows_no_end(fetch_event_page):
    assert get_facts(fetch_event_page())["When"] == ["Fri, 14 May 2027", "from 20:00"]


def test_night_of_clock_change_shows_berlin_clock_times(fetch_event_page):
    document = fetch_event_page(start="2027-03-27T22:00Z", end="2027-03-28T03:00Z")

    assert get_facts(document)["When"] == ["Sat, 27 March 2027", "23:00 – 05:00"]


def test_structured_data_has_both_offsets_across_clock_change(fetch_event_page):
    data = get_structured_data(fetch_event_page(start="2027-03-27T22:00Z", end="2027-03-28T03:00Z"))

    assert data["startDate"] == "2027-03-27T23:00:00+01:00"
    assert data["endDate"] == "2027-03-28T05:00:00+02:00"


def test_all_day_event_shows_inclusive_last_day(fetch_event_page):
    document = fetch_event_page(
        start="2027-09-17T00:00+02:00", end="2027-09-21T00:00+02:00", is_all_day=True
    )

    assert get_facts(document)["When"] == [
        "Fri, 17 September 2027 – Mon, 20 September 2027",
        "All day",
    ]
    assert get_structured_data(document)["endDate"] == "2027-09-20"


def test_markup_in_title_stays_text(fetch_event_page):
    document = fetch_event_page(title=MARKUP_TITLE, description=MARKUP_TITLE)

    assert document.h1.text == MARKUP_TITLE
    assert get_open_graph_value(document, "title") == MARKUP_TITLE
    assert get_structured_data(document)["name"] == MARKUP_TITLE
    assert [tag.get("type") for tag in document.select("script, b")] == ["application/ld+json"]


def test_link_preview_has_absolute_image_url(fetch_event_page):
    image = ImageFactory()

    image_url = get_open_graph_value(fetch_event_page(image=image), "image")

    assert image_url == f"https://ringsum.example/uploads/images/{image.id.hex[16:]}.jpg"


def test_link_preview_falls_back_to_brand_image(fetch_event_page):
    image_url = get_open_graph_value(fetch_event_page(), "image")

    assert image_url == "https://ringsum.example/static/share/preview.png"


def test_event_page_links_to_app_calendar_and_https_urls_only(fetch_document):
    event = EventFactory(ticket_url="https://example.org/t", organiser_url="http://example.org")

    assert get_links(fetch_document(f"/share/events/{event.id}")) == {
        "Open in Ringsum": f"ringsum://event/{event.id}",
        "Tickets": "https://example.org/t",
        "Add to calendar": f"/share/events/{event.id}.ics",
    }


def test_cancelled_event_says_so_and_offers_no_tickets(fetch_event_page):
    document = fetch_event_page(status="cancelled", ticket_url="https://example.org/t")

    assert document.select_one(".notice").text == "This event has been cancelled."
    assert get_structured_data(document)["eventStatus"] == "https://schema.org/EventCancelled"
    assert list(get_links(document)) == ["Open in Ringsum"]


def test_past_event_says_it_is_over(fetch_event_page):
    document = fetch_event_page(start="2027-02-01T20:00+01:00")

    assert document.select_one(".notice").text == "This event is over."


def test_event_without_image_gets_cover_of_its_category(fetch_event_page):
    assert fetch_event_page(category="family").select_one(".cover")["data-category"] == "family"
