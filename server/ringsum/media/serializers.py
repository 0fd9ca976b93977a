from rest_framework import serializers

from ringsum.core.serializers import ApiSerializer


class PhotoSerializer(ApiSerializer):
    id = serializers.UUIDField()
    url = serializers.CharField()
    thumbnail_url = serializers.CharField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class ImageUrlsSerializer(ApiSerializer):
    image_url = serializers.CharField(source="image.url", allow_null=True)
    thumbnail_url = serializers.CharField(source="image.thumbnail_url", allow_null=True)
