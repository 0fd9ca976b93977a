import pytest

from ringsum.events.models import Venue
from tests.admin_forms import edit_instance
from tests.factories.events import VenueFactory
from tests.responses import get_admin_form_errors


@pytest.mark.parametrize(
    "text",
    ["48.137, 11.575", "48,137 11,575", "48,137, 11,575", "48,137; 11,575", "(48.137,11.575)"],
)
def test_pasted_coordinates_are_saved(editor_client, text):
    edit_instance(editor_client, VenueFactory(), coordinates=text)

    assert Venue.objects.values_list("lat", "lon").get() == (48.137, 11.575)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("11.575, 48.137", "This position is outside Bavaria. Did you mean 48.137, 11.575?"),
        ("52.52, 13.40", "This position is outside Bavaria. Correct it, or confirm it below."),
        ("48,137", "Enter latitude and longitude as two decimal numbers, such as 48.137, 11.575."),
    ],
)
def test_invalid_or_implausible_coordinates_are_rejected(editor_client, text, expected_message):
    response = edit_instance(editor_client, VenueFactory(), coordinates=text)

    assert get_admin_form_errors(response) == {"coordinates": [expected_message]}


def test_confirmed_position_outside_bavaria_is_saved(editor_client):
    edit_instance(
        editor_client, VenueFactory(), coordinates="52.52, 13.4", is_position_confirmed="on"
    )

    assert Venue.objects.get().lat == 52.52


def test_stored_position_needs_no_second_confirmation(editor_client):
    edit_instance(editor_client, VenueFactory(lat=52.52, lon=13.4), name="Landesvertretung")

    assert Venue.objects.get().name == "Landesvertretung"
