from datetime import datetime

import pytest

from ringsum.core.days import BERLIN
from ringsum.events.models import Event
from ringsum.housing.models import HousingListing
from ringsum.imports.selectors import list_duplicate_entries
from ringsum.imports.services.review import resolve_duplicate
from tests.factories.events import EventFactory
from tests.imports.builders import (
    EVENT_CELLS,
    LISTING_CELLS,
    build_csv,
    build_vevent,
    import_calendar,
    import_file,
)

PROVIDER_ROWS = [
    {"Link": "https://a.example.org/1"},
    {"Link": "https://b.example.org/2", "Fläche": "48,6", "Nebenkosten": "160"},
    {"Link": "https://c.example.org/3", "Kaltmiete": "910", "Stadtteil": "Giesing-Süd"},
]


@pytest.fixture
def existing_event(venue):
    start = datetime(2027, 4, 10, 19, tzinfo=BERLIN)
    return EventFactory(title="Lesung mit Anna Berg, Teil 1", venue=venue, starts_at=start)


@pytest.mark.parametrize(
    ("properties", "expected_action"),
    [
        ({"summary": "Anna Berg: Lesung"}, "waiting"),
        ({"summary": "Anna Berg: Lesung", "dtstart": "20270410T193000"}, "waiting"),
        ({"summary": "Anna Berg: Lesung", "dtstart": "20270410T150000"}, "created"),
        ({"summary": "Lesung mit Anna Berg\\, Teil 2"}, "created"),
        ({"summary": "Jazz am Fluss"}, "created"),
    ],
)
def test_similar_event_at_the_same_venue_and_time_waits(
    existing_event, properties, expected_action
):
    assert import_calendar(build_vevent(**properties)).counts == {expected_action: 1}


def test_row_with_a_corrected_title_and_no_id_waits(venue):
    import_file("events", build_csv(EVENT_CELLS, {"Titel": "Frülingskonzert"}))

    report = import_file("events", build_csv(EVENT_CELLS, {"Titel": "Frühlingskonzert"}))

    assert report.counts == {"waiting": 1}


def test_hourly_tours_in_one_file_are_separate_events(venue):
    import_file("events", build_csv(EVENT_CELLS))

    report = import_file("events", build_csv(EVENT_CELLS, {}, {"Beginn": "10.04.2027 20:00"}))

    assert report.counts == {"unchanged": 1, "created": 1}


def test_merge_fills_only_empty_fields(existing_event):
    import_calendar(build_vevent(description="Aus dem neuen Roman.", categories="Kino"))

    resolve_duplicate(list_duplicate_entries().get(), "merged")

    assert list(Event.objects.values_list("title", "category", "description")) == [
        ("Lesung mit Anna Berg, Teil 1", "concert", "Aus dem neuen Roman.")
    ]


@pytest.mark.parametrize(
    ("decision", "expected_event_count"), [("merged", 1), ("discarded", 1), ("distinct", 2)]
)
def test_decision_holds_for_later_imports(existing_event, decision, expected_event_count):
    import_calendar(build_vevent())
    resolve_duplicate(list_duplicate_entries().get(), decision)

    import_calendar(build_vevent(description="Neu"))

    assert (list_duplicate_entries().count(), Event.objects.count()) == (0, expected_event_count)


def test_decision_covers_present_and_later_dates_of_a_series(venue):
    import_calendar(build_vevent(rrule="FREQ=WEEKLY;COUNT=3"))
    import_calendar(build_vevent(rrule="FREQ=WEEKLY;COUNT=2"), sender_name="Portal")
    resolve_duplicate(list_duplicate_entries().get(), "discarded")

    report = import_calendar(build_vevent(rrule="FREQ=WEEKLY;COUNT=3"), sender_name="Portal")

    assert report.counts == {"skipped": 3}


def test_one_flat_from_three_providers_in_three_files_is_flagged(cities):
    for row in PROVIDER_ROWS:
        import_file("housing", build_csv(LISTING_CELLS, row), sender_name=row["Link"])

    assert (HousingListing.objects.count(), list_duplicate_entries().count()) == (1, 2)


def test_one_flat_from_three_providers_in_one_file_is_flagged(cities):
    report = import_file("housing", build_csv(LISTING_CELLS, *PROVIDER_ROWS))

    assert report.counts == {"created": 1, "waiting": 2}


@pytest.mark.parametrize("cells", [{"Stadtteil": "Pasing"}, {"Kaltmiete": "1100"}, {"Zimmer": "3"}])
def test_different_flat_is_not_flagged(cities, cells):
    content = build_csv(LISTING_CELLS, {}, cells | {"Link": "https://b.example.org/2"})

    assert import_file("housing", content).counts == {"created": 2}
