from datetime import datetime

import icalendar
import pytest

from tests.factories.events import EventFactory

pytestmark = pytest.mark.django_db


def fetch_time_lines(client, start, end=None, **fields):
    event = EventFactory(
        starts_at=datetime.fromisoformat(start),
        ends_at=end and datetime.fromisoformat(end),
        **fields,
    )
    lines = client.get(f"/share/events/{event.id}.ics").text.splitlines()
    return [line for line in lines if line.startswith(("DTSTART", "DTEND"))]


def test_event_across_clock_change_keeps_both_instants(client):
    lines = fetch_time_lines(client, "2027-03-27T23:00+01:00", "2027-03-28T05:00+02:00")

    assert lines == ["DTSTART:20270327T220000Z", "DTEND:20270328T030000Z"]


def test_all_day_event_on_clock_change_is_one_date(client):
    lines = fetch_time_lines(client, "2027-03-28T00:00+01:00", is_all_day=True)

    assert lines == ["DTSTART;VALUE=DATE:20270328", "DTEND;VALUE=DATE:20270329"]


def test_open_ended_event_has_no_end(client):
    assert fetch_time_lines(client, "2027-05-14T18:00+02:00") == ["DTSTART:20270514T160000Z"]


def test_calendar_syntax_in_title_stays_text(client):
    event = EventFactory(title='Brass; "laut", live\nSTATUS:CANCELLED')

    response = client.get(f"/share/events/{event.id}.ics")

    (component,) = icalendar.Calendar.from_ical(response.content).events
    assert component["summary"] == 'Brass; "laut", live\nSTATUS:CANCELLED'
    assert component["status"] == "CONFIRMED"


def test_cancelled_event_is_marked_cancelled(client):
    event = EventFactory(status="cancelled")

    assert "STATUS:CANCELLED" in client.get(f"/share/events/{event.id}.ics").text.splitlines()


def test_calendar_file_is_named_after_title(client):
    event = EventFactory(title='Jazz "am" Fluss')

    response = client.get(f"/share/events/{event.id}.ics")

    assert response["Content-Type"] == "text/calendar; charset=utf-8"
    assert response["Content-Disposition"] == 'attachment; filename="jazz-am-fluss.ics"'
