from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView, RetrieveAPIView

from ringsum.core.pagination import CountedKeysetPagination
from ringsum.core.request_parsing import parse_query
from ringsum.housing.models import HousingListing
from ringsum.housing.selectors import select_active_listings, select_public_listings
from ringsum.housing.serializers import HousingListingSerializer, HousingQuerySerializer


@extend_schema_view(
    get=extend_schema(operation_id="listHousing", parameters=[HousingQuerySerializer])
)
class ListingListView(ListAPIView[HousingListing]):
    """Active listings that match all given filters."""

    serializer_class = HousingListingSerializer
    pagination_class = CountedKeysetPagination

    def get_queryset(self) -> QuerySet[HousingListing]:
        return select_active_listings(**parse_query(self.request, HousingQuerySerializer))


@extend_schema_view(get=extend_schema(operation_id="getListing"))
class ListingDetailView(RetrieveAPIView[HousingListing]):
    """One listing, also if it is let or expired."""

    serializer_class = HousingListingSerializer

    def get_queryset(self) -> QuerySet[HousingListing]:
        return select_public_listings()
