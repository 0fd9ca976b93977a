from datetime import UTC, datetime, timedelta

import pytest

from tests.factories.core import CityFactory
from tests.factories.events import EventFactory

NOW = datetime(2027, 5, 8, 10, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(NOW)


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("", ["Today", "Draft", "Passau"]),
        ("scope=drafts", ["Draft"]),
        ("scope=highlights", ["Passau"]),
        ("scope=past", ["Archived", "Yesterday"]),
        ("scope=all&day=2027-05-07", ["Yesterday"]),
        ("city__id__exact=passau&day=", ["Passau"]),
        ("q=innhalle", ["Passau"]),
    ],
)
def test_list_shows_the_matching_events(editor_client, query, expected_titles):
    EventFactory(title="Yesterday", starts_at=NOW - timedelta(days=1))
    EventFactory(title="Today", starts_at=NOW)
    EventFactory(title="Archived", starts_at=NOW, status="archived")
    EventFactory(title="Draft", starts_at=NOW + timedelta(days=1), status="draft")
    EventFactory(
        title="Passau",
        starts_at=NOW + timedelta(days=2),
        is_highlight=True,
        venue__name="Innhalle",
        venue__city=CityFactory(id="passau"),
    )

    response = editor_client.get(f"/admin/events/event/?{query}")

    assert [event.title for event in response.context["cl"].result_list] == expected_titles


def test_title_is_escaped(editor_client):
    EventFactory(title="<b>Jazz</b>")

    assert "&lt;b&gt;Jazz&lt;/b&gt;" in editor_client.get("/admin/events/event/").text


def test_venue_autocomplete_finds_a_venue_by_its_address(editor_client):
    EventFactory()
    query = {"app_label": "events", "model_name": "event", "field_name": "venue", "term": "ufer"}

    [result] = editor_client.get("/admin/autocomplete/", query).json()["results"]

    assert result["text"] == "Isarhalle, Uferweg 3, 80469 München"
