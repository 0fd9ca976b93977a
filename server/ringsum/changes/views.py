from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView

from ringsum.changes.models import ContentChange
from ringsum.changes.serializers import ContentChangeQuerySerializer, ContentChangeSerializer
from ringsum.core.days import get_day_start
from ringsum.core.pagination import KeysetPagination
from ringsum.core.request_parsing import parse_query


class ContentChangePagination(KeysetPagination):
    # The app reads all pages in a row.
    page_size = 200


@extend_schema_view(
    get=extend_schema(operation_id="listContentChanges", parameters=[ContentChangeQuerySerializer])
)
class ContentChangeListView(ListAPIView[ContentChange]):
    """The current state of entries whose status, time or venue changed, oldest change first."""

    serializer_class = ContentChangeSerializer
    pagination_class = ContentChangePagination

    def get_queryset(self) -> QuerySet[ContentChange]:
        since_date = parse_query(self.request, ContentChangeQuerySerializer)["since_date"]
        return (
            ContentChange.objects.filter(changed_at__gte=get_day_start(since_date))
            .select_related("event__venue", "event__image")
            .order_by("changed_at", "item_id")
        )
