"""The fast representation of events, for the day list and search."""

from typing import Any

from django.db.models import FloatField, QuerySet, TextField
from django.db.models.functions import Cast

from ringsum.core.days import BERLIN
from ringsum.events.models import Event
from ringsum.media.selectors import get_file_url_prefix


def build_event_summaries(events: QuerySet[Event]) -> list[dict[str, Any]]:
    """Return what EventSummarySerializer would, without model instances or serializer fields."""
    # The casts skip the construction of UUID and Decimal objects.
    rows = events.values(
        "title",
        "category",
        "status",
        "city_id",
        "starts_at",
        "ends_at",
        "is_all_day",
        "is_long_running",
        "is_free",
        "is_highlight",
        "updated_at",
        "venue__name",
        "venue__address",
        "venue__lat",
        "venue__lon",
        "image__file",
        "image__thumbnail",
        id_text=Cast("id", TextField()),
        series_id_text=Cast("series_id", TextField()),
        price_min_float=Cast("price_min", FloatField()),
    )
    url_prefix = get_file_url_prefix()
    return [
        {
            "id": row["id_text"],
            "title": row["title"],
            "category": row["category"],
            "status": row["status"],
            "currency": Event.currency,
            "isAllDay": row["is_all_day"],
            "isLongRunning": row["is_long_running"],
            "isHighlight": row["is_highlight"],
            "isFree": row["is_free"],
            "priceMin": row["price_min_float"],
            "startsAt": row["starts_at"].astimezone(BERLIN),
            "endsAt": row["ends_at"] and row["ends_at"].astimezone(BERLIN),
            "seriesId": row["series_id_text"],
            "cityId": row["city_id"],
            "venueName": row["venue__name"],
            "address": row["venue__address"],
            "lat": row["venue__lat"],
            "lon": row["venue__lon"],
            "imageUrl": row["image__file"] and url_prefix + row["image__file"],
            "thumbnailUrl": row["image__thumbnail"] and url_prefix + row["image__thumbnail"],
            "updatedAt": row["updated_at"].astimezone(BERLIN),
        }
        for row in rows
    ]
