"""Finds a bounded set of candidate documents in PostgreSQL and ranks them."""

from enum import IntEnum
from operator import itemgetter
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from django.db.models import Q, QuerySet

from ringsum.search.models import Document
from ringsum.search.terms import MatchLevel, Term

DocumentT = TypeVar("DocumentT", bound=Document)
Candidate = dict[str, Any]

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


def find_matches(
    documents: QuerySet[DocumentT], terms: list[Term], *, limit: int, group_field: str = "pk"
) -> Matches:
    """Return the best `documents` that contain all `terms`.

    `documents` must be ordered by a date and the id, in the same direction. That order breaks
    ties, and selects the one document that represents those with the same non-null `group_field`.
    """
    date_order = str(documents.query.order_by[0])
    date_field = date_order.removeprefix("-")
    rows = documents.values(*{"pk", date_field, group_field, "title", "heading", "text"})
    text_matches = list(_select_matches(rows, terms, "text", MatchLevel.INFIX)[:limit])
    if not text_matches:
        return NO_MATCHES
    # Taking only the first rows of each kind of match keeps frequent terms fast, while weak
    # matches still cannot crowd out strong ones with a later date.
    word_matches = _select_matches(rows, terms, "heading", MatchLevel.WHOLE_WORD)[:limit]
    affix_matches = _select_matches(rows, terms, "heading", MatchLevel.PREFIX)[:limit]
    heading_matches = list(word_matches.union(affix_matches, all=True))
    candidates = text_matches + heading_matches
    candidates.sort(key=itemgetter(date_field, "pk"), reverse=date_order.startswith("-"))

    representatives: dict[UUID, Candidate] = {}
    for candidate in candidates:
        representatives.setdefault(candidate[group_field] or candidate["pk"], candidate)
    patterns_by_term = [_build_ranked_patterns(term) for term in terms]
    ranked = sorted(
        representatives.values(),
        key=lambda candidate: sum(_get_rank(candidate, patterns) for patterns in patterns_by_term),
    )
    ids = [candidate["pk"] for candidate in ranked[:limit]]
    return Matches(ids, Strength.STRONG if heading_matches else Strength.WEAK)


def _select_matches(
    rows: QuerySet[DocumentT, Candidate], terms: list[Term], field_name: str, level: MatchLevel
) -> QuerySet[DocumentT, Candidate]:
    condition = Q()
    for term in terms:
        alternatives = Q()
        for pattern in term.build_patterns(level):
            alternatives |= Q(**{f"{field_name}__contains": pattern})
        condition &= alternatives
    return rows.filter(condition)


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
