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
    lines = read_content_lines(content)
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


def group_by_uid(calendar: Calendar) -> dict[str, list[Component]]:
    groups: dict[str, list[Component]] = defaultdict(list)
    for component in calendar.walk("VEVENT"):
        if not get_text(component, "UID"):
            identity = [get_text(component, name) for name in ("SUMMARY", "LOCATION", "DTSTART")]
            component["UID"] = build_key(*identity)
        groups[build_key(get_text(component, "UID"))].append(component)
    return groups
