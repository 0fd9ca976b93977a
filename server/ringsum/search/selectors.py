from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from ringsum.core.days import get_berlin_today, get_day_end, get_day_start
from ringsum.search.models import NOT_ENDED, ArticleDocument, EventDocument
from ringsum.search.ranking import (
    CANDIDATE_FIELDS,
    NO_MATCHES,
    Candidates,
    Matches,
    Strength,
    find_matches,
)
from ringsum.search.spelling import suggest_queries
from ringsum.search.terms import parse_terms

MAX_EVENT_COUNT = 50
MAX_TOPIC_COUNT = 20

# Built once, since resolving field names takes as long as most search queries do.
EVENT_DOCUMENTS: Candidates = EventDocument.objects.values(*CANDIDATE_FIELDS, "series_id").order_by(
    "starts_at", "event_id"
)
ARTICLE_DOCUMENTS: Candidates = ArticleDocument.objects.values(*CANDIDATE_FIELDS).order_by(
    "-published_at", "-article_id"
)


@dataclass(frozen=True)
class SearchFilters:
    city_id: str | None = None
    date_from: date | None = None
    date_to: date | None = None
    category: str | None = None


@dataclass(frozen=True)
class SearchResult:
    event_ids: list[UUID]
    article_ids: list[UUID]
    corrected_query: str | None = None


def search_content(query: str, filters: SearchFilters) -> SearchResult:
    """Search for `query`, and for its first correction that matches better.

    A typo often occurs inside some longer word, so weak matches do not rule a correction out.
    They follow the matches of the correction.
    """
    documents = _select_event_documents(filters), _select_article_documents(filters)
    events, articles = _find_content(query, *documents)
    strength = max(events.strength, articles.strength)
    suggestions = [] if strength == Strength.STRONG else suggest_queries(query)
    for suggestion in suggestions:
        more_events, more_articles = _find_content(suggestion, *documents)
        if max(more_events.strength, more_articles.strength) > strength:
            return SearchResult(
                event_ids=_merge_ids(more_events, events)[:MAX_EVENT_COUNT],
                article_ids=_merge_ids(more_articles, articles)[:MAX_TOPIC_COUNT],
                corrected_query=suggestion,
            )
    return SearchResult(events.ids, articles.ids)


def _find_content(query: str, events: Candidates, articles: Candidates) -> tuple[Matches, Matches]:
    terms = parse_terms(query)
    if not terms:
        return NO_MATCHES, NO_MATCHES
    return (
        find_matches(events, terms, limit=MAX_EVENT_COUNT),
        find_matches(articles, terms, limit=MAX_TOPIC_COUNT),
    )


def _merge_ids(first: Matches, second: Matches) -> list[UUID]:
    return list(dict.fromkeys(first.ids + second.ids))


def _select_event_documents(filters: SearchFilters) -> Candidates:
    today = get_berlin_today()
    date_from = filters.date_from or today
    start = timezone.now() if date_from == today else get_day_start(date_from)
    is_listed = Q(listed_until__gt=start)
    if date_from >= today:
        # The OR never changes the result. Without it, the planner takes the two conditions for
        # independent, expects too few rows, and stops reading frequent words in date order.
        is_listed = NOT_ENDED & (is_listed | Q(has_ended=True))
    is_first_of_series = Q(previous_listed_until=None) | Q(previous_listed_until__lte=start)
    documents = EVENT_DOCUMENTS.filter(is_listed, is_first_of_series)
    if filters.date_to:
        documents = documents.filter(starts_at__lt=get_day_end(filters.date_to))
    if filters.city_id:
        documents = documents.filter(city_id=filters.city_id)
    if filters.category:
        documents = documents.filter(category=filters.category)
    return documents


def _select_article_documents(filters: SearchFilters) -> Candidates:
    documents = ARTICLE_DOCUMENTS.all()
    if filters.date_from:
        documents = documents.filter(published_at__gte=get_day_start(filters.date_from))
    if filters.date_to:
        documents = documents.filter(published_at__lt=get_day_end(filters.date_to))
    if filters.city_id:
        # State-wide articles have no city.
        documents = documents.filter(city_id__in=[filters.city_id, ""])
    return documents
