"""The day list, the API's most requested and largest response."""

from datetime import date
from typing import Any

from django.db.models import FloatField, TextField
from django.db.models.functions import Cast

from ringsum.core.days import BERLIN
from ringsum.events.models import Event
from ringsum.events.selectors import select_day_events
from ringsum.media.selectors import get_file_url_prefix


def build_day_list(day: date) -> dict[str, Any]:
    """Return what EventListSerializer would, without model instances or serializer fields."""
    # The casts skip the construction of UUID and Decimal objects.
    rows = select_day_events(day).values(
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
    return {
        "results": [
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
    }
