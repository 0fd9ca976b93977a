"""Reads numbers in German and English notation."""

import re
from decimal import Decimal

UNITS = re.compile(r"€|euro?|m²|m2|qm|sqm|zimmer|zi\.|rooms?|monate?|months?|^ca\.", re.IGNORECASE)
# No value here has three decimals, so three digits after a separator are a group of thousands.
NUMBER = re.compile(
    r"(?P<whole>[1-9]\d{0,2}(?P<group>[.,' ’])\d{3}(?:(?P=group)\d{3})*|\d+)"
    r"(?:(?!(?P=group))[.,](?:(?P<fraction>\d{1,2}|\d{4,9})|[-–]{1,2}))?"
)
SCIENTIFIC_NUMBER = re.compile(r"\d([.,]\d+)?E[+-]\d\d")


def parse_decimal(text: str) -> Decimal | None:
    """Return the non-negative number in `text`, such as "1.250,50 €", or None if there is none."""
    digits = UNITS.sub("", text).strip()
    if match := NUMBER.fullmatch(digits):
        whole = re.sub(r"\D", "", match["whole"])
        return Decimal(f"{whole}.{match['fraction'] or ''}")
    if SCIENTIFIC_NUMBER.fullmatch(digits):
        return Decimal(digits.replace(",", "."))
    return None
