from datetime import datetime
from uuid import uuid4

from ringsum.core.content import save_entries
from ringsum.core.days import BERLIN
from tests.factories.events import EventFactory, VenueFactory

EMPTY_RESULTS = {"events": [], "topics": [], "correctedQuery": None}


def build_march_time(day, hour=19):
    return datetime(2027, 3, day, hour, tzinfo=BERLIN)


def create_event(title, **fields):
    """Create an event whose category name matches no query in these tests."""
    return EventFactory(title=title, **{"category": "other", **fields})


def create_events(title, start_times, **fields):
    venue = VenueFactory()
    events = [
        EventFactory.build(title=title, category="other", venue=venue, starts_at=start, **fields)
        for start in start_times
    ]
    save_entries(events)
    return events


def create_series(title, days):
    return create_events(title, map(build_march_time, days), series_id=uuid4())
