import pytest
from bs4 import BeautifulSoup

from ringsum.core.days import BERLIN
from ringsum.events.models import Event, Venue
from tests.admin_forms import get_admin_url, open_form
from tests.factories.events import EventFactory, VenueFactory
from tests.factories.media import ImageFactory, build_image_file
from tests.responses import get_admin_form_errors, get_result_values

ADD_URL = "/admin/events/event/add/"


def build_form_data(**fields):
    return {
        "title": "Hofkonzert",
        "category": "concert",
        "status": "published",
        "venue": VenueFactory().id,
        "starts_at_0": "2027-05-08",
        "starts_at_1": "20:00",
        **fields,
    }


def test_added_event_appears_in_the_day_list_with_its_image(admin_client, api_client):
    api_client.get("/events?date=2027-05-08")

    admin_client.post(ADD_URL, build_form_data(image_upload=build_image_file()))

    [event] = api_client.get("/events?date=2027-05-08").json()["results"]
    assert (event["title"], event["startsAt"]) == ("Hofkonzert", "2027-05-08T20:00:00+02:00")
    assert api_client.get(event["thumbnailUrl"])["Content-Type"] == "image/jpeg"


def test_form_explains_each_violated_constraint(admin_client):
    form_data = build_form_data(
        venue="", is_free="on", price_min="5", ends_at_0="2027-05-08", ends_at_1="19:00"
    )

    assert get_admin_form_errors(admin_client.post(ADD_URL, form_data)) == {
        "__all__": [
            "The end must be after the start.",
            "A free event cannot have a price.",
            "Only a draft can be saved without a venue.",
        ]
    }


def test_form_names_a_missing_start_of_an_all_day_event(admin_client):
    form_data = build_form_data(is_all_day="on", starts_at_0="", starts_at_1="")

    errors = get_admin_form_errors(admin_client.post(ADD_URL, form_data))

    assert errors == {"starts_at": ["This field is required."]}


def test_form_rejects_a_file_that_is_not_an_image(admin_client):
    form_data = build_form_data(image_upload=build_image_file(image_format="PDF"))

    errors = get_admin_form_errors(admin_client.post(ADD_URL, form_data))

    assert errors == {"image_upload": ["The file is not a readable image (JPEG, PNG, WEBP, GIF)."]}


def test_link_without_a_scheme_becomes_https(admin_client):
    admin_client.post(ADD_URL, build_form_data(ticket_url="example.org/tickets"))

    assert Event.objects.get().ticket_url == "https://example.org/tickets"


def test_form_rejects_a_link_that_the_app_would_hide(admin_client):
    response = admin_client.post(ADD_URL, build_form_data(ticket_url="http://example.org"))

    assert get_admin_form_errors(response) == {
        "ticket_url": ["The app opens only links that start with https://."]
    }


def test_edit_without_an_upload_keeps_the_image(admin_client):
    event = EventFactory(image=ImageFactory())

    admin_client.post(get_admin_url(event), build_form_data())

    assert Event.objects.values_list("title", "image_id").get() == ("Hofkonzert", event.image_id)


def test_image_can_be_removed(admin_client):
    event = EventFactory(image=ImageFactory())

    admin_client.post(get_admin_url(event), build_form_data(remove_image="on"))

    assert Event.objects.get().image is None


def test_published_event_cannot_return_to_draft(admin_client):
    response = admin_client.post(get_admin_url(EventFactory()), build_form_data(status="draft"))

    assert list(get_admin_form_errors(response)) == ["status"]


def test_only_a_draft_can_be_deleted(admin_client):
    published = EventFactory()

    for event in (published, EventFactory(status="draft")):
        admin_client.post(f"/admin/events/event/{event.id}/delete/", {"post": "yes"})

    assert list(Event.objects.all()) == [published]


def test_venue_edit_updates_its_events(admin_client, api_client):
    admin_client.post(ADD_URL, build_form_data())
    api_client.get("/events?date=2027-05-08")
    venue = {"name": "Innhalle", "address": "Kai 1", "city": "passau", "coordinates": "48.5, 13.4"}

    admin_client.post(f"/admin/events/venue/{Venue.objects.get().id}/change/", venue)

    response = api_client.get("/events?date=2027-05-08")
    assert get_result_values(response, "venueName") == ["Innhalle"]
    assert get_result_values(response, "cityId") == ["passau"]


def test_all_day_event_ends_on_the_day_that_was_typed(admin_client):
    form_data = build_form_data(is_all_day="on", starts_at_1="", ends_at_0="2027-05-10")

    admin_client.post(ADD_URL, form_data)

    event = Event.objects.get()
    assert event.ends_at.astimezone(BERLIN).isoformat() == "2027-05-11T00:00:00+02:00"
    assert open_form(admin_client, event)["ends_at_0"] == ["2027-05-10"]


@pytest.mark.parametrize(
    ("fields", "expected_end"),
    [
        ({"ends_at_1": "22.30"}, "2027-05-08T22:30:00+02:00"),
        ({"ends_at_1": "02:00"}, "2027-05-09T02:00:00+02:00"),
        ({"ends_at_0": "31.10.2027", "ends_at_1": "2"}, "2027-10-31T02:00:00+02:00"),
    ],
)
def test_german_form_reads_the_end_as_typed(admin_client, fields, expected_end):
    admin_client.post(ADD_URL, build_form_data(**fields), headers={"Accept-Language": "de"})

    assert Event.objects.get().ends_at.astimezone(BERLIN).isoformat() == expected_end


@pytest.mark.parametrize("price", ["12,50", "12.50"])
def test_german_form_reads_both_decimal_separators(admin_client, price):
    admin_client.post(ADD_URL, build_form_data(price_min=price), headers={"Accept-Language": "de"})

    assert Event.objects.get().price_min == 12.5


def test_form_rejects_an_implausible_year(admin_client):
    response = admin_client.post(ADD_URL, build_form_data(starts_at_0="0027-05-08"))

    assert get_admin_form_errors(response) == {"starts_at": ["Check the year."]}


def test_end_in_the_evening_before_the_start_is_not_moved_to_the_next_day(admin_client):
    response = admin_client.post(ADD_URL, build_form_data(ends_at_1="19:00"))

    assert get_admin_form_errors(response) == {"__all__": ["The end must be after the start."]}


def test_error_summary_links_to_each_invalid_input(admin_client):
    response = admin_client.post(ADD_URL, build_form_data(starts_at_1="", price_min="viel"))

    page = BeautifulSoup(response.content, "html.parser")
    links = {
        link.text: page.select_one(link["href"])["name"] for link in page.select(".errornote a")
    }
    assert links == {"Start": "starts_at_0", "Lowest price in €": "price_min"}
