from dataclasses import asdict
from datetime import UTC, datetime, timedelta

import pytest

from ringsum.core.models import LegalPage
from ringsum.imports.models import Source
from ringsum.imports.problems import Problem
from ringsum.moderation.models import ReportCase
from tests.factories.events import EventFactory
from tests.factories.housing import HousingListingFactory

NOW = datetime(2027, 5, 8, 10, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(NOW)


def test_coverage_counts_published_events_per_berlin_day(editor_client):
    EventFactory.create_batch(2, starts_at=NOW)
    EventFactory(starts_at=datetime(2027, 5, 9, 22, 30, tzinfo=UTC))
    EventFactory(starts_at=NOW, status="cancelled")
    EventFactory(starts_at=NOW, ends_at=NOW + timedelta(days=30))

    context = editor_client.get("/admin/").context

    assert list(context["coverage"][0].event_counts.values()) == [2, 0, 1, 0, 0, 0, 0]
    assert context["gap_count"] == 68


def test_tiles_count_the_open_work(editor_client):
    ReportCase.objects.create(target_type="event", event=EventFactory())
    Source.objects.create(
        kind="calendar", url="https://example.org/a.ics", last_error=asdict(Problem("Not found"))
    )
    EventFactory.create_batch(2, status="draft")
    HousingListingFactory(published_at=NOW - timedelta(days=55))
    HousingListingFactory()

    tiles = editor_client.get("/admin/").context["tiles"]

    assert {tile.label: tile.count for tile in tiles} == {
        "Open reports": 1,
        "Awaiting review": 0,
        "Failing sources": 1,
        "Event drafts": 2,
        "Listings expiring soon": 1,
    }


def test_missing_imprint_is_reported_until_one_exists(editor_client):
    assert "The imprint is missing." in editor_client.get("/admin/").text

    LegalPage.objects.create(slug="imprint", language="de", title="Impressum", body="Ringsum")

    assert "The imprint is missing." not in editor_client.get("/admin/").text


def test_language_switch_translates_own_and_library_text(editor_client):
    editor_client.post("/i18n/setlang/", {"language": "de"})

    text = editor_client.get("/admin/").text

    assert "Offene Meldungen" in text
    assert "Dunkel" in text
