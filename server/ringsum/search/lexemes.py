"""Matches the starts and ends of words through a tsvector, which needs no recheck of the text.

A tsquery matches only prefixes, so the vector also holds each word reversed.
"""

from collections.abc import Iterable

from django.contrib.postgres.search import SearchQuery, SearchVectorField
from django.db.models import Func

REVERSAL_MARKER = "<"


class Lexemes(Func):
    """Turns the index text " jazz club " into the lexemes jazz, club, <zzaj and <bulc."""

    template = (
        "array_to_tsvector(array_remove(string_to_array("
        f"%(expressions)s || replace(rtrim(reverse(%(expressions)s)), ' ', ' {REVERSAL_MARKER}')"
        ", ' '), ''))"
    )
    output_field = SearchVectorField()


class LexemeQuery(SearchQuery):
    """A tsquery literal. Unlike `to_tsquery`, the cast does not split tokens such as "1e5a"."""

    template = "%(expressions)s::tsquery"


def build_lexeme_query(patterns_by_term: Iterable[list[str]]) -> LexemeQuery:
    """Match the index text that contains one pattern of each term.

    A pattern is an alphanumeric string with a space on one side or both.
    """
    clauses = (" | ".join(map(_convert_pattern, patterns)) for patterns in patterns_by_term)
    return LexemeQuery(" & ".join(f"({clause})" for clause in clauses))


def _convert_pattern(pattern: str) -> str:
    word = pattern.strip()
    if not pattern.startswith(" "):
        return f"'{REVERSAL_MARKER}{word[::-1]}':*"
    return f"'{word}'" if pattern.endswith(" ") else f"'{word}':*"
