"""Finds a bounded set of candidate documents in PostgreSQL and ranks them."""

from enum import IntEnum
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet

from ringsum.search.lexemes import build_lexeme_query
from ringsum.search.terms import MatchLevel, Term

# Has the keys of CANDIDATE_FIELDS, and "series_id" for an event.
Candidate = dict[str, Any]
Candidates = QuerySet[Any, Candidate]

CANDIDATE_FIELDS = ["pk", "title", "heading", "text"]
# From the strongest to the weakest match. Any other match ranks below the last.
RANKS = [
    ("title", MatchLevel.WHOLE_WORD),
    ("title", MatchLevel.SUFFIX),
    ("title", MatchLevel.PREFIX),
    ("heading", MatchLevel.PREFIX),
    ("text", MatchLevel.PREFIX),
    ("title", MatchLevel.INFIX),
]


class Strength(IntEnum):
    NONE = 0
    WEAK = 1
    # A heading has every term at the start or end of a word.
    STRONG = 2


class Matches(NamedTuple):
    ids: list[UUID]
    strength: Strength


NO_MATCHES = Matches(ids=[], strength=Strength.NONE)


class RankedPattern(NamedTuple):
    rank: int
    field_name: str
    pattern: str


def find_matches(documents: Candidates, terms: list[Term], *, limit: int) -> Matches:
    """Return the best `documents` that contain all `terms`.

    The order of `documents` breaks ties, and selects the one document that represents a series.
    """
    # Taking only the first rows of two kinds of match keeps frequent terms fast, while weak
    # matches still cannot crowd out strong ones with a later date. The broader kind includes the
    # narrower one, so putting it first preserves the order of `documents`.
    strong_matches = list(_filter_by_heading(documents, terms, MatchLevel.PREFIX)[:limit])
    if len(strong_matches) == limit:
        word_matches = _filter_by_heading(documents, terms, MatchLevel.WHOLE_WORD)[:limit]
        candidates = [*strong_matches, *word_matches]
    else:
        candidates = [*_filter_by_text(documents, terms)[:limit], *strong_matches]
    if not candidates:
        return NO_MATCHES
    ids = [candidate["pk"] for candidate in _rank_candidates(candidates, terms)[:limit]]
    return Matches(ids, Strength.STRONG if strong_matches else Strength.WEAK)


def _filter_by_heading(documents: Candidates, terms: list[Term], level: MatchLevel) -> Candidates:
    query = build_lexeme_query(term.build_patterns(level) for term in terms)
    return documents.filter(heading_lexemes=query)


def _filter_by_text(documents: Candidates, terms: list[Term]) -> Candidates:
    # MatchLevel.INFIX has exactly one pattern for each term.
    patterns = [pattern for term in terms for pattern in term.build_patterns(MatchLevel.INFIX)]
    return documents.filter(*(Q(text__contains=pattern) for pattern in patterns))


def _rank_candidates(candidates: list[Candidate], terms: list[Term]) -> list[Candidate]:
    representatives: dict[UUID, Candidate] = {}
    for candidate in candidates:
        representatives.setdefault(candidate.get("series_id") or candidate["pk"], candidate)
    patterns_by_term = [_build_ranked_patterns(term) for term in terms]
    return sorted(
        representatives.values(),
        key=lambda candidate: sum(_get_rank(candidate, patterns) for patterns in patterns_by_term),
    )


def _build_ranked_patterns(term: Term) -> list[RankedPattern]:
    return [
        RankedPattern(rank, field_name, pattern)
        for rank, (field_name, level) in enumerate(RANKS)
        for pattern in term.build_patterns(level)
    ]


def _get_rank(candidate: Candidate, patterns: list[RankedPattern]) -> int:
    for rank, field_name, pattern in patterns:
        if pattern in candidate[field_name]:
            return rank
    return len(RANKS)
