from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID

from dev.demo.images import ImageRegistry
from dev.demo.records import Record, build_id, build_url, load_records
from ringsum.core.content import save_entries
from ringsum.core.days import BERLIN, get_berlin_today, get_day_end, get_day_start
from ringsum.events.models import Event, EventStatus, Venue
from ringsum.events.selectors import select_public_events
from ringsum.events.services import save_venues

# With three programmes, no title occurs twice between Friday and Sunday.
PROGRAMME_NAMES = ["programme-a", "programme-b", "programme-c"]
# Starts yesterday, whose parties still run after midnight.
DAY_OFFSETS = range(-1, 15)


def seed_events(images: ImageRegistry) -> None:
    save_venues(
        Venue(id=build_id("venue", record["name"]), city_id=record.pop("city"), **record)
        for record in load_records("venues")
    )
    today = get_berlin_today()
    programmes = [load_records(name) for name in PROGRAMME_NAMES]
    exhibitions = load_records("exhibitions")

    events = [_build_special(record, today, images) for record in load_records("specials")]
    for day in (today + timedelta(days=offset) for offset in DAY_OFFSETS):
        programme = programmes[day.toordinal() % len(programmes)]
        events += [_build_occurrence(record, day, images) for record in programme]
        events += [_build_occurrence(record, day, images, is_daily=True) for record in exhibitions]
    # A public event cannot become a draft again, so a draft that was published is skipped.
    public_ids = set(select_public_events().values_list("id", flat=True))
    save_entries(
        event for event in events if event.status != EventStatus.DRAFT or event.id not in public_ids
    )


def _build_special(record: Record, today: date, images: ImageRegistry) -> Event:
    day = today + timedelta(days=record["day"])
    event = _build_event(build_id("event", record["title"]), record, day, images)
    if "last_day" in record:
        event.ends_at = get_day_end(today + timedelta(days=record["last_day"]))
    return event


def _build_occurrence(
    record: Record, day: date, images: ImageRegistry, *, is_daily: bool = False
) -> Event:
    event = _build_event(build_id("event", record["title"], day), record, day, images)
    event.series_id = build_id("series", record["title"])
    event.is_daily_series = is_daily
    return event


def _build_event(event_id: UUID, record: Record, day: date, images: ImageRegistry) -> Event:
    starts_at, ends_at = _parse_hours(record.get("hours"), day)
    has_price = "price" in record
    return Event(
        id=event_id,
        status=record.get("status", EventStatus.PUBLISHED),
        title=record["title"],
        category=record["category"],
        description=record["description"],
        image_id=images.register_image(record["image"]) if "image" in record else None,
        venue_id=build_id("venue", record["venue"]),
        starts_at=starts_at,
        ends_at=ends_at,
        is_all_day="hours" not in record,
        price_min=Decimal(str(record["price"])) if has_price else None,
        is_free=record.get("free", False),
        is_highlight=record.get("highlight", False),
        organiser_url=build_url("veranstalter", record["venue"]),
        ticket_url=build_url("tickets", record["title"]) if has_price else "",
    )


def _parse_hours(hours: str | None, day: date) -> tuple[datetime, datetime | None]:
    """Return the start and end for "20:00-23:30", "20:00" (open end) or None (all day)."""
    if hours is None:
        return get_day_start(day), get_day_end(day)
    start, _, end = hours.partition("-")
    starts_at = datetime.combine(day, time.fromisoformat(start), BERLIN)
    if not end:
        return starts_at, None
    ends_at = datetime.combine(day, time.fromisoformat(end), BERLIN)
    return starts_at, ends_at if ends_at > starts_at else ends_at + timedelta(days=1)
