from rest_framework import serializers

from ringsum.core.serializers import ApiSerializer, CityFilterField
from ringsum.media.serializers import ImageUrlsSerializer
from ringsum.news.models import PUBLIC_ARTICLE_STATUSES


class NewsArticleSerializer(ImageUrlsSerializer):
    # `ringsum.news.summaries` builds the same representation without this class.
    id = serializers.UUIDField()
    status = serializers.ChoiceField(PUBLIC_ARTICLE_STATUSES)
    title = serializers.CharField()
    teaser = serializers.CharField()
    source_name = serializers.CharField()
    source_url = serializers.CharField()
    city_id = serializers.CharField(allow_null=True, help_text="Null for state-wide articles.")
    published_at = serializers.DateTimeField()


class NewsQuerySerializer(ApiSerializer):
    city_id = CityFilterField()
