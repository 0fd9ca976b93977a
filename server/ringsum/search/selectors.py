from collections.abc import Iterable
from dataclasses import dataclass
from itertools import chain, islice
from typing import NamedTuple
from uuid import UUID

from ringsum.search.filters import SearchFilters, select_article_documents, select_event_documents
from ringsum.search.matching import Candidates, DocumentSearch
from ringsum.search.ranking import deduplicate_candidates
from ringsum.search.spelling import suggest_queries
from ringsum.search.terms import parse_terms

MAX_EVENT_COUNT = 50
MAX_TOPIC_COUNT = 20


@dataclass(frozen=True)
class SearchResult:
    event_ids: list[UUID]
    article_ids: list[UUID]
    corrected_query: str | None


class ContentSearch(NamedTuple):
    events: DocumentSearch
    articles: DocumentSearch

    def has_strong_match(self) -> bool:
        return bool(self.events.strong_matches or self.articles.strong_matches)

    def has_match(self) -> bool:
        return bool(self.events.ranked_matches or self.articles.ranked_matches)


def search_content(query: str, filters: SearchFilters) -> SearchResult:
    """Search for `query`, and for its first correction that matches better.

    A typo often occurs inside some longer word, so weak matches do not rule a correction out.
    They follow the matches of the correction.
    """
    documents = select_event_documents(filters), select_article_documents(filters)
    original = _build_search(query, *documents)
    suggestions = [] if original.has_strong_match() else suggest_queries(query)
    for suggestion in suggestions:
        corrected = _build_search(suggestion, *documents)
        if corrected.has_strong_match() or (not original.has_match() and corrected.has_match()):
            return _merge_searches([corrected, original], corrected_query=suggestion)
    return _merge_searches([original], corrected_query=None)


def _build_search(query: str, events: Candidates, articles: Candidates) -> ContentSearch:
    terms = parse_terms(query)
    return ContentSearch(
        events=DocumentSearch(events, terms, limit=MAX_EVENT_COUNT),
        articles=DocumentSearch(articles, terms, limit=MAX_TOPIC_COUNT),
    )


def _merge_searches(searches: list[ContentSearch], corrected_query: str | None) -> SearchResult:
    return SearchResult(
        event_ids=_collect_ids([search.events for search in searches], MAX_EVENT_COUNT),
        article_ids=_collect_ids([search.articles for search in searches], MAX_TOPIC_COUNT),
        corrected_query=corrected_query,
    )


def _collect_ids(searches: Iterable[DocumentSearch], limit: int) -> list[UUID]:
    # The iterators are lazy, so a search runs only if the previous ones fall short of `limit`.
    matches = chain.from_iterable(search.ranked_matches for search in searches)
    return [match["pk"] for match in islice(deduplicate_candidates(matches), limit)]
