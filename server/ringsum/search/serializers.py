from typing import Any

from rest_framework import serializers

from ringsum.core.serializers import ApiSerializer, BoundedDateField, CityFilterField
from ringsum.events.models import EventCategory
from ringsum.events.serializers import EventSummarySerializer
from ringsum.news.serializers import NewsArticleSerializer

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 80


class SearchQuerySerializer(ApiSerializer):
    query = serializers.CharField(min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH)
    city_id = CityFilterField()
    date_from = BoundedDateField(
        required=False, help_text="A Berlin day. Ended events are found only if it is before today."
    )
    date_to = BoundedDateField(required=False, help_text="A Berlin day, inclusive.")
    category = serializers.ChoiceField(
        EventCategory.choices, required=False, help_text="Does not affect topics."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        date_from, date_to = attrs.get("date_from"), attrs.get("date_to")
        if date_from and date_to and date_to < date_from:
            raise serializers.ValidationError(
                {"dateTo": "dateTo must not be before dateFrom."}, code="before_date_from"
            )
        return attrs


class SearchResultsSerializer(ApiSerializer):
    events = EventSummarySerializer(many=True)
    topics = NewsArticleSerializer(many=True)
    corrected_query = serializers.CharField(
        allow_null=True, help_text="The spelling correction of `query` that the results match."
    )
