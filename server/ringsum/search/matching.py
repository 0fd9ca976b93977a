"""Finds a bounded set of matching documents in PostgreSQL."""

from functools import cached_property
from typing import Any

from django.db.models import Q, QuerySet

from ringsum.search.lexemes import build_lexeme_query
from ringsum.search.ranking import Candidate, rank_candidates
from ringsum.search.terms import MatchLevel, Term

Candidates = QuerySet[Any, Candidate]


class DocumentSearch:
    """Finds the `documents` that contain all `terms`. Each query runs on first use, and once.

    The order of `documents` breaks ties, and selects the one document that represents a series.
    """

    def __init__(self, documents: Candidates, terms: list[Term], *, limit: int) -> None:
        self._documents = documents if terms else documents.none()
        self._terms = terms
        self._limit = limit

    @cached_property
    def strong_matches(self) -> list[Candidate]:
        """The first documents whose heading has every term at the start or end of a word."""
        return self._find_in_heading(MatchLevel.PREFIX)

    @cached_property
    def ranked_matches(self) -> list[Candidate]:
        # Taking only the first rows of two kinds of match keeps frequent terms fast, while weak
        # matches still cannot crowd out strong ones with a later date. The broader kind includes
        # the narrower one, so putting it first preserves the order of the documents.
        if len(self.strong_matches) == self._limit:
            candidates = self.strong_matches + self._find_in_heading(MatchLevel.WHOLE_WORD)
        else:
            candidates = self._find_in_text() + self.strong_matches
        return rank_candidates(candidates, self._terms)

    def _find_in_heading(self, level: MatchLevel) -> list[Candidate]:
        query = build_lexeme_query(term.build_patterns(level) for term in self._terms)
        return list(self._documents.filter(heading_lexemes__matches=query)[: self._limit])

    def _find_in_text(self) -> list[Candidate]:
        # MatchLevel.INFIX has exactly one pattern for each term.
        conditions = [
            Q(text__contains=pattern)
            for term in self._terms
            for pattern in term.build_patterns(MatchLevel.INFIX)
        ]
        return list(self._documents.filter(*conditions)[: self._limit])
