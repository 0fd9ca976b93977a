"""Reads the properties of a VEVENT that do not depend on the occurrence."""

import math
from typing import Any

from django.utils.translation import gettext_noop
from icalendar import Component, vCategory, vGeo, vRecur

from ringsum.imports.limits import MAX_DESCRIPTION_LENGTH, MAX_LOCATION_LENGTH, MAX_TITLE_LENGTH
from ringsum.imports.parsers.markup import convert_to_plain_text
from ringsum.imports.parsers.text import (
    clean_line,
    is_web_url,
    truncate_text,
)
from ringsum.imports.problems import InvalidValueError

MAX_DAILY_REPETITIONS = 24
MIN_OPENING_DAYS_PER_WEEK = 5


def get_property_values(component: Component, name: str) -> list[Any]:
    values = component.get(name, [])
    return values if isinstance(values, list) else [values]


def get_text(component: Component, name: str) -> str:
    values = get_property_values(component, name)
    return str(values[0]).strip() if values else ""


def get_rules(component: Component) -> list[vRecur]:
    return [rule for rule in get_property_values(component, "RRULE") if rule]


def is_too_frequent(rule: vRecur) -> bool:
    """Detect rules whose expansion would exhaust memory before any occurrence can be counted."""
    frequency = rule["FREQ"][0].upper()
    hour_count = len(rule.get("BYHOUR", range(24 if frequency == "HOURLY" else 1)))
    hourly_count = math.prod(len(rule.get(part, [0])) for part in ("BYMINUTE", "BYSECOND"))
    return (
        frequency in {"SECONDLY", "MINUTELY"}
        or rule.get("INTERVAL", [1])[0] < 1
        or hour_count * hourly_count > MAX_DAILY_REPETITIONS
    )


def is_daily(rule: vRecur) -> bool:
    """Detect opening hours: every day, or nearly every day of the week."""
    frequency = rule["FREQ"][0].upper()
    day_count = len(rule.get("BYDAY", range(7 if frequency == "DAILY" else 1)))
    return (
        frequency in {"DAILY", "WEEKLY"}
        and rule.get("INTERVAL", [1])[0] == 1
        and day_count >= MIN_OPENING_DAYS_PER_WEEK
    )


def read_descriptive_fields(component: Component) -> dict[str, Any]:
    """Return keyword arguments for `EventRecord`."""
    title = clean_line(convert_to_plain_text(get_text(component, "SUMMARY")))
    if not title:
        raise InvalidValueError(gettext_noop("The title (SUMMARY) is missing."))
    description = get_text(component, "DESCRIPTION") or get_text(component, "X-ALT-DESC")
    location = clean_line(
        ", ".join(convert_to_plain_text(get_text(component, "LOCATION")).splitlines())
    )
    venue_name, _, address = truncate_text(location, MAX_LOCATION_LENGTH).partition(",")
    url = get_text(component, "URL")
    is_cancelled = get_text(component, "STATUS").upper() == "CANCELLED"
    return {
        "title": truncate_text(title, MAX_TITLE_LENGTH),
        "description": truncate_text(convert_to_plain_text(description), MAX_DESCRIPTION_LENGTH),
        "status": "cancelled" if is_cancelled else "published",
        "venue_name": venue_name.strip(),
        "address": address.strip(" ,"),
        "organiser_url": url if is_web_url(url) else "",
        "category_labels": read_category_labels(component),
        "image_urls": read_image_urls(component),
        **read_coordinates(component),
    }


def read_category_labels(component: Component) -> tuple[str, ...]:
    return tuple(
        clean_line(label)
        for categories in get_property_values(component, "CATEGORIES")
        if isinstance(categories, vCategory)
        for category in categories.cats
        # Many exporters escape the separator.
        for label in category.split(",")
        if label.strip()
    )


def read_image_urls(component: Component) -> tuple[str, ...]:
    attachments = [
        attachment
        for attachment in get_property_values(component, "ATTACH")
        if attachment.params.get("FMTTYPE", "").startswith("image/")
    ]
    urls = (str(image) for image in [*get_property_values(component, "IMAGE"), *attachments])
    return tuple(filter(is_web_url, urls))[:1]


def read_coordinates(component: Component) -> dict[str, float]:
    position = component.get("GEO")
    if not isinstance(position, vGeo):
        return {}
    lat, lon = position.latitude, position.longitude
    # Exporters write 0;0 for an unknown position.
    is_usable = abs(lat) <= 90 and abs(lon) <= 180 and (lat, lon) != (0, 0)
    return {"lat": lat, "lon": lon} if is_usable else {}
