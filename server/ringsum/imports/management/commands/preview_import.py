import json
import re
from dataclasses import asdict
from datetime import date
from decimal import Decimal
from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from ringsum.imports.limits import MAX_FILE_BYTES
from ringsum.imports.models import ImportKind
from ringsum.imports.parsers.files import parse_file
from ringsum.imports.problems import ImportRefusedError
from ringsum.imports.records import ENERGY_FIELDS, ArticleRecord, EventRecord, ListingRecord, Record

INTERNAL_FIELDS = {"key", "fallback_key", "group_key", "row", "is_recurring", "is_daily_series"}
API_ENERGY_NAMES = {"energy_certificate_type": "type", "energy_issued_on": "issued_on"}


class Command(BaseCommand):
    help = "Print the records of FILE as JSON under the API's field names. Saves nothing."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("kind", choices=ImportKind.values)
        parser.add_argument("file", type=Path)
        parser.add_argument(
            "--from",
            dest="first_day",
            type=date.fromisoformat,
            help="first day of a calendar's window (default: today)",
        )
        parser.add_argument(
            "--to",
            dest="end_day",
            type=date.fromisoformat,
            help="exclusive end of a calendar's window (default: 12 months later)",
        )

    def handle(
        self, *, kind: str, file: Path, first_day: date | None, end_day: date | None, **options: Any
    ) -> None:
        if first_day and end_day and end_day <= first_day:
            raise CommandError(f"--to {end_day} must be after --from {first_day}")
        try:
            with file.open("rb") as stream:
                content = stream.read(MAX_FILE_BYTES + 1)
            result = parse_file(kind, content, first_day=first_day, end_day=end_day)
        except OSError as error:
            raise CommandError(f"Cannot read {file}: {error.strerror}") from error
        except ImportRefusedError as error:
            raise CommandError(str(error.problem)) from error
        records = [serialize_record(record) for record in result.records]
        self.stdout.write(json.dumps(records, indent=2))
        if result.ignored_columns:
            self.stderr.write(f"Ignored columns: {', '.join(result.ignored_columns)}")
        if result.problems:
            raise CommandError("\n".join(map(str, result.problems)))


def serialize_record(record: Record) -> dict[str, Any]:
    values = {name: value for name, value in asdict(record).items() if name not in INTERNAL_FIELDS}
    image_urls = values.pop("image_urls")
    if isinstance(record, ListingRecord):
        del values["title"]
        values |= {"rent_total": record.rent_base + record.rent_extras, "photos": image_urls}
        certificate = {API_ENERGY_NAMES.get(name, name): values.pop(name) for name in ENERGY_FIELDS}
        values["energy_certificate"] = (
            serialize_values(certificate) if certificate["type"] else None
        )
    elif isinstance(record, EventRecord | ArticleRecord):
        values["image_url"] = next(iter(image_urls), None)
    return serialize_values(values)


def serialize_values(values: dict[str, Any]) -> dict[str, Any]:
    return {convert_to_camel_case(name): serialize_value(value) for name, value in values.items()}


def convert_to_camel_case(name: str) -> str:
    return re.sub(r"_(.)", lambda match: match[1].upper(), name)


def serialize_value(value: object) -> object:
    if isinstance(value, Decimal):
        return float(value)
    if isinstance(value, date):
        return value.isoformat()
    return None if value == "" else value
