from datetime import timedelta

import pytest
from django.contrib.admin.models import LogEntry
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from ringsum.core.admin import bulk
from ringsum.events.models import Event
from tests.admin_forms import run_action
from tests.factories.events import EventFactory
from tests.factories.housing import HousingListingFactory
from tests.factories.media import ImageFactory
from tests.factories.news import NewsArticleFactory


def count_queries(call):
    with CaptureQueriesContext(connection) as queries:
        call()
    return len(queries)


@pytest.mark.parametrize(
    ("factory", "fields", "action", "expected"),
    [
        (EventFactory, {"status": "draft"}, "publish_selected", {"status": "published"}),
        (EventFactory, {}, "set_highlight", {"is_highlight": True}),
        (EventFactory, {"is_highlight": True}, "clear_highlight", {"is_highlight": False}),
        (EventFactory, {"price_min": 9}, "set_free", {"is_free": True, "price_min": None}),
        (EventFactory, {}, "cancel_selected", {"status": "cancelled"}),
        (EventFactory, {}, "archive_selected", {"status": "archived"}),
        (EventFactory, {"status": "cancelled"}, "restore_selected", {"status": "published"}),
        (NewsArticleFactory, {"status": "draft"}, "publish_selected", {"status": "published"}),
        (NewsArticleFactory, {}, "archive_selected", {"status": "archived"}),
        (HousingListingFactory, {"status": "draft"}, "publish_selected", {"status": "active"}),
        (HousingListingFactory, {}, "mark_selected_as_let", {"status": "let"}),
    ],
)
def test_action_changes_the_entry(editor_client, factory, fields, action, expected):
    entry = factory(**fields)

    messages = run_action(editor_client, action, [entry])

    assert messages == ["1 entry changed."]
    assert type(entry).objects.values(*expected).get() == expected


def test_set_category_uses_the_chosen_category(editor_client):
    run_action(editor_client, "set_category", [EventFactory()], category="family")

    assert Event.objects.get().category == "family"


def test_renew_reactivates_an_expired_listing(editor_client):
    listing = HousingListingFactory(
        status="expired", published_at=timezone.now() - timedelta(days=90)
    )

    run_action(editor_client, "renew_selected", [listing], scope="closed")

    listing.refresh_from_db()
    assert (listing.status, (listing.expires_at - timezone.now()).days) == ("active", 59)


def test_publish_skips_what_is_not_ready_and_says_why(editor_client):
    events = [
        EventFactory(status="draft"),
        EventFactory(status="draft", venue=None),
        EventFactory(status="draft", starts_at=timezone.now() - timedelta(days=1)),
        EventFactory(status="cancelled"),
    ]

    assert run_action(editor_client, "publish_selected", events) == [
        "1 entry changed.",
        "3 entries skipped. Only drafts that have a venue and are not over can be published.",
    ]


def test_archive_does_not_make_a_draft_public(editor_client):
    run_action(editor_client, "archive_selected", [EventFactory(status="draft")])

    assert Event.objects.get().status == "draft"


def test_drafts_tab_counts_the_drafts_that_are_ready(editor_client):
    EventFactory.create_batch(2, status="draft")
    EventFactory(status="draft", venue=None)

    response = editor_client.get("/admin/events/event/?scope=drafts")

    assert "2 drafts are ready to be published." in response.text
    assert "The venue is missing" in response.text


def test_selection_over_the_limit_is_refused(editor_client, monkeypatch):
    monkeypatch.setattr(bulk, "MAX_BULK_COUNT", 2)

    messages = run_action(editor_client, "set_highlight", EventFactory.create_batch(3))

    assert messages == ["You can change up to 2 entries at once. Narrow the list with a filter."]
    assert Event.objects.filter(is_highlight=True).count() == 0


def test_action_is_recorded_in_the_history(editor_client):
    run_action(editor_client, "cancel_selected", [EventFactory()])

    assert LogEntry.objects.get().get_change_message() == "Changed Status."


def test_action_query_count_is_independent_of_the_selection(editor_client):
    def count_action_queries(event_count):
        events = EventFactory.create_batch(event_count)
        return count_queries(lambda: run_action(editor_client, "cancel_selected", events))

    count_action_queries(1)

    assert count_action_queries(2) == count_action_queries(12)


@pytest.mark.parametrize(
    ("url", "create_entry"),
    [
        ("/admin/", EventFactory),
        ("/admin/events/event/", lambda: EventFactory(image=ImageFactory())),
        ("/admin/events/venue/", EventFactory),
        ("/admin/news/newsarticle/", lambda: NewsArticleFactory(image=ImageFactory())),
        (
            "/admin/housing/housinglisting/",
            lambda: HousingListingFactory().photos.create(image=ImageFactory()),
        ),
    ],
)
def test_page_query_count_is_independent_of_the_rows(editor_client, url, create_entry):
    create_entry()
    expected_count = count_queries(lambda: editor_client.get(url))

    for _ in range(4):
        create_entry()

    assert count_queries(lambda: editor_client.get(url)) == expected_count
