from rest_framework import serializers

from ringsum.changes.models import ItemType
from ringsum.core.serializers import ApiSerializer, BoundedDateField
from ringsum.events.models import PUBLIC_EVENT_STATUSES
from ringsum.events.serializers import EventSummarySerializer
from ringsum.housing.models import PUBLIC_LISTING_STATUSES
from ringsum.news.models import PUBLIC_ARTICLE_STATUSES

CONTENT_STATUSES = sorted(
    {*PUBLIC_EVENT_STATUSES, *PUBLIC_ARTICLE_STATUSES, *PUBLIC_LISTING_STATUSES}
)


class ContentChangeSerializer(ApiSerializer):
    item_type = serializers.ChoiceField(ItemType.choices)
    item_id = serializers.UUIDField()
    status = serializers.ChoiceField(CONTENT_STATUSES)
    event = EventSummarySerializer(allow_null=True, help_text="Null for articles and listings.")
    changed_at = serializers.DateTimeField()


class ContentChangeQuerySerializer(ApiSerializer):
    since_date = BoundedDateField(help_text="A calendar day in Berlin time, inclusive.")
