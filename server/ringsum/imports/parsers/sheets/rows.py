"""Turns a table into records and collects a problem for every invalid cell."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field, replace
from functools import partial
from typing import Any, TypeVar

from django.utils.translation import gettext_noop

from ringsum.imports.parsers.sheets.columns import Column, find_column, has_non_monthly_unit
from ringsum.imports.parsers.sheets.tables import read_table
from ringsum.imports.parsers.sheets.values import parse_choice
from ringsum.imports.parsers.text import build_key, clean_line, truncate_text
from ringsum.imports.problems import ImportRefusedError, InvalidValueError, Problem
from ringsum.imports.records import ParseResult, Record

RecordT = TypeVar("RecordT", bound=Record)
MISSING_VALUE_MESSAGE = gettext_noop("A value is required.")


@dataclass(frozen=True, slots=True)
class CityLookup:
    ids_by_label: Mapping[str, str]
    names: str
    default_id: str | None = None


@dataclass(slots=True)
class Row:
    number: int
    texts: dict[str, str]
    headers: Mapping[str, str]
    cities: CityLookup
    problems: list[Problem] = field(default_factory=list)

    def read_value(self, name: str, parse: Callable[[str], Any]) -> Any:
        """Return the parsed cell, or None if it is empty or invalid."""
        if not self.texts.get(name):
            return None
        try:
            return parse(clean_line(self.texts[name]))
        except InvalidValueError as error:
            self.add_problem(name, error.problem)
            return None

    def read_city_id(self, *, is_required: bool) -> str | None:
        if not self.texts.get("city"):
            if is_required and not self.cities.default_id:
                self.add_problem("city", Problem(MISSING_VALUE_MESSAGE))
            return self.cities.default_id
        parse = partial(parse_choice, choices=self.cities.ids_by_label, examples=self.cities.names)
        city_id: str | None = self.read_value("city", parse)
        return city_id

    def build_keys(self, *identity: object) -> dict[str, Any]:
        """Key by the ID column if filled, and otherwise by `identity`."""
        identity_key = build_key(*identity)
        key = build_key(self.texts["id"]) if self.texts.get("id") else identity_key
        return {"key": key, "fallback_key": identity_key}

    def add_problem(self, name: str, problem: Problem) -> None:
        params = {
            key: truncate_text(value, 300) if isinstance(value, str) else value
            for key, value in problem.params.items()
        }
        self.problems.append(
            replace(problem, params=params, row=self.number, column=self.headers.get(name, ""))
        )


def parse_rows(
    content: bytes,
    columns: tuple[Column, ...],
    cities: CityLookup,
    build_record: Callable[[Row], RecordT],
) -> ParseResult[RecordT]:
    """`build_record` may receive invalid rows; its result is dropped if the row has problems."""
    table = read_table(content, columns)
    indexes = map_column_indexes(table.header, columns)
    headers = {column.name: column.german for column in columns}
    headers |= {name: table.header[index] for name, index in indexes.items()}
    result: ParseResult[RecordT] = ParseResult(
        ignored_columns=[
            header
            for index, header in enumerate(table.header)
            if header and index not in indexes.values()
        ]
    )
    row_numbers_by_key: dict[str, int] = {}
    for number, cells in table.rows:
        if any(cells[len(table.header) :]):
            message = gettext_noop("The row has more cells than the header has columns.")
            result.problems.append(Problem(message, row=number))
            continue
        texts = {name: cells[index] for name, index in indexes.items() if index < len(cells)}
        texts = {name: text for name, text in texts.items() if text not in {"-", "–"}}
        if not any(texts.values()):
            continue
        row = Row(number, texts, headers, cities)
        for column in columns:
            if column.is_required and not any(
                map(texts.get, [column.name, column.substitute_name])
            ):
                name = column.name if column.name in indexes else column.substitute_name
                row.add_problem(name, Problem(MISSING_VALUE_MESSAGE))
        record = replace(build_record(row), row=number)
        if not row.problems and record.key in row_numbers_by_key:
            message = gettext_noop(
                "This is the same entry as row %(number)s. Delete one, or give each its own ID."
            )
            row.add_problem("", Problem(message, {"number": row_numbers_by_key[record.key]}))
        if row.problems:
            result.problems.extend(row.problems)
        else:
            row_numbers_by_key[record.key] = number
            result.records.append(record)
    return result


def map_column_indexes(header: list[str], columns: tuple[Column, ...]) -> dict[str, int]:
    indexes: dict[str, int] = {}
    for index, text in enumerate(header):
        column = find_column(text, columns)
        if column and column.is_monthly and has_non_monthly_unit(text):
            raise ImportRefusedError(
                gettext_noop("The column “%(name)s” is no monthly amount. Convert or delete it."),
                name=text,
            )
        if column and column.name in indexes:
            raise ImportRefusedError(
                gettext_noop("The columns “%(first)s” and “%(second)s” mean the same. Keep one."),
                first=header[indexes[column.name]],
                second=text,
            )
        if column:
            indexes[column.name] = index
    missing_labels = [
        column.label
        for column in columns
        if column.is_required and not indexes.keys() & {column.name, column.substitute_name}
    ]
    if missing_labels:
        raise ImportRefusedError(
            gettext_noop("These columns are missing: %(names)s."), names=", ".join(missing_labels)
        )
    return {
        column.name: indexes[column.name]
        for column in columns
        if column.name in indexes
        and (not column.prerequisite_name or column.prerequisite_name in indexes)
    }
