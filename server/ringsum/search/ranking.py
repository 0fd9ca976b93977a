"""Finds a bounded set of candidate documents in PostgreSQL and ranks them."""

from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from django.db.models import Q, QuerySet

from ringsum.search.models import Document
from ringsum.search.terms import MatchLevel, Term

DocumentT = TypeVar("DocumentT", bound=Document)

# Each tier contributes its first rows by date. A frequent term therefore reads only a few rows,
# and weak matches cannot crowd out strong ones with a later date.
CANDIDATE_TIERS = [
    ("heading", MatchLevel.WHOLE_WORD),
    ("heading", MatchLevel.PREFIX),
    ("text", MatchLevel.INFIX),
]
# From the strongest to the weakest match. Any other match ranks below the last.
RANKS = [
    ("title", MatchLevel.WHOLE_WORD),
    ("title", MatchLevel.SUFFIX),
    ("title", MatchLevel.PREFIX),
    ("heading", MatchLevel.PREFIX),
    ("text", MatchLevel.PREFIX),
    ("title", MatchLevel.INFIX),
]


class RankPatterns(NamedTuple):
    field_name: str
    patterns: list[str]


def find_best_ids(
    documents: QuerySet[DocumentT], terms: list[Term], *, limit: int, group_field: str = "pk"
) -> list[UUID]:
    """Return the ids of the best `documents` that contain all `terms`.

    The ordering of `documents` breaks ties, and selects the one document that represents those
    with the same non-null `group_field`.
    """
    sort_fields = [str(order).removeprefix("-") for order in documents.query.order_by]
    rows = documents.values(*dict.fromkeys([*sort_fields, group_field, "title", "heading", "text"]))
    first_tier, *other_tiers = (
        rows.filter(_build_condition(terms, field_name, level))[:limit]
        for field_name, level in CANDIDATE_TIERS
    )
    candidates = first_tier.union(*other_tiers, all=True).order_by(*documents.query.order_by)

    representatives: dict[UUID, dict[str, Any]] = {}
    for candidate in candidates:
        representatives.setdefault(candidate[group_field] or candidate["pk"], candidate)
    term_ranks = [
        [RankPatterns(field_name, term.build_patterns(level)) for field_name, level in RANKS]
        for term in terms
    ]
    ranked = sorted(
        representatives.values(),
        key=lambda candidate: sum(_get_rank(candidate, ranks) for ranks in term_ranks),
    )
    return [candidate["pk"] for candidate in ranked[:limit]]


def _build_condition(terms: list[Term], field_name: str, level: MatchLevel) -> Q:
    condition = Q()
    for term in terms:
        alternatives = Q()
        for pattern in term.build_patterns(level):
            alternatives |= Q(**{f"{field_name}__contains": pattern})
        condition &= alternatives
    return condition


def _get_rank(candidate: dict[str, str], ranks: list[RankPatterns]) -> int:
    for index, (field_name, patterns) in enumerate(ranks):
        if any(pattern in candidate[field_name] for pattern in patterns):
            return index
    return len(ranks)
