from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringsum.core.serializers import parse_query
from ringsum.events.selectors import select_public_events
from ringsum.news.selectors import select_public_articles
from ringsum.search.selectors import SearchFilters, search_content
from ringsum.search.serializers import SearchQuerySerializer, SearchResultsSerializer


@extend_schema_view(
    get=extend_schema(
        operation_id="searchContent",
        parameters=[SearchQuerySerializer],
        responses=SearchResultsSerializer,
    )
)
class SearchView(APIView):
    """The best 50 events and 20 articles that contain every word. A series appears once."""

    def get(self, request: Request) -> Response:
        parameters = dict(parse_query(request, SearchQuerySerializer))
        result = search_content(parameters.pop("query"), SearchFilters(**parameters))
        events = select_public_events().in_bulk(result.event_ids)
        articles = select_public_articles().in_bulk(result.article_ids)
        payload = {
            "events": [events[event_id] for event_id in result.event_ids],
            "topics": [articles[article_id] for article_id in result.article_ids],
            "corrected_query": result.corrected_query,
        }
        return Response(SearchResultsSerializer(payload).data)
