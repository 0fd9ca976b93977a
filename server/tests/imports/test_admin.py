import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from pytest_django.asserts import assertContains, assertNotContains

from ringsum.events.models import Event, Venue
from ringsum.housing.models import HousingListing
from ringsum.imports.models import ImportRun, Source, Upload
from ringsum.imports.selectors import list_waiting_entries
from ringsum.news.models import NewsArticle
from tests.factories.accounts import UserFactory
from tests.imports.builders import (
    EVENT_CELLS,
    LISTING_CELLS,
    build_calendar,
    build_csv,
    build_feed,
    build_item,
    build_vevent,
    import_calendar,
    import_file,
)

pytestmark = pytest.mark.usefixtures("cities")

REVIEW_URL = "/admin/imports/importentry/"
SOURCE_FIELDS = {
    "kind": "calendar",
    "name": "Halle",
    "poll_interval_minutes": 60,
    "default_category": "other",
}
VENUE_FIELDS = {"action": "create", "name": "Hof", "address": "Hofweg 1", "city": "muenchen"}


@pytest.fixture
def post_form(editor_client, django_capture_on_commit_callbacks):
    def post_and_follow(url, data=None, language="en"):
        headers = {"Accept-Language": language}
        with django_capture_on_commit_callbacks(execute=True):
            response = editor_client.post(url, data, headers=headers)
        is_redirect = response.status_code == 302
        return (
            editor_client.get(response.url, headers=headers, follow=True)
            if is_redirect
            else response
        )

    return post_and_follow


def upload_events(post_form, content, language="en"):
    data = {"kind": "events", "sender_name": "Kulturamt", "default_category": "other"}
    file = SimpleUploadedFile("events.csv", content)
    return post_form("/admin/imports/upload/add/", data | {"file": file}, language)


def get_location_url():
    return f"{REVIEW_URL}locations/{list_waiting_entries().get().id}/"


def test_preview_names_the_cause_in_german(post_form):
    response = upload_events(post_form, build_csv(EVENT_CELLS, {"Beginn": "bald"}), "de")

    assertContains(response, "„bald“ ist kein Datum.")


def test_preview_shows_the_price_as_it_was_read(post_form):
    response = upload_events(post_form, build_csv(EVENT_CELLS, {"Preis": "8,5 - 15"}))

    assertContains(response, "from €8.50")


def test_preview_shows_the_rent_as_it_was_read(post_form):
    content = build_csv(LISTING_CELLS, {"Kaltmiete": "1.250", "Nebenkosten": "220,5"})
    data = {"kind": "housing", "sender_name": "Wohnbau", "default_category": "other"}
    file = SimpleUploadedFile("housing.csv", content)

    response = post_form("/admin/imports/upload/add/", data | {"file": file})

    assertContains(response, "€1,250 + €220.50 extras")


def test_preview_escapes_the_files_text(post_form):
    response = upload_events(post_form, build_csv(EVENT_CELLS, {"Titel": "<i>A", "<i>B": "x"}))

    assertNotContains(response, "<i>")


def test_oversized_upload_is_refused(post_form):
    response = upload_events(post_form, bytes(20 * 1024 * 1024 + 1))

    assert response.context["form"].errors["file"][0].startswith("The file is larger than 20 MB")
    assert Upload.objects.count() == 0


def test_confirming_twice_imports_once(post_form, venue):
    url = upload_events(post_form, build_csv(EVENT_CELLS)).request["PATH_INFO"]

    post_form(url)
    post_form(url)

    assert (ImportRun.objects.count(), Event.objects.count()) == (1, 1)


def test_webcal_address_is_saved_as_https(post_form):
    post_form("/admin/imports/source/add/", SOURCE_FIELDS | {"url": "webcal://example.org/a.ics"})

    assert Source.objects.get().url == "https://example.org/a.ics"


@pytest.mark.parametrize(
    ("url", "message"),
    [
        ("http://example.org/b", "is not an https address"),
        ("https://example.org/a", "already exists"),
    ],
)
def test_source_form_rejects_address(post_form, url, message):
    Source.objects.create(kind="calendar", name="Alt", url="https://example.org/a")

    assertContains(post_form("/admin/imports/source/add/", SOURCE_FIELDS | {"url": url}), message)


def test_source_list_has_a_fetch_button(editor_client):
    source = Source.objects.create(kind="calendar", name="Halle", url="https://example.org/a")

    response = editor_client.get("/admin/imports/source/")

    assertContains(response, f'formaction="/admin/imports/source/{source.id}/fetch/"')


def test_fetch_now_shows_the_result(post_form, web_server):
    url = web_server.serve("/source", build_calendar(build_vevent()))
    source = Source.objects.create(kind="calendar", name="Halle", url=url)

    assertContains(post_form(f"/admin/imports/source/{source.id}/fetch/"), "Unknown venue")


def test_deleting_a_source_keeps_its_events(post_form, venue):
    import_calendar(build_vevent())
    Source.objects.update(url="https://example.org/a")

    post_form(f"/admin/imports/source/{Source.objects.get().id}/delete/", {"post": "yes"})

    assert (Source.objects.count(), Event.objects.count()) == (0, 1)


def test_geo_prefills_the_new_venue(editor_client):
    import_calendar(build_vevent(location="Hof\\, Weg 1\\, 86150 Augsburg", geo="48.37;10.89"))

    assert editor_client.get(get_location_url()).context["new_form"].initial == {
        "name": "Hof",
        "address": "Weg 1, 86150 Augsburg",
        "city": "augsburg",
        "coordinates": "48.37, 10.89",
    }


def test_similar_venue_is_suggested(editor_client, venue):
    import_calendar(build_vevent(location="Isarhalle am Fluss"))

    assert editor_client.get(get_location_url()).context["suggestions"] == [venue]


def test_creating_a_venue_publishes_the_event(post_form):
    import_calendar(build_vevent())

    response = post_form(get_location_url(), VENUE_FIELDS | {"coordinates": "48.137, 11.575"})

    assertContains(response, "1 entry is published.")


@pytest.mark.parametrize(("confirmation", "expected_count"), [("", 0), ("on", 1)])
def test_position_outside_bavaria_needs_confirmation(post_form, confirmation, expected_count):
    import_calendar(build_vevent())
    fields = {"coordinates": "11.575, 48.137", "is_position_confirmed": confirmation}

    post_form(get_location_url(), VENUE_FIELDS | fields)

    assert Venue.objects.count() == expected_count


def test_second_editor_learns_that_the_location_is_assigned(post_form, venue):
    import_calendar(build_vevent(location="Saal"))
    url = get_location_url()
    post_form(url, {"action": "assign", "venue": venue.id})

    assertContains(post_form(url, {"action": "ignore"}), "reviewed in the meantime")


def test_duplicate_listing_is_compared_with_the_existing_one(editor_client):
    content = build_csv(LISTING_CELLS, {}, {"Link": "https://example.org/b", "Nebenkosten": "160"})
    import_file("housing", content)

    assertContains(editor_client.get(REVIEW_URL, follow=True), "<mark>160</mark>")


def test_merging_a_listing_adds_its_deposit(post_form):
    rows = [{"Kaution": ""}, {"Kaution": "2.700", "Link": "https://example.org/b"}]
    import_file("housing", build_csv(LISTING_CELLS, *rows))

    post_form(
        f"{REVIEW_URL}duplicates/", {"entry": list_waiting_entries().get().id, "action": "merged"}
    )

    assert HousingListing.objects.get().deposit == 2700


def test_teaser_publishes_the_article(post_form):
    import_file("feed", build_feed(build_item()))

    post_form(f"{REVIEW_URL}articles/", {"entry": list_waiting_entries().get().id, "teaser": "Neu"})

    assert NewsArticle.objects.get().teaser == "Neu"


@pytest.mark.parametrize(
    "path", ["upload/add/", "importentry/articles/", "importrun/1/change/", "source/1/fetch/"]
)
def test_page_needs_its_permission(client, cities, path):
    client.force_login(UserFactory(is_staff=True))

    assert client.post(f"/admin/imports/{path}").status_code == 403
