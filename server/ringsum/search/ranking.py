"""Orders candidate documents by where the terms occur in them."""

from collections.abc import Iterable, Iterator
from typing import Any, NamedTuple
from uuid import UUID

from ringsum.search.terms import MatchLevel, Term

# Has the keys of CANDIDATE_FIELDS, and "series_id" for an event.
Candidate = dict[str, Any]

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


class RankedPattern(NamedTuple):
    rank: int
    field_name: str
    pattern: str


def rank_candidates(candidates: list[Candidate], terms: list[Term]) -> list[Candidate]:
    """Return the distinct `candidates`, best first. Ties keep their order."""
    patterns_by_term = [_build_ranked_patterns(term) for term in terms]
    return sorted(
        deduplicate_candidates(candidates),
        key=lambda candidate: sum(_get_rank(candidate, patterns) for patterns in patterns_by_term),
    )


def deduplicate_candidates(candidates: Iterable[Candidate]) -> Iterator[Candidate]:
    """Yield the first candidate of each document or series."""
    seen_ids: set[UUID] = set()
    for candidate in candidates:
        group_id = candidate.get("series_id") or candidate["pk"]
        if group_id not in seen_ids:
            seen_ids.add(group_id)
            yield candidate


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
