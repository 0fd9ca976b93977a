import pytest

from ringsum.events.models import Event, Venue
from ringsum.imports.models import VenueAlias
from ringsum.imports.selectors import get_review_counts, list_waiting_entries
from ringsum.imports.services.review import assign_venue
from tests.factories.events import VenueFactory
from tests.imports.builders import build_vevent, import_calendar, import_file

pytestmark = pytest.mark.usefixtures("venue")

UNKNOWN = build_vevent(location="Großer Saal")
VENUE_HEADER = "Name;Adresse;Koordinaten\n"


def test_event_with_unknown_venue_is_invisible_to_the_api(api_client):
    import_calendar(UNKNOWN)

    assert api_client.get("/events?date=2027-04-10").json()["results"] == []
    assert get_review_counts().location_count == 1


@pytest.mark.parametrize(
    ("location", "city_id", "expected_action"),
    [
        ("ISARHALLE", "muenchen", "created"),
        ("Isarhalle\\, Uferweg 3\\, 80469 München", None, "created"),
        ("Isarhalle\\, München", None, "created"),
        ("Isarhalle", "augsburg", "waiting"),
        ("Isarhalle\\, Marktplatz 1\\, 83646 Bad Tölz", "muenchen", "waiting"),
    ],
)
def test_venue_matches_by_name_only_if_the_location_agrees(location, city_id, expected_action):
    report = import_calendar(build_vevent(location=location), default_city_id=city_id)

    assert report.counts == {expected_action: 1}


def test_default_venue_applies_only_without_a_location(venue):
    without_location = build_vevent(uid="other", summary="Kino", location=None)

    report = import_calendar(UNKNOWN, without_location, default_venue=venue)

    assert report.counts == {"created": 1, "waiting": 1}


def test_assigning_once_publishes_all_entries_with_that_text(venue):
    import_calendar(build_vevent(location="Großer Saal", rrule="FREQ=WEEKLY;COUNT=3"))
    import_calendar(build_vevent(summary="Kino", location="grosser saal"), sender_name="Kino")

    assign_venue(list_waiting_entries().first(), venue)

    assert venue.events.count() == 4


def test_assignment_applies_to_later_imports(venue):
    import_calendar(UNKNOWN)
    assign_venue(list_waiting_entries().get(), venue)

    report = import_calendar(build_vevent(uid="later", summary="Kino", location="Großer Saal"))

    assert report.counts == {"created": 1}


def test_assignment_does_not_apply_in_another_city(venue):
    import_calendar(UNKNOWN)
    assign_venue(list_waiting_entries().get(), venue)

    report = import_calendar(UNKNOWN, sender_name="Augsburg", default_city_id="augsburg")

    assert report.counts == {"waiting": 1}


def test_ignored_location_is_skipped_in_later_imports():
    import_calendar(UNKNOWN)
    assign_venue(list_waiting_entries().get(), None)

    assert import_calendar(UNKNOWN).counts == {"skipped": 1}


def test_event_that_moves_to_an_unknown_location_follows_the_assignment():
    import_calendar(build_vevent())
    import_calendar(UNKNOWN)

    assign_venue(list_waiting_entries().get(), VenueFactory(name="Rathaus"))

    assert Event.objects.get().venue.name == "Rathaus"


def test_correcting_a_remembered_location_moves_its_events(venue, editor_client):
    import_calendar(UNKNOWN)
    assign_venue(list_waiting_entries().get(), venue)
    url = f"/admin/imports/venuealias/{VenueAlias.objects.get().id}/change/"

    editor_client.post(url, {"venue": VenueFactory(name="Rathaus").id})

    assert Event.objects.get().venue.name == "Rathaus"


def test_venue_sheet_resolves_waiting_events():
    import_calendar(UNKNOWN)

    import_file("venues", f"{VENUE_HEADER}Großer Saal;Hofweg 1;48.14, 11.58".encode())

    assert Event.objects.get().venue.address == "Hofweg 1"


@pytest.mark.parametrize("coordinates", ["", "11.58, 48.14", "47.80, 13.04"])
def test_venue_row_waits_without_coordinates_in_bavaria(coordinates):
    report = import_file("venues", f"{VENUE_HEADER}Rathaus;Hofweg 1;{coordinates}".encode())

    assert report.counts == {"waiting": 1}


def test_venue_row_does_not_overwrite_an_editors_venue():
    import_file("venues", f"{VENUE_HEADER}Isarhalle;Uferweg 3;48.2, 11.6".encode())

    assert list(Venue.objects.values_list("lat", flat=True)) == [48.1291]
