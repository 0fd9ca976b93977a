from datetime import timedelta
from io import StringIO

import pytest
from django.core.management import call_command

from ringsum.core.content import update_entries
from ringsum.core.models import City
from ringsum.events.models import Event, EventCategory
from ringsum.events.services import save_venues
from ringsum.news.models import NewsArticle
from ringsum.search.documents import CATEGORY_NAMES
from ringsum.search.models import EventDocument
from ringsum.search.tasks import refresh_index
from tests.factories.core import CityFactory
from tests.factories.events import VenueFactory
from tests.factories.news import NewsArticleFactory
from tests.imports.builders import build_vevent, import_calendar
from tests.search.factories import (
    EMPTY_RESULTS,
    build_march_time,
    create_event,
    create_events,
    create_series,
)


def test_every_category_has_search_names():
    assert set(CATEGORY_NAMES) == set(EventCategory.values)


def test_imported_series_is_found_once(find_event_titles):
    VenueFactory(name="Isarhalle")

    import_calendar(build_vevent(summary="Stadtführung", rrule="FREQ=WEEKLY;COUNT=3"))

    assert find_event_titles("fuehrung") == ["Stadtführung"]


def test_title_edited_in_the_admin_replaces_the_old_one(admin_client, find_event_titles):
    event = create_event("Lesung")
    form_data = {
        "title": "Vortrag",
        "category": "other",
        "status": "published",
        "venue": event.venue_id,
        "starts_at_0": "2027-03-20",
        "starts_at_1": "20:00",
    }

    admin_client.post(f"/admin/events/event/{event.id}/change/", form_data)

    assert (find_event_titles("lesung"), find_event_titles("vortrag")) == ([], ["Vortrag"])


@pytest.mark.parametrize("status", ["cancelled", "archived"])
def test_bulk_status_change_removes_events(find_event_titles, status):
    create_events("Lesung", [build_march_time(11), build_march_time(12)])

    update_entries(Event.objects.all(), status=status)

    assert find_event_titles("lesung") == []


def test_draft_is_not_found(search):
    create_event("Lesung", status="draft")
    NewsArticleFactory(title="Lesung", status="draft")

    assert search("lesung") == EMPTY_RESULTS


def test_published_draft_is_found(find_event_titles):
    create_event("Lesung", status="draft")

    update_entries(Event.objects.all(), status="published")

    assert find_event_titles("lesung") == ["Lesung"]


def test_archived_article_is_removed(find_topic_titles):
    NewsArticleFactory(title="Radweg")

    update_entries(NewsArticle.objects.all(), status="archived")

    assert find_topic_titles("radweg") == []


def test_ended_event_moved_to_the_future_is_found(find_event_titles):
    create_event("Lesung", starts_at=build_march_time(1))

    update_entries(Event.objects.all(), starts_at=build_march_time(20))

    assert find_event_titles("lesung") == ["Lesung"]


def test_cancelling_next_occurrence_shows_the_following_one(search):
    first, second, _third = create_series("Lesung", days=[11, 18, 25])

    update_entries(Event.objects.filter(id=first.id), status="cancelled")

    assert [event["id"] for event in search("lesung")["events"]] == [str(second.id)]


def test_detaching_an_occurrence_keeps_its_series_visible(search):
    first, second = create_series("Lesung", days=[11, 18])

    update_entries(Event.objects.filter(id=first.id), series_id=None)

    assert [event["id"] for event in search("lesung")["events"]] == [str(first.id), str(second.id)]


def test_venue_rename_replaces_the_old_name(find_event_titles):
    venue = create_event("Lesung", venue__name="Gasteig").venue

    venue.name = "Kulturwerft"
    save_venues([venue])

    assert (find_event_titles("gasteig"), find_event_titles("kulturwerft")) == ([], ["Lesung"])


def test_city_rename_updates_events_and_topics(search, django_capture_on_commit_callbacks):
    city = CityFactory(id="passau")
    create_event("Lesung", venue__city=city)
    NewsArticleFactory(city=city)

    city.name = "Batavis"
    with django_capture_on_commit_callbacks(execute=True):
        city.save()

    results = search("batavis")
    assert (len(results["events"]), len(results["topics"])) == (1, 1)


def test_refresh_index_indexes_a_missed_city_rename(find_event_titles):
    create_event("Lesung", venue__city__id="passau")
    City.objects.filter(id="passau").update(name="Batavis")

    refresh_index()

    assert find_event_titles("batavis") == ["Lesung"]


@pytest.mark.django_db
def test_refresh_index_flags_only_ended_events(time_machine):
    create_events("Lesung", [build_march_time(11), build_march_time(20)])
    time_machine.shift(timedelta(days=2))

    refresh_index()

    documents = EventDocument.objects.order_by("starts_at")
    assert [document.has_ended for document in documents] == [True, False]


def test_rebuild_command_repairs_the_index(find_event_titles):
    create_event("Lesung")
    Event.objects.update(title="Vortrag")
    output = StringIO()

    call_command("rebuild_search_index", stdout=output)

    assert find_event_titles("vortrag") == ["Vortrag"]
    assert output.getvalue() == "Indexed 1 events and 0 articles.\n"


def test_rebuild_command_removes_outdated_words_from_the_vocabulary(search):
    create_event("Flohmakrt")
    update_entries(Event.objects.all(), title="Flohmarkt")

    call_command("rebuild_search_index", stdout=StringIO())

    assert search("flohmakrt")["correctedQuery"] == "flohmarkt"
