from datetime import UTC, datetime

import pytest

from ringsum.core.models import LegalPage
from ringsum.events.models import Event
from ringsum.imports.models import CategoryMapping, Source
from tests.admin_forms import edit_instance, get_admin_url, open_form, read_form_data
from tests.factories.core import CityFactory
from tests.factories.events import EventFactory, VenueFactory
from tests.factories.housing import HousingListingFactory
from tests.factories.media import build_image_file
from tests.factories.news import NewsArticleFactory
from tests.responses import get_admin_form_errors

CONFLICT_MESSAGE = (
    "Someone else changed this to “Theirs” while you were editing. "
    "Save again to replace it with your version."
)


def create_source():
    return Source.objects.create(kind="calendar", name="Kulturamt", url="https://example.org/a.ics")


def submit_outdated_form(client, instance, *, theirs, mine):
    outdated_data = open_form(client, instance)
    assert edit_instance(client, instance, **theirs).status_code == 302
    response = client.post(get_admin_url(instance), outdated_data | mine)
    instance.refresh_from_db()
    return response


@pytest.mark.parametrize(
    ("create_instance", "name"),
    [
        (CityFactory, "name"),
        (LegalPage.objects.first, "body"),
        (VenueFactory, "address"),
        (EventFactory, "description"),
        (NewsArticleFactory, "teaser"),
        (HousingListingFactory, "district"),
        (create_source, "name"),
    ],
)
def test_conflict_keeps_the_stored_and_the_typed_text(editor_client, create_instance, name):
    instance = create_instance()

    response = submit_outdated_form(
        editor_client, instance, theirs={name: "Theirs"}, mine={name: "Mine"}
    )

    assert get_admin_form_errors(response) == {name: [CONFLICT_MESSAGE]}
    assert (getattr(instance, name), read_form_data(response)[name]) == ("Theirs", ["Mine"])


def test_second_save_resolves_the_conflict_and_keeps_their_other_changes(editor_client):
    event = EventFactory()
    response = submit_outdated_form(
        editor_client,
        event,
        theirs={"title": "Theirs", "category": "family"},
        mine={"title": "Mine"},
    )

    editor_client.post(get_admin_url(event), read_form_data(response))

    assert Event.objects.values_list("title", "category").get() == ("Mine", "family")


def test_further_change_after_a_conflict_is_a_new_conflict(editor_client):
    event = EventFactory()
    response = submit_outdated_form(
        editor_client, event, theirs={"title": "First"}, mine={"title": "Mine"}
    )
    edit_instance(editor_client, event, title="Theirs")

    response = editor_client.post(get_admin_url(event), read_form_data(response))

    assert get_admin_form_errors(response) == {"title": [CONFLICT_MESSAGE]}


def test_changes_to_different_fields_are_merged(editor_client):
    event = EventFactory(status="draft", starts_at=datetime(2027, 5, 8, 18, tzinfo=UTC))
    theirs = {
        "status": "published",
        "venue": VenueFactory(name="Innhalle").id,
        "starts_at_1": "21:00",
        "price_min": "9.5",
        "is_highlight": "on",
    }

    submit_outdated_form(editor_client, event, theirs=theirs, mine={"title": "Mine"})

    assert (event.title, event.status, event.venue.name) == ("Mine", "published", "Innhalle")
    assert (event.starts_at.hour, event.price_min, event.is_highlight) == (19, 9.5, True)


def test_moved_venue_keeps_its_position_when_another_editor_renames_it(editor_client):
    venue = VenueFactory()

    submit_outdated_form(
        editor_client, venue, theirs={"coordinates": "48.2, 11.6"}, mine={"name": "Mine"}
    )

    assert (venue.name, venue.lat, venue.lon) == ("Mine", 48.2, 11.6)


def test_same_change_by_both_editors_is_no_conflict(editor_client):
    change = {"title": "Same"}

    response = submit_outdated_form(editor_client, EventFactory(), theirs=change, mine=change)

    assert response.status_code == 302


def test_upload_does_not_replace_an_image_that_was_added_meanwhile(editor_client):
    response = submit_outdated_form(
        editor_client,
        EventFactory(),
        theirs={"image_upload": build_image_file()},
        mine={"image_upload": build_image_file()},
    )

    assert get_admin_form_errors(response).as_data()["image_upload"][0].code == "conflict"


def test_outdated_form_keeps_listing_photos_that_were_added_meanwhile(editor_client):
    listing = HousingListingFactory()

    submit_outdated_form(
        editor_client, listing, theirs={"photo_uploads": build_image_file()}, mine={"rooms": "3"}
    )

    assert (listing.rooms, listing.photos.count()) == (3, 1)


def test_outdated_form_keeps_a_changed_inline_row(editor_client):
    source = create_source()
    mapping = CategoryMapping.objects.create(source=source, label="Jazz", category="other")
    name = next(name for name in open_form(editor_client, source) if name.endswith("0-category"))

    submit_outdated_form(editor_client, source, theirs={name: "concert"}, mine={"name": "Mine"})

    mapping.refresh_from_db()
    assert (source.name, mapping.category) == ("Mine", "concert")


def test_saving_an_untouched_form_writes_nothing(editor_client, content_signals):
    # The start is in the second of the two hours that read 02:30, and it has seconds.
    event = EventFactory(
        description="Eins\n\nZwei", starts_at=datetime(2027, 10, 31, 1, 30, 15, tzinfo=UTC)
    )
    content_signals.clear()

    response = edit_instance(editor_client, event)

    assert (response.status_code, content_signals) == (302, [])
