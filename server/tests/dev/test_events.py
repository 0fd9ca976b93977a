from datetime import UTC, date, timedelta

import pytest

from dev.demo.events import seed_events
from ringsum.core.content import update_entries
from ringsum.core.days import BERLIN, get_day_start
from ringsum.events.models import Event
from ringsum.events.selectors import select_day_events, select_listed_events

# The two weeks from this Friday include the change to summer time.
FRIDAY = date(2027, 3, 19)


class FakeImageRegistry:
    def register_image(self, name):
        return None


@pytest.fixture(autouse=True)
def _seed_on_friday(db, time_machine):
    time_machine.move_to("2027-03-19T09:00:00+00:00")
    seed_events(FakeImageRegistry())


def test_every_hour_of_two_weeks_has_a_timed_event():
    start = get_day_start(FRIDAY).astimezone(UTC)
    hours = [start + timedelta(hours=offset) for offset in range(14 * 24)]

    empty_hours = [
        hour
        for hour in hours
        if not select_listed_events(hour, hour + timedelta(hours=1)).filter(is_all_day=False)
    ]

    assert empty_hours == []


def test_every_day_covers_all_cities_and_categories():
    days = [select_day_events(FRIDAY + timedelta(days=offset)) for offset in range(14)]

    assert {len({event.city_id for event in events}) for events in days} == {10}
    assert {len({event.category for event in events}) for events in days} == {7}


def test_every_day_has_a_free_family_event_in_munich():
    days = [select_day_events(FRIDAY + timedelta(days=offset)) for offset in range(14)]

    assert all(events.filter(city="muenchen", category="family", is_free=True) for events in days)


def test_weekend_repeats_no_title_apart_from_exhibitions():
    weekend = Event.objects.filter(starts_at__date__range=(FRIDAY, date(2027, 3, 21)))

    titles = [event.title for event in weekend.filter(is_daily_series=False)]

    assert len(set(titles)) == len(titles)


def test_series_keeps_clock_time_across_clock_change():
    occurrences = Event.objects.filter(title="Jazznacht am Fluss")

    assert {event.starts_at.astimezone(BERLIN).hour for event in occurrences} == {20}


def test_rerun_on_next_day_keeps_ids_and_times_of_series(time_machine):
    sunday_series = select_day_events(date(2027, 3, 21)).exclude(series_id=None)
    rows_before = list(sunday_series.values_list("id", "starts_at"))

    time_machine.move_to("2027-03-20T09:00:00+00:00")
    seed_events(FakeImageRegistry())

    assert list(sunday_series.values_list("id", "starts_at")) == rows_before


def test_rerun_keeps_a_draft_that_an_editor_has_published():
    [event_id] = update_entries(
        Event.objects.filter(status="draft"), status="published"
    ).updated_ids

    seed_events(FakeImageRegistry())

    assert Event.objects.get(id=event_id).status == "published"
