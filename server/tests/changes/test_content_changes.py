from datetime import UTC, datetime

import pytest

from ringsum.core.content import update_entries
from ringsum.core.days import BERLIN
from ringsum.events.models import Event
from ringsum.events.services import save_venues
from ringsum.housing.models import HousingListing
from ringsum.news.models import NewsArticle
from tests.factories.events import EventFactory
from tests.factories.housing import HousingListingFactory
from tests.factories.media import ImageFactory
from tests.factories.news import NewsArticleFactory
from tests.responses import get_result_values

URL = "/content-changes?sinceDate=2027-05-08"


@pytest.fixture(autouse=True)
def _move_to_berlin_midnight(time_machine):
    time_machine.move_to(datetime(2027, 5, 7, 22, tzinfo=UTC))


def test_status_changes_of_all_types_are_listed(api_client):
    event, article, listing = EventFactory(), NewsArticleFactory(), HousingListingFactory()

    update_entries(Event.objects.all(), status="cancelled")
    update_entries(NewsArticle.objects.all(), status="archived")
    update_entries(HousingListing.objects.all(), status="let")

    changes = api_client.get(URL).json()["results"]
    assert [(change["itemType"], change["itemId"], change["status"]) for change in changes] == [
        ("event", str(event.id), "cancelled"),
        ("news", str(article.id), "archived"),
        ("housing", str(listing.id), "let"),
    ]


def test_reinstated_event_is_listed_once_as_published(api_client):
    EventFactory()

    update_entries(Event.objects.all(), status="cancelled")
    update_entries(Event.objects.all(), status="published")

    assert get_result_values(api_client.get(URL), "status") == ["published"]


def test_moved_event_has_its_new_time(api_client):
    EventFactory()

    update_entries(Event.objects.all(), starts_at=datetime(2027, 5, 9, 21, tzinfo=BERLIN))

    [event] = get_result_values(api_client.get(URL), "event")
    assert event["startsAt"] == "2027-05-09T21:00:00+02:00"


def test_new_venue_address_lists_only_its_upcoming_public_events(api_client):
    venue = EventFactory().venue
    EventFactory(venue=venue, status="draft")
    EventFactory(venue=venue, starts_at=datetime(2027, 1, 1, tzinfo=BERLIN))
    venue.address = "Uferweg 9"

    save_venues([venue])

    [event] = get_result_values(api_client.get(URL), "event")
    assert event["address"] == "Uferweg 9"


def test_publishing_and_renaming_are_not_listed(api_client):
    EventFactory(status="draft")

    update_entries(Event.objects.all(), status="published")
    update_entries(Event.objects.all(), title="Blues am Fluss")

    assert api_client.get(URL).json() == {"results": [], "nextPageUrl": None}


def test_changes_before_the_since_date_are_not_listed(api_client):
    EventFactory()
    update_entries(Event.objects.all(), status="cancelled")

    assert api_client.get("/content-changes?sinceDate=2027-05-09").json()["results"] == []


def test_list_takes_one_query(api_client, django_assert_num_queries):
    EventFactory.create_batch(5, image=ImageFactory())
    update_entries(Event.objects.all(), status="cancelled")

    with django_assert_num_queries(1):
        api_client.get(URL)
