from datetime import timedelta
from decimal import Decimal

import pytest
from django.db import IntegrityError, connection
from django.test.utils import CaptureQueriesContext

from ringsum.core.content import SaveResult, delete_drafts, save_entries, update_entries
from ringsum.core.signals import content_changed
from ringsum.core.version import get_content_version
from ringsum.events.models import Event
from tests.factories.events import EventFactory, VenueFactory

pytestmark = pytest.mark.django_db


def test_save_entries_reports_created_and_updated_ids():
    changed, unchanged = EventFactory.create_batch(2)
    changed.title = "Blues am Fluss"
    new = EventFactory.build(venue=changed.venue)

    result = save_entries([changed, unchanged, new])

    assert result == SaveResult(created_ids=[new.id], updated_ids=[changed.id])
    assert Event.objects.get(id=changed.id).title == "Blues am Fluss"


def test_saving_unchanged_entries_keeps_the_version_and_sends_no_signal(content_signals):
    event = EventFactory(price_min=Decimal("12.90"))
    version = get_content_version()
    content_signals.clear()

    save_entries([event])

    assert get_content_version() == version
    assert content_signals == []


def test_query_count_does_not_depend_on_the_number_of_entries():
    venue = VenueFactory()
    EventFactory(venue=venue)

    def count_queries(event_count):
        with CaptureQueriesContext(connection) as queries:
            save_entries(EventFactory.build_batch(event_count, venue=venue))
        return len(queries)

    assert count_queries(200) == count_queries(2)


def test_one_invalid_entry_saves_nothing():
    venue = VenueFactory()

    with pytest.raises(IntegrityError):
        save_entries(EventFactory.build(venue=venue, price_min=price) for price in (5, -5))

    assert Event.objects.count() == 0


def test_failing_receiver_rolls_the_write_back():
    def raise_error(**arguments):
        raise RuntimeError("receiver failed")

    content_changed.connect(raise_error)
    try:
        with pytest.raises(RuntimeError):
            EventFactory()
    finally:
        content_changed.disconnect(raise_error)

    assert Event.objects.count() == 0


def test_signal_names_cancelled_and_moved_events(content_signals):
    cancelled, moved, renamed = EventFactory.create_batch(3)
    cancelled.status = "cancelled"
    moved.starts_at += timedelta(hours=1)
    renamed.title = "Blues am Fluss"
    content_signals.clear()

    save_entries([cancelled, moved, renamed])

    assert content_signals == [
        {
            "sender": Event,
            "ids": [cancelled.id, moved.id, renamed.id],
            "status_changed_ids": [cancelled.id],
            "moved_ids": [moved.id],
        }
    ]


def test_public_entry_cannot_become_a_draft():
    EventFactory()

    with pytest.raises(ValueError, match="cannot become a draft"):
        update_entries(Event.objects.all(), status="draft")


def test_update_entries_derives_fields_for_a_distinct_queryset():
    EventFactory()

    update_entries(Event.objects.distinct(), is_daily_series=True)

    assert Event.objects.get().is_long_running is True


def test_delete_drafts_keeps_public_entries():
    EventFactory(status="draft")
    published = EventFactory()

    assert delete_drafts(Event.objects.all()) == 1
    assert list(Event.objects.all()) == [published]
