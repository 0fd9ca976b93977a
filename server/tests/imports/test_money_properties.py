from contextlib import suppress
from decimal import Decimal

from hypothesis import HealthCheck, assume, given, seed, settings
from hypothesis import strategies as st

from ringsum.imports.parsers.sheets.values import UNKNOWN_PRICE_WORDS, parse_number, parse_price
from ringsum.imports.parsers.text import fold_text
from ringsum.imports.problems import InvalidValueError

SEED = 20270111
MAX_AMOUNT = 9_999_999
# The deadline and the too_slow check measure wall-clock time, which depends on the machine's load.
property_settings = settings(
    database=None, deadline=None, suppress_health_check=[HealthCheck.too_slow], max_examples=300
)

amounts = st.decimals(0, MAX_AMOUNT, places=2)
prices = st.decimals(Decimal("0.01"), 999, places=2)
# Pairs of the thousands separator and the decimal separator.
notations = st.sampled_from([".,", ",.", " ,", "'.", "’.", ("", ","), ("", ".")])
currency_templates = st.sampled_from(["{}", "{} €", "{}€", "€ {}", "{} EUR", "{} Euro"])


def format_amount(amount, notation, decimal_places=2):
    separators = {",": notation[0], ".": notation[1]}
    return f"{amount:,.{decimal_places}f}".translate(str.maketrans(separators))


def parse_amount(text):
    return parse_number(text, minimum=0, maximum=MAX_AMOUNT, decimal_places=2)


@seed(SEED)
@property_settings
@given(amounts, notations, currency_templates)
def test_amount_with_cents_round_trips_in_every_notation(amount, notation, template):
    assert parse_amount(template.format(format_amount(amount, notation))) == amount


@seed(SEED)
@property_settings
@given(st.integers(0, MAX_AMOUNT), notations, currency_templates)
def test_thousands_separator_is_never_read_as_decimal_separator(amount, notation, template):
    text = format_amount(amount, notation, decimal_places=0)

    assert parse_amount(template.format(text)) == amount


@seed(SEED)
@property_settings
@given(prices, prices, notations, st.sampled_from(["-", " - ", " – ", " / ", " bis ", " to "]))
def test_price_range_gives_its_lower_price(first, second, notation, separator):
    text = separator.join(format_amount(price, notation) for price in (first, second))

    assert parse_price(f"{text} €") == min(first, second)


@seed(SEED)
@property_settings
@given(st.text("0123456789.,-–/ €'") | st.text())
def test_any_text_is_a_price_in_range_or_an_invalid_value(text):
    assume(fold_text(text) not in UNKNOWN_PRICE_WORDS)

    with suppress(InvalidValueError):
        assert 0 <= parse_price(text) <= 999
