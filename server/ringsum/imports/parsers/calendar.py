"""Reads iCalendar files into one record per occurrence."""

from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from typing import Any, cast

import recurring_ical_events
from django.utils.translation import gettext_noop
from icalendar import Calendar, Component, vDDDTypes

from ringsum.core.days import BERLIN, get_day_start
from ringsum.events.models import LONG_RUNNING_THRESHOLD
from ringsum.imports.limits import MAX_OCCURRENCE_COUNT, MAX_TITLE_LENGTH, RECURRENCE_MONTHS
from ringsum.imports.parsers.calendar_loading import LIBRARY_ERRORS, group_by_uid, load_calendars
from ringsum.imports.parsers.calendar_properties import (
    MAX_DAILY_REPETITIONS,
    get_property_values,
    get_rules,
    get_text,
    is_daily,
    is_too_frequent,
    read_descriptive_fields,
)
from ringsum.imports.parsers.text import (
    build_key,
    clean_line,
    describe_error,
    fold_text,
    truncate_text,
)
from ringsum.imports.problems import END_BEFORE_START_MESSAGE, ImportRefusedError, InvalidValueError
from ringsum.imports.records import EventRecord, ParseResult

# An earlier start makes a rule slow to expand, and a later end overflows in UTC.
MIN_YEAR, MAX_YEAR = 1900, 2999


def parse_calendar(content: bytes, *, first_day: date, end_day: date) -> ParseResult[EventRecord]:
    """Return the occurrences that overlap the Berlin days from `first_day` until `end_day`."""
    window = (convert_to_local(first_day), convert_to_local(end_day))
    result: ParseResult[EventRecord] = ParseResult()
    expanded_groups = []
    occurrence_count = 0
    for calendar in load_calendars(content):
        for group_key, components in group_by_uid(calendar).items():
            try:
                occurrences = expand_group(calendar, components, window)
            except InvalidValueError as error:
                add_problem(result, error, group_key, components)
                continue
            occurrence_count += len(occurrences)
            check_occurrence_count(occurrence_count)
            expanded_groups.append((group_key, components, occurrences))
    for group_key, components, occurrences in expanded_groups:
        try:
            result.records.extend(build_records(group_key, components, occurrences))
        except InvalidValueError as error:
            add_problem(result, error, group_key, components)
    result.records.sort(key=lambda record: (record.starts_at, record.key))
    return result


def expand_group(
    calendar: Calendar, components: list[Component], window: tuple[datetime, datetime]
) -> list[recurring_ical_events.Occurrence]:
    """Expand one UID on its own, so that a malformed event does not affect the others."""
    group_calendar = calendar.copy()
    group_calendar.subcomponents = components
    try:
        for component in components:
            restore_date_values(component)
            check_component(component)
        return recurring_ical_events.of(group_calendar).occurrences_between(*window)
    except LIBRARY_ERRORS as error:
        raise InvalidValueError(
            gettext_noop("The date or the recurrence rule is invalid (%(detail)s)."),
            detail=describe_error(error),
        ) from error


def restore_date_values(component: Component) -> None:
    """icalendar turns a VALUE=DATE into a datetime if the property also has a TZID."""
    for name in ("DTSTART", "DTEND"):
        for value in get_property_values(component, name):
            is_datetime = isinstance(value.dt, datetime)
            if is_datetime and value.params.get("VALUE") == "DATE" and value.dt.time() == time.min:
                component[name] = vDDDTypes(value.dt.date())


def check_component(component: Component) -> None:
    if "DTSTART" not in component:
        raise InvalidValueError(gettext_noop("The start (DTSTART) is missing."))
    start: Any = component["DTSTART"]
    if any(
        not MIN_YEAR <= value.dt.year <= MAX_YEAR
        for value in [start, component.get("DTEND", start)]
    ):
        raise ValueError(f"DTSTART and DTEND must be between {MIN_YEAR} and {MAX_YEAR}")
    if "TZID" in start.params and isinstance(start.dt, datetime) and start.dt.tzinfo is None:
        raise InvalidValueError(
            gettext_noop("The time zone “%(value)s” is unknown."),
            value=clean_line(str(start.params["TZID"])),
        )
    if ends_before_start(component):
        raise InvalidValueError(END_BEFORE_START_MESSAGE)
    if any(is_too_frequent(rule) for rule in get_rules(component)):
        raise InvalidValueError(
            gettext_noop("The event repeats more than %(limit)s times a day."),
            limit=MAX_DAILY_REPETITIONS,
        )


def ends_before_start(component: Any) -> bool:
    """recurring-ical-events would swap the two, and so move the start."""
    if "DTEND" in component:
        return convert_to_local(component["DTEND"].dt) < convert_to_local(component["DTSTART"].dt)
    return "DURATION" in component and component["DURATION"].dt < timedelta()


def check_occurrence_count(occurrence_count: int) -> None:
    if occurrence_count > MAX_OCCURRENCE_COUNT:
        raise ImportRefusedError(
            gettext_noop("The calendar has more than %(limit)s dates in %(months)s months."),
            limit=MAX_OCCURRENCE_COUNT,
            months=RECURRENCE_MONTHS,
        )


def build_records(
    group_key: str,
    components: list[Component],
    occurrences: list[recurring_ical_events.Occurrence],
) -> list[EventRecord]:
    is_recurring = any(
        component.get(name) for component in components for name in ("RRULE", "RDATE")
    ) or any("RECURRENCE-ID" in component for component in components)
    instances: list[Any] = [
        item.as_component(keep_recurrence_attributes=False) for item in occurrences
    ]
    original_starts = [convert_to_local(instance["RECURRENCE-ID"].dt) for instance in instances]
    is_daily_series = has_opening_hours(components, original_starts)
    # Keyed by day where possible, so a series that moves from 19:00 to 20:00 keeps its events.
    has_one_per_day = len({start.date() for start in original_starts}) == len(original_starts)
    # Unmodified occurrences share their descriptive fields, which are read once.
    fields_by_modification: dict[object, dict[str, Any]] = {}
    records = []
    for occurrence, instance, start in zip(occurrences, instances, original_starts, strict=True):
        if get_text(instance, "CLASS").upper() in {"PRIVATE", "CONFIDENTIAL"}:
            continue
        if occurrence.recurrence_ids not in fields_by_modification:
            fields_by_modification[occurrence.recurrence_ids] = read_descriptive_fields(instance)
        fields = fields_by_modification[occurrence.recurrence_ids]
        times = read_times(occurrence)
        position = start.date() if has_one_per_day else start
        records.append(
            EventRecord(
                key=build_key(group_key, position) if is_recurring else group_key,
                fallback_key=build_key(
                    fold_text(fields["title"]), times["starts_at"], fields["venue_name"]
                ),
                group_key=group_key,
                is_recurring=is_recurring,
                is_daily_series=is_daily_series,
                **fields,
                **times,
            )
        )
    return records


def has_opening_hours(components: list[Any], original_starts: list[datetime]) -> bool:
    """The length counts from DTSTART, so that the result holds until the series' last day."""
    return any(
        start - convert_to_local(component["DTSTART"].dt) >= LONG_RUNNING_THRESHOLD
        for component in components
        if any(map(is_daily, get_rules(component)))
        for start in original_starts
    )


def read_times(occurrence: recurring_ical_events.Occurrence) -> dict[str, Any]:
    start, end = occurrence.start, cast(date, occurrence.end)
    is_all_day = not isinstance(start, datetime)
    if is_all_day:
        end = max(end, start + timedelta(days=1))
    starts_at, ends_at = convert_to_instant(start), convert_to_instant(end)
    return {
        "starts_at": starts_at,
        "ends_at": ends_at if ends_at > starts_at else None,
        "is_all_day": is_all_day,
    }


def convert_to_local(value: date | datetime) -> datetime:
    """Dates and floating times are Berlin time."""
    if not isinstance(value, datetime):
        return get_day_start(value)
    return value.astimezone(BERLIN) if value.tzinfo else value.replace(tzinfo=BERLIN)


def convert_to_instant(value: date | datetime) -> datetime:
    return convert_to_local(value).astimezone(UTC)


def add_problem(
    result: ParseResult[EventRecord],
    error: InvalidValueError,
    group_key: str,
    components: list[Component],
) -> None:
    title = get_text(components[0], "SUMMARY") or get_text(components[0], "UID")
    result.problems.append(
        replace(error.problem, title=truncate_text(clean_line(title), MAX_TITLE_LENGTH))
    )
    result.unreadable_group_keys.add(group_key)
