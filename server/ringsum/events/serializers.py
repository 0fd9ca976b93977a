from rest_framework import serializers

from ringsum.core.serializers import (
    ApiSerializer,
    BoundedDateField,
    CoordinateField,
    MoneyField,
    OptionalTextField,
    WholeSecondDateTimeField,
)
from ringsum.events.models import PUBLIC_EVENT_STATUSES, EventCategory
from ringsum.media.serializers import ImageUrlsSerializer


class EventSummarySerializer(ImageUrlsSerializer):
    # `ringsum.events.summaries` builds the same representation without this class.
    id = serializers.UUIDField()
    title = serializers.CharField()
    category = serializers.ChoiceField(EventCategory.choices)
    status = serializers.ChoiceField(PUBLIC_EVENT_STATUSES)
    city_id = serializers.CharField()
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField(allow_null=True, help_text="Exclusive.")
    is_all_day = serializers.BooleanField()
    is_long_running = serializers.BooleanField()
    series_id = serializers.UUIDField(allow_null=True)
    venue_name = serializers.CharField(source="venue.name")
    address = serializers.CharField(source="venue.address")
    lat = CoordinateField(source="venue.lat")
    lon = CoordinateField(source="venue.lon")
    price_min = MoneyField(allow_null=True)
    is_free = serializers.BooleanField()
    currency = serializers.CharField()
    is_highlight = serializers.BooleanField()
    updated_at = WholeSecondDateTimeField()


class EventDetailSerializer(EventSummarySerializer):
    description = OptionalTextField()
    organiser_url = OptionalTextField()
    ticket_url = OptionalTextField()


class EventListSerializer(ApiSerializer):
    results = EventSummarySerializer(many=True)


class DayQuerySerializer(ApiSerializer):
    date = BoundedDateField(help_text="A calendar day in Berlin time.")
