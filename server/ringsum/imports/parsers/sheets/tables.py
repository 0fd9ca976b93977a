"""Reads CSV and XLSX files into rows of text under a recognised header."""

import csv
import io
import re
import zipfile
import zlib
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from itertools import islice
from typing import Any

import openpyxl
from django.utils.translation import gettext_noop

from ringsum.imports.limits import MAX_UNPACKED_WORKBOOK_BYTES
from ringsum.imports.parsers.sheets.columns import Column, find_column
from ringsum.imports.parsers.text import clean_line, clean_paragraphs, decode_text
from ringsum.imports.problems import ImportRefusedError, check_record_count

DELIMITERS = (";", ",", "\t", "|")
HEADER_SEARCH_ROW_COUNT = 30
MIN_HEADER_MATCH_COUNT = 2
MAX_WORKSHEET_COLUMN_COUNT = 100
ZIP_SIGNATURE = b"PK\x03\x04"
LEGACY_EXCEL_SIGNATURE = b"\xd0\xcf\x11\xe0"
# openpyxl passes on the errors of the ZIP and XML layers, and of its own type checks.
WORKBOOK_ERRORS = (
    *(zipfile.BadZipFile, zlib.error, EOFError, OSError, RuntimeError),
    *(SyntaxError, LookupError, TypeError, ValueError),
)

NumberedRows = Iterator[tuple[int, list[str]]]


@dataclass(frozen=True, slots=True)
class Table:
    header: list[str]
    rows: list[tuple[int, list[str]]]


def read_table(content: bytes, columns: tuple[Column, ...]) -> Table:
    """Return the header that names most of `columns`, and the non-empty rows below it."""
    if content.startswith(LEGACY_EXCEL_SIGNATURE):
        raise ImportRefusedError(
            gettext_noop("Old or password-protected Excel files cannot be read. Save as XLSX.")
        )
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content, columns)
    text = decode_text(content)
    candidates = [
        (find_header(read_csv_rows(text, delimiter, is_strict=False), columns), delimiter)
        for delimiter in DELIMITERS
    ]
    (match_count, header_number), delimiter = max(candidates, key=lambda item: item[0][0])
    if match_count < MIN_HEADER_MATCH_COUNT:
        raise build_missing_header_error(columns)
    return collect_table(read_csv_rows(text, delimiter, is_strict=True), header_number)


def read_csv_rows(text: str, delimiter: str, *, is_strict: bool) -> NumberedRows:
    reader = csv.reader(
        io.StringIO(re.sub(r'"[ \t]+(?=\r?$)', '"', text, flags=re.MULTILINE), newline=""),
        delimiter=delimiter,
        skipinitialspace=True,
        strict=is_strict,
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, cells
    except csv.Error as error:
        if is_strict:
            raise ImportRefusedError(
                gettext_noop("Row %(number)s has a misplaced or unclosed quotation mark."),
                number=row_number + 1,
            ) from error


def read_workbook(content: bytes, columns: tuple[Column, ...]) -> Table:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            if sum(item.file_size for item in archive.infolist()) > MAX_UNPACKED_WORKBOOK_BYTES:
                raise ImportRefusedError(
                    gettext_noop("The workbook is too large. Split it into smaller files.")
                )
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        tables = {}
        for worksheet in workbook.worksheets:
            match_count, header_number = find_header(read_worksheet_rows(worksheet), columns)
            if worksheet.sheet_state == "visible" and match_count >= MIN_HEADER_MATCH_COUNT:
                rows = read_worksheet_rows(worksheet)
                tables[worksheet.title] = collect_table(rows, header_number)
    except WORKBOOK_ERRORS as error:
        raise ImportRefusedError(
            gettext_noop("The file is not a readable Excel workbook. Save it as XLSX or CSV.")
        ) from error
    if not tables:
        raise build_missing_header_error(columns)
    filled_names = [name for name, table in tables.items() if table.rows]
    if len(filled_names) > 1:
        raise ImportRefusedError(
            gettext_noop("Several worksheets hold entries (%(names)s). Keep one per file."),
            names=", ".join(filled_names),
        )
    return max(tables.values(), key=lambda table: len(table.rows))


def read_worksheet_rows(worksheet: Any) -> NumberedRows:
    # Some exporters declare wrong dimensions, which would cut off rows.
    worksheet.reset_dimensions()
    for row_number, cells in enumerate(worksheet.iter_rows(), start=1):
        yield row_number, [format_cell(cell) for cell in cells[:MAX_WORKSHEET_COLUMN_COUNT]]


def format_cell(cell: Any) -> str:
    """Return text that the CSV value parsers read back to the same value."""
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, datetime):
        shows_time = value.time() != time.min or "h" in cell.number_format.lower()
        return value.isoformat(" ", "seconds") if shows_time else value.date().isoformat()
    if isinstance(value, timedelta):
        value = (datetime.min + value % timedelta(days=1)).time()  # noqa: DTZ901
    if isinstance(value, time):
        return value.isoformat("seconds")
    if isinstance(value, float):
        text = f"{value:.7f}".rstrip("0").removesuffix(".")
        # Three decimals would read as a group of thousands.
        return f"{text}0" if re.search(r"\.\d{3}$", text) else text
    return str(value)


def find_header(rows: NumberedRows, columns: tuple[Column, ...]) -> tuple[int, int]:
    """Return the highest count of recognised columns in one row, and that row's number."""
    matches = [
        (len({find_column(cell, columns) for cell in cells} - {None}), row_number)
        for row_number, cells in islice(rows, HEADER_SEARCH_ROW_COUNT)
    ]
    return max(matches, key=lambda match: match[0], default=(0, 0))


def collect_table(rows: Iterable[tuple[int, list[str]]], header_number: int) -> Table:
    header: list[str] = []
    data_rows = []
    for row_number, cells in rows:
        if row_number == header_number:
            header = [clean_line(cell) for cell in cells]
        elif row_number > header_number and any(cells):
            texts = [clean_paragraphs(cell) for cell in cells]
            if any(texts) and texts != header:
                data_rows.append((row_number, texts))
                check_record_count(len(data_rows))
    return Table(header, data_rows)


def build_missing_header_error(columns: tuple[Column, ...]) -> ImportRefusedError:
    return ImportRefusedError(
        gettext_noop("No header row was found. It needs columns such as %(names)s."),
        names=", ".join(column.label for column in columns if column.is_required),
    )
