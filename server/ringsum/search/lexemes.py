"""Matches the starts and ends of words through a tsvector, which needs no recheck of the text.

A tsquery matches only prefixes, so the vector also holds each word reversed.
"""

from collections.abc import Iterable

from django.contrib.postgres.search import SearchVectorField
from django.db.models import Func
from django.db.models.lookups import PostgresOperatorLookup

from ringsum.search.cities import find_city_ids

REVERSAL_MARKER = "<"
CITY_MARKER = "@"


class Lexemes(Func):
    """Turns the index text " jazz club " into the lexemes jazz, club, <zzaj and <bulc."""

    template = (
        "array_to_tsvector(array_remove(string_to_array("
        f"%(expressions)s || replace(rtrim(reverse(%(expressions)s)), ' ', ' {REVERSAL_MARKER}')"
        ", ' '), ''))"
    )
    output_field = SearchVectorField()


class CityLexeme(Func):
    """Turns the city id "passau" into the lexeme @passau."""

    template = f"array_to_tsvector(ARRAY['{CITY_MARKER}' || %(expressions)s])"
    output_field = SearchVectorField()


@SearchVectorField.register_lookup
class MatchesQuery(PostgresOperatorLookup):
    """Takes a tsquery literal. Unlike `to_tsquery`, this does not split tokens such as "1e5a"."""

    lookup_name = "matches"
    postgres_operator = "@@"


def build_lexeme_query(patterns_by_term: Iterable[list[str]]) -> str:
    """Return a tsquery for the headings that contain one pattern of each term.

    A pattern is an alphanumeric string with a space on one side or both.
    """
    return " & ".join(map(_build_clause, patterns_by_term))


def _build_clause(patterns: list[str]) -> str:
    city_lexemes = [f"'{CITY_MARKER}{city_id}'" for city_id in find_city_ids(patterns)]
    return f"({' | '.join([*map(_convert_pattern, patterns), *city_lexemes])})"


def _convert_pattern(pattern: str) -> str:
    word = pattern.strip()
    if not pattern.startswith(" "):
        return f"'{REVERSAL_MARKER}{word[::-1]}':*"
    return f"'{word}'" if pattern.endswith(" ") else f"'{word}':*"
