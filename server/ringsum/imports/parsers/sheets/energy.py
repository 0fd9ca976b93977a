"""Reads the energy certificate columns of housing sheets."""

import re
from decimal import Decimal
from functools import partial
from typing import Any

from django.utils.translation import gettext_noop

from ringsum.housing.models import ENERGY_CLASSES
from ringsum.imports.parsers.labels import ENERGY_CERTIFICATE_LABELS
from ringsum.imports.parsers.sheets.dates import parse_day
from ringsum.imports.parsers.sheets.rows import Row
from ringsum.imports.parsers.sheets.values import (
    UNKNOWN_CHOICE_MESSAGE,
    parse_choice,
    parse_integer,
    parse_line,
    parse_number,
)
from ringsum.imports.problems import InvalidValueError, Problem
from ringsum.imports.records import ENERGY_FIELDS

MAX_HEATING_SOURCE_LENGTH = 80

parse_certificate_type = partial(
    parse_choice,
    choices=ENERGY_CERTIFICATE_LABELS,
    examples="Bedarfsausweis, Verbrauchsausweis, liegt nicht vor, nicht erforderlich",
)
parse_heating_source = partial(parse_line, max_length=MAX_HEATING_SOURCE_LENGTH)
parse_construction_year = partial(parse_integer, minimum=1000, maximum=2100)


def read_energy_certificate(row: Row) -> dict[str, Any]:
    """Return keyword arguments for `ListingRecord`."""
    if not row.texts.get("energy_certificate_type") and any(map(row.texts.get, ENERGY_FIELDS)):
        message = gettext_noop(
            "Energy data needs the type of certificate, such as “Bedarfsausweis” or “none”."
        )
        row.add_problem("energy_certificate_type", Problem(message))
    return {
        "energy_certificate_type": row.read_value("energy_certificate_type", parse_certificate_type)
        or "",
        "energy_issued_on": row.read_value("energy_issued_on", parse_day),
        "final_energy": row.read_value("final_energy", parse_energy_value),
        "primary_energy": row.read_value("primary_energy", parse_energy_value),
        "heating_source": row.read_value("heating_source", parse_heating_source) or "",
        "construction_year": row.read_value("construction_year", parse_construction_year),
        "energy_class": row.read_value("energy_class", parse_energy_class) or "",
    }


def parse_energy_value(text: str) -> Decimal:
    number_text = re.sub(r"(?i)\s*kwh.*", "", text)
    return parse_number(number_text, minimum=0, maximum=2000, decimal_places=1)


def parse_energy_class(text: str) -> str:
    """`parse_choice` ignores punctuation, so it cannot tell "A+" from "A"."""
    energy_class = text.upper().replace(" ", "")
    if energy_class not in ENERGY_CLASSES:
        raise InvalidValueError(
            UNKNOWN_CHOICE_MESSAGE, value=text, examples=", ".join(ENERGY_CLASSES)
        )
    return energy_class
