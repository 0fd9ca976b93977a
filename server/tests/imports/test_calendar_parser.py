from datetime import date

import pytest

from ringsum.core.days import BERLIN
from ringsum.imports.parsers.files import parse_file
from ringsum.imports.problems import ImportRefusedError
from tests.imports.builders import build_calendar, build_vevent


def parse_vevents(*vevents):
    return parse_file("calendar", build_calendar(*vevents))


def format_local(instant):
    return f"{instant.astimezone(BERLIN):%d.%m. %H:%M}"


def list_starts(result):
    return [format_local(record.starts_at) for record in result.records]


def test_all_day_event_ends_before_its_dtend():
    vevent = build_vevent("DTSTART;VALUE=DATE:20270917", "DTEND;VALUE=DATE:20270921")

    [record] = parse_vevents(vevent).records

    assert (record.is_all_day, format_local(record.ends_at)) == (True, "21.09. 00:00")


def test_all_day_event_with_dtend_equal_to_dtstart_lasts_one_day():
    vevent = build_vevent("DTSTART;VALUE=DATE:20270328", "DTEND;VALUE=DATE:20270328")

    [record] = parse_vevents(vevent).records

    assert record.starts_at.isoformat() == "2027-03-27T23:00:00+00:00"
    assert record.ends_at.isoformat() == "2027-03-28T22:00:00+00:00"


def test_date_with_time_zone_is_all_day():
    vevent = build_vevent("DTSTART;TZID=Europe/Berlin;VALUE=DATE:20270410")

    assert parse_vevents(vevent).records[0].is_all_day is True


def test_event_without_end_gets_none():
    assert parse_vevents(build_vevent()).records[0].ends_at is None


def test_weekly_event_keeps_its_time_across_the_clock_change():
    vevent = build_vevent("DTSTART;TZID=Europe/Berlin:20270322T190000", rrule="FREQ=WEEKLY;COUNT=2")

    assert list_starts(parse_vevents(vevent)) == ["22.03. 19:00", "29.03. 19:00"]


def test_weekly_event_after_midnight_keeps_its_weekday_in_summer():
    vevent = build_vevent(
        "DTSTART;TZID=Europe/Berlin:20270701T010000", rrule="FREQ=WEEKLY;BYDAY=TH;COUNT=2"
    )

    assert list_starts(parse_vevents(vevent)) == ["01.07. 01:00", "08.07. 01:00"]


def test_endless_series_stops_after_12_months():
    result = parse_vevents(build_vevent(rrule="FREQ=DAILY"))

    assert result.records[-1].starts_at.date() == date(2028, 2, 29)


@pytest.mark.parametrize(
    ("rule", "expected"),
    [
        ("FREQ=DAILY", True),
        ("FREQ=WEEKLY;BYDAY=TU,WE,TH,FR,SA,SU", True),
        ("FREQ=WEEKLY", False),
        ("FREQ=DAILY;COUNT=3", False),
        ("FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1", False),
    ],
)
def test_opening_hours_are_a_daily_series(rule, expected):
    assert parse_vevents(build_vevent(rrule=rule)).records[0].is_daily_series is expected


def test_opening_hours_stay_a_daily_series_on_their_last_day():
    vevent = build_vevent(dtstart="20270220T190000", rrule="FREQ=DAILY;UNTIL=20270301T230000")

    assert [record.is_daily_series for record in parse_vevents(vevent).records] == [True]


def test_events_that_share_a_uid_are_all_read():
    result = parse_vevents(build_vevent(), build_vevent(dtstart="20270411T190000"))

    assert list_starts(result) == ["10.04. 19:00", "11.04. 19:00"]
    assert len({record.key for record in result.records}) == 2


def test_only_the_latest_revision_of_a_uid_is_read():
    result = parse_vevents(build_vevent(sequence=1, dtstart="20270411T190000"), build_vevent())

    assert list_starts(result) == ["11.04. 19:00"]


def test_time_zone_definition_with_two_ids_is_read():
    observance = "DTSTART:20270101T000000\r\nTZOFFSETFROM:+0100\r\nTZOFFSETTO:+0100"
    lines = ["BEGIN:STANDARD", observance, "END:STANDARD"]
    vtimezone = ["BEGIN:VTIMEZONE", "TZID:Africa/Lagos", *lines, "TZID:Europe/Berlin", *lines]
    vevent = build_vevent("DTSTART;TZID=Europe/Berlin:20270410T190000")

    assert list_starts(parse_vevents(*vtimezone, "END:VTIMEZONE", vevent)) == ["10.04. 19:00"]


def test_html_description_becomes_plain_text():
    description = "<p>Gr&uuml\\;&szlig\\;e<br>aus <b>Au</b></p><script>run()</script><p>Ende</p>"

    [record] = parse_vevents(build_vevent(description=description)).records

    assert record.description == "Grüße\naus Au\n\nEnde"


def test_conditional_markup_from_word_is_dropped():
    description = "<p><![if !supportLists]>1.<![endif]> Teil<![x]></p>"

    assert parse_vevents(build_vevent(description=description)).records[0].description == "1. Teil"


def test_angle_brackets_in_plain_text_are_kept():
    [record] = parse_vevents(build_vevent(summary="Kurs <Anfänger> & mehr")).records

    assert record.title == "Kurs <Anfänger> & mehr"


def test_line_folded_inside_an_umlaut_is_read():
    content = build_calendar(build_vevent(summary="Bühne")).replace(b"\xc3\xbc", b"\xc3\r\n \xbc")

    assert parse_file("calendar", content).records[0].title == "Bühne"


@pytest.mark.parametrize("line_break", [b"\r\n", b"\n", b"\r"])
def test_space_before_a_fold_is_kept(line_break):
    content = build_calendar(build_vevent(summary="Offene \r\n Bühne")).replace(b"\r\n", line_break)

    assert parse_file("calendar", content).records[0].title == "Offene Bühne"


def test_image_property_gives_the_image():
    [record] = parse_vevents(build_vevent("IMAGE;VALUE=URI:https://example.org/a.jpg")).records

    assert record.image_urls == ("https://example.org/a.jpg",)


def test_private_event_is_left_out():
    assert parse_vevents(build_vevent("CLASS:PRIVATE")).records == []


@pytest.mark.parametrize(
    ("line", "cause"),
    [
        ("DTSTART:tomorrow", "The date or the recurrence rule is invalid"),
        ("DTEND:99991231T235959", "The date or the recurrence rule is invalid"),
        ("DTEND:20270410T020000", "The end is before the start."),
        ("DURATION:-PT1H", "The end is before the start."),
        ("RRULE:FREQ=SOMETIMES", "The date or the recurrence rule is invalid"),
        ("DTSTART;TZID=Isar/Ufer:20270410T190000", "The time zone “Isar/Ufer” is unknown."),
        ("RRULE:FREQ=SECONDLY", "The event repeats more than 24 times a day."),
        ("RRULE:FREQ=DAILY;INTERVAL=0", "The event repeats more than 24 times a day."),
    ],
)
def test_malformed_event_is_reported_and_others_are_read(line, cause):
    result = parse_vevents(build_vevent(line, uid="bad", summary="Kaputt"), build_vevent())

    assert [record.title for record in result.records] == ["Lesung"]
    assert str(result.problems[0]).startswith(f"Kaputt: {cause}")


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "The file is empty"),
        (b"<html>Log in</html>", "not an iCalendar file"),
        (build_calendar(build_vevent())[:-20], "The calendar is incomplete"),
        (build_calendar(*[build_vevent()] * 20_001), "more than 20000 entries"),
        (bytes(20 * 1024 * 1024 + 1), "larger than 20 MB"),
    ],
    ids=["empty", "html", "truncated", "record-limit", "size-limit"],
)
def test_unusable_file_is_refused(content, cause):
    with pytest.raises(ImportRefusedError, match=cause):
        parse_file("calendar", content)


def test_more_than_100000_occurrences_are_refused():
    vevents = [build_vevent(uid=index, rrule="FREQ=HOURLY") for index in range(13)]

    with pytest.raises(ImportRefusedError, match="more than 100000 dates"):
        parse_vevents(*vevents)
