from datetime import date, datetime, time
from decimal import Decimal
from io import BytesIO

import openpyxl
import pytest

from ringsum.imports.parsers.files import parse_file
from ringsum.imports.problems import ImportRefusedError
from tests.imports.builders import (
    EVENT_CELLS,
    LISTING_CELLS,
    build_csv,
    build_workbook,
    parse_listing,
)

pytestmark = pytest.mark.usefixtures("cities")


def parse_event(cells):
    return parse_file("events", build_csv(EVENT_CELLS, cells))


@pytest.mark.parametrize(
    "text",
    ["1.250,00 €", "1250", "1.250", "1.250,-", "1,250.00", "€ 1 250", "1250.0 EUR", "1,25E+03"],
)
def test_rent_is_read_in_german_and_english_notation(text):
    assert parse_listing({"Kaltmiete": text}).records[0].rent_base == Decimal("1250.00")


@pytest.mark.parametrize("text", ["3.6.2027", "03.06.27", "2027-06-03", "Do., 3. Juni 2027"])
def test_date_is_read(text):
    assert parse_listing({"Frei ab": text}).records[0].available_from == date(2027, 6, 3)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ab 12,50 €", (Decimal("12.50"), False)),
        ("8 - 15 €", (Decimal(8), False)),
        ("Eintritt frei", (None, True)),
        ("0,00", (None, True)),
        ("", (None, False)),
        ("Spende", (None, False)),
    ],
)
def test_price_is_read(text, expected):
    [record] = parse_event({"Preis": text}).records

    assert (record.price_min, record.is_free) == expected


@pytest.mark.parametrize(
    ("start", "end", "expected_end"),
    [
        ("10.04.2027 22:00", "03:00", "2027-04-11T01:00:00+00:00"),
        ("28.03.2027 22:00", "02:00", "2027-03-29T00:00:00+00:00"),
        ("10.04.2027 19:00", "22.30", "2027-04-10T20:30:00+00:00"),
        ("10.04.2027 19:00", "22.10 Uhr", "2027-04-10T20:10:00+00:00"),
        ("10.04.2027 19 Uhr", "24:00", "2027-04-10T22:00:00+00:00"),
        ("17.09.2027", "20.09.2027", "2027-09-20T22:00:00+00:00"),
        ("17.09.2027", "", "2027-09-17T22:00:00+00:00"),
    ],
)
def test_end_is_read(start, end, expected_end):
    [record] = parse_event({"Beginn": start, "Ende": end}).records

    assert record.ends_at.isoformat() == expected_end


@pytest.mark.parametrize(
    ("column", "text", "cause"),
    [
        ("Titel", "", "A value is required."),
        ("Beginn", "31.04.2027", "“31.04.2027” is not a date."),
        ("Beginn", "04/05/2027", "In “04/05/2027”, day and month are ambiguous."),
        ("Beginn", "28.03.2027 02:30", "28.03.2027 02:30 does not exist"),
        ("Beginn", "19:00", "The date is missing."),
        ("Beginn", "0001-01-01 00:00", "“0001-01-01 00:00” is not a date."),
        ("Ende", "31.12.9999 24:00", "“31.12.9999 24:00” is not a date."),
        ("Ende", "09.04.2027", "The end is before the start."),
        ("Ende", "12.04", "“12.04” can be a time or a date."),
        ("Stadt", "Hamburg", "“Hamburg” is unknown. Use one of: München"),
        ("Preis", "günstig", "“günstig” is not a price"),
        ("Link", "javascript:run()", "“javascript:run()” is not a link"),
        ("Koordinaten", "48.1", "“48.1” is not a position."),
    ],
)
def test_invalid_cell_names_row_column_and_cause(column, text, cause):
    result = parse_event({column: text})

    [problem] = result.problems
    assert result.records == []
    assert str(problem).startswith(f"Row 2, column “{column}”: {cause}")


@pytest.mark.parametrize("cells", [{"Datum": "11.04.2027"}, {"Uhrzeit": "20:00"}])
def test_contradicting_start_columns_are_reported(cells):
    [problem] = parse_event(cells).problems

    assert str(problem) == "Row 2, column “Beginn”: Another column gives a different date or time."


@pytest.mark.parametrize(
    "cells",
    [
        {"Datum": "10.04.2027", "Beginn": "20.10"},
        {"Datum": "10.04.2027 00:00", "Beginn": "20:10"},
        {"Beginn": "10.04.2027 00:00", "Uhrzeit": "20:10"},
        {"Beginn": "10.04.2027 20:10", "Datum": "10.04.2027", "Uhrzeit": "20:10"},
    ],
)
def test_start_is_combined_from_its_columns(cells):
    assert parse_event(cells).records[0].starts_at.isoformat() == "2027-04-10T18:10:00+00:00"


@pytest.mark.parametrize("text", ["3 Monate", "3"])
def test_deposit_in_monthly_rents_is_reported(text):
    [problem] = parse_listing({"Kaution": text}).problems

    assert problem.cause == f"“{text}” looks like a number of monthly rents. Write it in euros."


def test_temporary_listing_needs_minimum_months():
    [problem] = parse_listing({"Art": "Auf Zeit"}).problems

    assert problem.column == "Mindestmonate"


def test_windows_file_with_title_rows_counts_rows_as_excel_does():
    content = "Angebote;;\r\n;;\r\n" + build_csv(LISTING_CELLS, {}, {"Zimmer": "viele"}).decode()

    result = parse_file("housing", content.encode("cp1252"))

    assert (result.records[0].city_id, result.problems[0].row) == ("muenchen", 5)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("title", ["€", "Café <meta charset=windows-1252>"])
def test_text_is_read_in_each_encoding(title, encoding):
    content = f"Titel;Beginn\n{title};1.4.2027".encode(encoding)

    assert parse_file("events", content).records[0].title == title


@pytest.mark.parametrize("encoding", ["mac_roman", "cp850"])
@pytest.mark.parametrize("title", ["Märchen", "Führung"])
def test_macintosh_or_dos_encoding_is_refused(title, encoding):
    content = f"Titel;Beginn\n{title};1.4.2027".encode(encoding)

    with pytest.raises(ImportRefusedError, match="UTF-8 or Windows encoding"):
        parse_file("events", content)


@pytest.mark.parametrize(
    "header",
    ["Kaltmiete (pro Woche)", "Kaltmiete (jährlich)", "Kaltmiete/m²", "Base rent (weekly)"],
)
def test_rent_column_in_another_unit_is_refused(header):
    content = build_csv(LISTING_CELLS).replace(b"Kaltmiete", header.encode())

    with pytest.raises(ImportRefusedError, match="is no monthly amount"):
        parse_file("housing", content)


def test_rent_column_per_month_is_read():
    content = build_csv(LISTING_CELLS, {"Kaltmiete": "780"})

    result = parse_file("housing", content.replace(b"Kaltmiete", b"Kaltmiete (pro Monat)"))

    assert result.records[0].rent_base == 780


def test_english_file_with_commas_is_read():
    content = b'Title,City,Date,Time,Price (EUR)\n"Rock, live",Nuremberg,2027-04-10,7:30 PM,9.50'

    [record] = parse_file("events", content).records

    assert (record.title, record.city_id) == ("Rock, live", "nuernberg")
    assert record.starts_at.isoformat() == "2027-04-10T17:30:00+00:00"


def test_workbook_with_typed_cells_is_read():
    content = build_workbook(
        ["Titel", "Datum", "Uhrzeit", "Preis", "Breitengrad", "Längengrad"],
        ["Lesung", datetime.fromisoformat("2027-04-10"), time(19, 30), 12.125, 48.137, 11.575],
    )

    [record] = parse_file("events", content).records

    assert record.starts_at.isoformat() == "2027-04-10T17:30:00+00:00"
    assert (record.price_min, record.lat) == (Decimal("12.13"), 48.137)


def test_unknown_column_is_listed():
    assert parse_event({"Notiz": "intern"}).ignored_columns == ["Notiz"]


def test_row_with_only_a_note_is_not_an_entry():
    result = parse_file("events", b"Titel;Beginn;Notiz\nKino;10.04.2027;\n;;Stand Mai")

    assert (len(result.records), result.problems) == (1, [])


def test_repeated_row_is_reported():
    [problem] = parse_file("events", build_csv(EVENT_CELLS, {}, {})).problems

    assert str(problem).startswith("Row 3: This is the same entry as row 2.")


def test_unquoted_delimiter_is_reported():
    [problem] = parse_event({"Titel": "Rock; live"}).problems

    assert str(problem) == "Row 2: The row has more cells than the header has columns."


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"Titel;Stadt\nLesung;Augsburg", "These columns are missing: Beginn"),
        (b"Lesung;10.04.2027", "No header row was found"),
        (b'Titel;Beginn\n"Lesung;10.04.2027\nKino;11.04.2027', "Row 2 has a misplaced"),
        (b"PK\x03\x04broken", "not a readable Excel workbook"),
        (b"Titel;Beginn\n" + b"Lesung;10.04.2027\n" * 20_001, "more than 20000 entries"),
    ],
    ids=["missing-column", "no-header", "open-quote", "broken-workbook", "record-limit"],
)
def test_unusable_file_is_refused(content, cause):
    with pytest.raises(ImportRefusedError, match=cause):
        parse_file("events", content)


@pytest.mark.parametrize("language", ["de", "en"])
@pytest.mark.parametrize("kind", ["events", "housing", "venues"])
def test_every_template_column_is_recognised(editor_client, kind, language):
    url = f"/admin/imports/upload/template/{kind}/"
    content = editor_client.get(url, headers={"Accept-Language": language}).content

    assert openpyxl.load_workbook(BytesIO(content)).active.max_column >= 5
    assert parse_file(kind, content).ignored_columns == []
