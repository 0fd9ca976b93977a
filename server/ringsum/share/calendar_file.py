from datetime import UTC

import icalendar

from ringsum.core.days import get_berlin_date
from ringsum.events.models import Event, EventStatus
from ringsum.share.event_page import get_venue
from ringsum.share.page import build_share_url


def build_calendar_file(event: Event) -> bytes:
    venue = get_venue(event)
    component = icalendar.Event()
    component.add("uid", str(event.id))
    component.add("dtstamp", event.updated_at)
    component.add("summary", event.title)
    component.add("description", event.description)
    component.add("location", f"{venue.name}, {venue.address}")
    component.add("geo", (venue.lat, venue.lon))
    component.add("url", build_share_url("share:event", event))
    component.add("status", "CANCELLED" if event.status == EventStatus.CANCELLED else "CONFIRMED")
    for name, instant in (("dtstart", event.starts_at), ("dtend", event.ends_at)):
        if instant:
            # UTC needs no VTIMEZONE and is unambiguous when the clocks change.
            value = get_berlin_date(instant) if event.is_all_day else instant.astimezone(UTC)
            component.add(name, value)

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Ringsum//Events//EN")
    calendar.add("version", "2.0")
    calendar.add_component(component)
    content: bytes = calendar.to_ical()
    return content
