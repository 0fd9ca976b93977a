"""Loads an iCalendar file and groups its VEVENTs."""

import re
from collections import defaultdict

from django.utils.translation import gettext_noop
from icalendar import Calendar, Component

from ringsum.imports.parsers.calendar_properties import get_text
from ringsum.imports.parsers.text import build_key, decode_text, describe_error
from ringsum.imports.problems import ImportRefusedError, check_record_count

# The parsers raise these for malformed properties, some only when the value is first read.
LIBRARY_ERRORS = (ValueError, TypeError, KeyError, AttributeError, OverflowError)


def load_calendars(content: bytes) -> list[Calendar]:
    lines = remove_repeated_time_zone_ids(read_content_lines(content))
    markers = [line.upper() for line in lines]
    if "BEGIN:VCALENDAR" not in markers:
        raise ImportRefusedError(
            gettext_noop("This is not an iCalendar file: “BEGIN:VCALENDAR” is missing.")
        )
    if markers.count("BEGIN:VCALENDAR") != markers.count("END:VCALENDAR"):
        raise ImportRefusedError(
            gettext_noop("The calendar is incomplete: “END:VCALENDAR” is missing.")
        )
    check_record_count(markers.count("BEGIN:VEVENT"))
    end_index = len(markers) - markers[::-1].index("END:VCALENDAR")
    calendar_text = "\r\n".join(lines[markers.index("BEGIN:VCALENDAR") : end_index])
    try:
        return Calendar.from_ical(calendar_text.encode(), multiple=True)
    except LIBRARY_ERRORS as error:
        raise ImportRefusedError(
            gettext_noop("The calendar is damaged (%(detail)s)."), detail=describe_error(error)
        ) from error


def read_content_lines(content: bytes) -> list[str]:
    """Unfold as in RFC 5545, section 3.1. A space before a fold is content."""
    # Bytes are unfolded first, because a fold can split a multi-byte UTF-8 character.
    text = decode_text(re.sub(rb"\r?\n[ \t]", b"", content))
    # The byte pattern misses the folds of UTF-16 files and of files with CR line ends.
    text = re.sub(r"(\r\n|\r|\n)[ \t]", "", text)
    return [line.rstrip() for line in re.split(r"\r\n|\r|\n", text)]


def remove_repeated_time_zone_ids(lines: list[str]) -> list[str]:
    """WordPress's The Events Calendar writes several TZIDs into one VTIMEZONE; icalendar fails."""
    kept_lines = []
    has_id = False
    for line in lines:
        is_id = line.startswith("TZID:")
        if not (is_id and has_id):
            kept_lines.append(line)
        has_id = (has_id or is_id) and line.upper() != "END:VTIMEZONE"
    return kept_lines


def group_by_uid(calendar: Calendar) -> dict[str, list[Component]]:
    """Return the VEVENTs by group key. A missing or reused UID is replaced by a derived one."""
    components_by_uid: dict[str, list[Component]] = defaultdict(list)
    for component in calendar.walk("VEVENT"):
        components_by_uid[get_text(component, "UID")].append(component)
    groups: dict[str, list[Component]] = defaultdict(list)
    for uid, components in components_by_uid.items():
        needs_derived_uid = not uid or are_separate_events(components)
        for component in components:
            if needs_derived_uid:
                component["UID"] = build_identity_key(component)
            groups[build_key(get_text(component, "UID"))].append(component)
    return groups


def are_separate_events(components: list[Component]) -> bool:
    """Whether `components`, which share a UID, are neither overrides nor revisions of one event."""
    return (
        len(components) > 1
        and len({get_text(component, "SEQUENCE") or "0" for component in components}) == 1
        and not any("RECURRENCE-ID" in component for component in components)
    )


def build_identity_key(component: Component) -> str:
    return build_key(*(get_text(component, name) for name in ("SUMMARY", "LOCATION", "DTSTART")))
