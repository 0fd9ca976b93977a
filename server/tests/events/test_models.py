from datetime import UTC, datetime

import pytest
from django.db import IntegrityError

from ringsum.core.days import BERLIN
from tests.factories.events import EventFactory, VenueFactory

pytestmark = pytest.mark.django_db

EVENING = datetime(2027, 5, 8, 20, tzinfo=BERLIN)


@pytest.mark.parametrize(
    ("fields", "constraint_name"),
    [
        ({"starts_at": EVENING, "ends_at": EVENING}, "event_ends_after_start"),
        ({"price_min": -1}, "event_price_not_negative"),
        ({"is_free": True, "price_min": 5}, "event_free_excludes_price"),
        ({"venue": None, "city_id": "muenchen"}, "event_public_has_venue"),
        ({"category": "opera"}, "event_category_is_known"),
    ],
)
def test_database_rejects_an_invalid_event(fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        EventFactory(**fields)


def test_database_rejects_coordinates_out_of_range():
    with pytest.raises(IntegrityError, match="venue_coordinates_in_range"):
        VenueFactory(lat=91)


def test_draft_may_lack_a_venue():
    assert EventFactory(status="draft", venue=None).city_id is None


def test_city_is_that_of_the_venue():
    assert EventFactory(venue__city__id="passau", city_id="muenchen").city_id == "passau"


def test_open_ended_event_is_listed_for_two_elapsed_hours_across_a_clock_change():
    event = EventFactory(starts_at=datetime(2027, 3, 28, 1, 30, tzinfo=BERLIN))

    assert event.listed_until == datetime(2027, 3, 28, 2, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    ("ends_at", "expected_end_day"),
    [
        (None, 9),
        (EVENING, 9),
        (datetime(2027, 5, 10, 23, 59, tzinfo=BERLIN), 11),
        (datetime(2027, 5, 11, tzinfo=BERLIN), 11),
    ],
)
def test_all_day_event_runs_from_midnight_to_midnight(ends_at, expected_end_day):
    event = EventFactory(is_all_day=True, starts_at=EVENING, ends_at=ends_at)

    assert event.starts_at == datetime(2027, 5, 8, tzinfo=BERLIN)
    assert event.ends_at == datetime(2027, 5, expected_end_day, tzinfo=BERLIN)


@pytest.mark.parametrize(("end_minute", "expected"), [(0, False), (1, True)])
def test_event_is_long_running_beyond_three_calendar_days(end_minute, expected):
    # These three days last 73 hours.
    event = EventFactory(
        starts_at=datetime(2027, 10, 29, tzinfo=BERLIN),
        ends_at=datetime(2027, 11, 1, 0, end_minute, tzinfo=BERLIN),
    )

    assert event.is_long_running is expected
