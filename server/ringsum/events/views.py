from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import RetrieveAPIView
from rest_framework.request import Request
from rest_framework.views import APIView

from ringsum.core.caching import render_cached_json
from ringsum.core.request_parsing import parse_query
from ringsum.events.models import Event
from ringsum.events.selectors import select_day_events, select_public_events
from ringsum.events.serializers import (
    DayQuerySerializer,
    EventDetailSerializer,
    EventListSerializer,
)
from ringsum.events.summaries import build_event_summaries, select_event_rows


@extend_schema_view(
    get=extend_schema(
        operation_id="listEvents", parameters=[DayQuerySerializer], responses=EventListSerializer
    )
)
class EventListView(APIView):
    """The published events of all cities that overlap one Berlin day, by start time."""

    def get(self, request: Request) -> HttpResponse:
        day = parse_query(request, DayQuerySerializer)["date"]
        rows = select_event_rows(select_day_events(day))
        return render_cached_json(request, lambda: {"results": build_event_summaries(rows)})


@extend_schema_view(get=extend_schema(operation_id="getEvent"))
class EventDetailView(RetrieveAPIView[Event]):
    """One event, also if it is cancelled or archived."""

    serializer_class = EventDetailSerializer

    def get_queryset(self) -> QuerySet[Event]:
        return select_public_events()
