"""Parses the text of one cell. Each function raises `InvalidValueError` with the cause."""

import re
from collections.abc import Mapping
from decimal import ROUND_HALF_UP, Decimal

from django.core.exceptions import ValidationError
from django.core.validators import URLValidator
from django.utils.translation import gettext_noop

from ringsum.core.numbers import parse_decimal
from ringsum.imports.limits import MAX_URL_LENGTH
from ringsum.imports.parsers.text import clean_line, fold_text
from ringsum.imports.problems import InvalidValueError

UNKNOWN_CHOICE_MESSAGE = gettext_noop("“%(value)s” is unknown. Use one of: %(examples)s.")
UNKNOWN_PRICE_WORDS = {"spende", "auf spendenbasis", "unbekannt", "k a", "donation", "unknown"}
FREE_WORDS = {
    fold_text(word)
    for word in (
        *("frei", "kostenlos", "kostenfrei", "gratis", "umsonst", "Eintritt frei"),
        *("freier Eintritt", "free", "free entry", "free admission"),
    )
}


def parse_line(text: str, *, max_length: int) -> str:
    line = clean_line(text)
    if len(line) > max_length:
        raise InvalidValueError(
            gettext_noop("The text is longer than %(limit)s characters."), limit=max_length
        )
    return line


def parse_number(text: str, *, minimum: int, maximum: int, decimal_places: int) -> Decimal:
    number = parse_decimal(text)
    if number is None:
        raise InvalidValueError(
            gettext_noop("“%(value)s” is not a number. Write it like 12 or 1.250,50."), value=text
        )
    if not minimum <= number <= maximum:
        raise InvalidValueError(
            gettext_noop("“%(value)s” is not between %(minimum)s and %(maximum)s."),
            value=text,
            minimum=minimum,
            maximum=maximum,
        )
    return number.quantize(Decimal(10) ** -decimal_places, ROUND_HALF_UP)


def parse_integer(text: str, *, minimum: int, maximum: int) -> int:
    number = parse_number(text, minimum=minimum, maximum=maximum, decimal_places=2)
    if number != int(number):
        raise InvalidValueError(gettext_noop("“%(value)s” is not a whole number."), value=text)
    return int(number)


def parse_price(text: str) -> Decimal | None:
    """Return the lowest price, which is zero for a free event and None if there is no fixed one."""
    if fold_text(text) in UNKNOWN_PRICE_WORDS:
        return None
    if fold_text(text) in FREE_WORDS:
        return Decimal(0)
    amounts = re.split(
        r"(?<![.,-])\s*(?:[-–/]|bis|to)\s*(?=€?\s*\d)", re.sub(r"(?i)^(ab|from)\s*", "", text)
    )
    try:
        prices = [
            parse_number(amount, minimum=0, maximum=999, decimal_places=2) for amount in amounts
        ]
    except InvalidValueError as error:
        raise InvalidValueError(
            gettext_noop("“%(value)s” is not a price below 1000 €. Write it like 12,50 or “free”."),
            value=text,
        ) from error
    # "0 - 15 €" is not a free event.
    return min(filter(None, prices), default=Decimal(0))


def parse_choice(text: str, *, choices: Mapping[str, str], examples: str) -> str:
    """`choices` maps folded labels to values."""
    try:
        return choices[fold_text(text)]
    except KeyError:
        raise InvalidValueError(UNKNOWN_CHOICE_MESSAGE, value=text, examples=examples) from None


def parse_url(text: str) -> str:
    url = f"https://{text}" if text.lower().startswith("www.") else text
    try:
        URLValidator(schemes=["https"])(url)
    except ValidationError:
        raise InvalidValueError(
            gettext_noop("“%(value)s” is not a link that starts with https://."), value=text
        ) from None
    return "https" + parse_line(url, max_length=MAX_URL_LENGTH)[len("https") :]


def parse_urls(text: str) -> tuple[str, ...]:
    urls = re.split(r"[,;|]?\s+|[,;|](?=https?://)", text)
    return tuple(dict.fromkeys(parse_url(url) for url in urls if url.strip(",;|")))


def parse_degrees(text: str, *, maximum: int) -> float:
    if re.fullmatch(r"-?\d{1,3}([.,]\d+)?°?", text):
        degrees = float(text.replace(",", ".").removesuffix("°"))
        if abs(degrees) <= maximum:
            return degrees
    raise InvalidValueError(
        gettext_noop("“%(value)s” is not a coordinate. Write it like 48.137."), value=text
    )
