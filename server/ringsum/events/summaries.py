"""The fast representation of events, for the day list and search."""

from datetime import datetime
from typing import Any

from django.db.models import FloatField, QuerySet, TextField
from django.db.models.functions import Cast

from ringsum.core.days import BERLIN
from ringsum.core.expressions import UnixTime
from ringsum.core.serializers import COORDINATE_DECIMAL_PLACES
from ringsum.events.models import Event
from ringsum.media.selectors import get_file_url_prefix

EventRows = QuerySet[Event, Any]


def select_event_rows(events: QuerySet[Event]) -> EventRows:
    """Select the columns that `build_event_summaries` reads."""
    # The casts skip the construction of UUID and Decimal objects.
    return events.values(
        "title",
        "category",
        "status",
        "city_id",
        "is_all_day",
        "is_long_running",
        "is_free",
        "is_highlight",
        "venue__name",
        "venue__address",
        "venue__lat",
        "venue__lon",
        "image__file",
        "image__thumbnail",
        id_text=Cast("id", TextField()),
        series_id_text=Cast("series_id", TextField()),
        price_min_float=Cast("price_min", FloatField()),
        start_time=UnixTime("starts_at"),
        end_time=UnixTime("ends_at"),
        update_time=UnixTime("updated_at"),
    )


def build_event_summaries(rows: EventRows) -> list[dict[str, Any]]:
    """Return what EventSummarySerializer would, without model instances or serializer fields."""
    url_prefix = get_file_url_prefix()
    # This key order gzips 3% smaller than a logical one. Measure a change with the benchmark.
    return [
        {
            "currency": Event.currency,
            "thumbnailUrl": row["image__thumbnail"] and url_prefix + row["image__thumbnail"],
            "category": row["category"],
            "imageUrl": row["image__file"] and url_prefix + row["image__file"],
            "title": row["title"],
            "seriesId": row["series_id_text"],
            "isLongRunning": row["is_long_running"],
            "isFree": row["is_free"],
            "priceMin": row["price_min_float"],
            "address": row["venue__address"],
            "status": row["status"],
            "cityId": row["city_id"],
            "lon": round(row["venue__lon"], COORDINATE_DECIMAL_PLACES),
            "venueName": row["venue__name"],
            "lat": round(row["venue__lat"], COORDINATE_DECIMAL_PLACES),
            "endsAt": row["end_time"] and datetime.fromtimestamp(row["end_time"], BERLIN),
            "startsAt": datetime.fromtimestamp(row["start_time"], BERLIN),
            "id": row["id_text"],
            "isAllDay": row["is_all_day"],
            "isHighlight": row["is_highlight"],
            "updatedAt": datetime.fromtimestamp(int(row["update_time"]), BERLIN),
        }
        for row in rows
    ]
