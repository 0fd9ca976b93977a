import uuid
from datetime import UTC, date, datetime

import pytest
from django.db import connection

from ringsum.core.days import BERLIN
from ringsum.events.selectors import select_day_events
from tests.factories.events import EventFactory
from tests.factories.media import ImageFactory
from tests.responses import get_result_values

EVENING = datetime(2027, 5, 8, 20, tzinfo=BERLIN)


def fetch_titles(api_client, day):
    return get_result_values(api_client.get("/events", {"date": day}), "title")


def test_day_lists_published_events_by_start_time(api_client):
    EventFactory(title="Evening", starts_at=EVENING)
    EventFactory(title="Morning", starts_at=EVENING.replace(hour=9))
    for status in ("draft", "cancelled", "archived"):
        EventFactory(title=status, status=status, starts_at=EVENING)

    assert fetch_titles(api_client, "2027-05-08") == ["Morning", "Evening"]


def test_day_of_the_clock_change_has_23_hours(api_client):
    EventFactory(title="First", starts_at=datetime(2027, 3, 27, 23, tzinfo=UTC))
    EventFactory(title="Last", starts_at=datetime(2027, 3, 28, 21, 59, tzinfo=UTC))
    EventFactory(title="Next day", starts_at=datetime(2027, 3, 28, 22, tzinfo=UTC))

    assert fetch_titles(api_client, "2027-03-28") == ["First", "Last"]


def test_all_day_event_on_the_clock_change_is_on_that_day_only(api_client):
    EventFactory(title="Dult", is_all_day=True, starts_at=datetime(2027, 3, 28, tzinfo=BERLIN))

    days = [fetch_titles(api_client, f"2027-03-{day}") for day in (27, 28, 29)]

    assert days == [[], ["Dult"], []]


def test_open_ended_event_stays_listed_past_midnight_for_two_hours(api_client):
    EventFactory(title="At ten", starts_at=EVENING.replace(hour=22))
    EventFactory(title="At eleven", starts_at=EVENING.replace(hour=23))

    assert fetch_titles(api_client, "2027-05-09") == ["At eleven"]


def test_exhibition_is_listed_on_a_day_in_the_middle_of_its_run(api_client):
    EventFactory(title="Licht", starts_at=EVENING, ends_at=EVENING.replace(month=9))

    assert fetch_titles(api_client, "2027-07-01") == ["Licht"]


def test_day_list_and_detail_round_coordinates_to_five_decimal_places(api_client):
    event = EventFactory(starts_at=EVENING, venue__lat=48.1371543, venue__lon=11.5761249)

    summary = api_client.get("/events", {"date": "2027-05-08"}).json()["results"][0]
    detail = api_client.get(f"/events/{event.id}").json()

    assert (summary["lat"], summary["lon"]) == (48.13715, 11.57612)
    assert (detail["lat"], detail["lon"]) == (48.13715, 11.57612)


def test_detail_flattens_the_venue_and_has_null_for_missing_values(api_client, time_machine):
    time_machine.move_to(datetime(2027, 5, 1, 9, 30, 15, 500, tzinfo=BERLIN), tick=False)
    event = EventFactory(starts_at=EVENING, price_min="12.50", ticket_url="https://example.org/t")

    detail = api_client.get(f"/events/{event.id}").json()

    assert detail == {
        "id": str(event.id),
        "title": "Jazz am Fluss",
        "category": "concert",
        "status": "published",
        "cityId": "muenchen",
        "startsAt": "2027-05-08T20:00:00+02:00",
        "endsAt": None,
        "isAllDay": False,
        "isLongRunning": False,
        "seriesId": None,
        "venueName": "Isarhalle",
        "address": "Uferweg 3, 80469 München",
        "lat": 48.1291,
        "lon": 11.5802,
        "priceMin": 12.5,
        "isFree": False,
        "currency": "EUR",
        "isHighlight": False,
        "updatedAt": "2027-05-01T09:30:15+02:00",
        "imageUrl": None,
        "thumbnailUrl": None,
        "description": None,
        "organiserUrl": None,
        "ticketUrl": "https://example.org/t",
    }


@pytest.mark.parametrize("has_optional_fields", [True, False])
def test_day_list_row_equals_the_detail_without_description_and_links(
    api_client, has_optional_fields
):
    optional_fields = {
        "ends_at": EVENING.replace(hour=23),
        "price_min": "12.90",
        "series_id": uuid.uuid4(),
        "image": ImageFactory(),
    }
    event = EventFactory(starts_at=EVENING, **(optional_fields if has_optional_fields else {}))

    [row] = api_client.get("/events?date=2027-05-08").json()["results"]

    detail = api_client.get(f"/events/{event.id}").json()
    assert {**row, "description": None, "organiserUrl": None, "ticketUrl": None} == detail


@pytest.mark.parametrize(
    ("status", "expected_status_code"), [("cancelled", 200), ("archived", 200), ("draft", 404)]
)
def test_detail_answers_for_all_but_drafts(api_client, status, expected_status_code):
    event = EventFactory(status=status)

    assert api_client.get(f"/events/{event.id}").status_code == expected_status_code


def test_uncached_day_list_takes_two_queries(api_client, django_assert_num_queries):
    EventFactory.create_batch(5, starts_at=EVENING, image=ImageFactory())

    with django_assert_num_queries(2):
        api_client.get("/events?date=2027-05-08")


def test_day_query_can_use_the_range_index(db):
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL enable_seqscan = off")

    query_plan = select_day_events(date(2027, 5, 8)).order_by().values("id").explain()

    assert "event_listed_period" in query_plan
