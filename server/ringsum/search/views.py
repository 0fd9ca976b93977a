from typing import Any
from uuid import UUID

import orjson
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.views import APIView

from ringsum.core.expressions import IdIn
from ringsum.core.request_parsing import parse_query
from ringsum.events.selectors import select_public_events
from ringsum.events.summaries import build_event_summaries, select_event_rows
from ringsum.news.selectors import select_public_articles
from ringsum.news.summaries import build_article_summaries, select_article_rows
from ringsum.search.filters import SearchFilters
from ringsum.search.selectors import search_content
from ringsum.search.serializers import SearchQuerySerializer, SearchResultsSerializer

EVENT_ROWS = select_event_rows(select_public_events())
ARTICLE_ROWS = select_article_rows(select_public_articles())


@extend_schema_view(
    get=extend_schema(
        operation_id="searchContent",
        parameters=[SearchQuerySerializer],
        responses=SearchResultsSerializer,
    )
)
class SearchView(APIView):
    """The best 50 events and 20 articles that contain every word. A series appears once."""

    def get(self, request: Request) -> HttpResponse:
        parameters = dict(parse_query(request, SearchQuerySerializer))
        result = search_content(parameters.pop("query"), SearchFilters(**parameters))
        payload = {
            "events": _build_events(result.event_ids),
            "topics": _build_topics(result.article_ids),
            "correctedQuery": result.corrected_query,
        }
        return HttpResponse(orjson.dumps(payload), content_type="application/json")


def _build_events(event_ids: list[UUID]) -> list[dict[str, Any]]:
    if not event_ids:
        return []
    events = build_event_summaries(EVENT_ROWS.filter(IdIn(event_ids)))
    return _sort_by_ids(events, event_ids)


def _build_topics(article_ids: list[UUID]) -> list[dict[str, Any]]:
    if not article_ids:
        return []
    articles = build_article_summaries(ARTICLE_ROWS.filter(IdIn(article_ids)))
    return _sort_by_ids(articles, article_ids)


def _sort_by_ids(items: list[dict[str, Any]], ids: list[UUID]) -> list[dict[str, Any]]:
    positions = {str(item_id): position for position, item_id in enumerate(ids)}
    return sorted(items, key=lambda item: positions[item["id"]])
