from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework import serializers

from ringsum.core.serializers import ApiSerializer, CityField, CityFilterField
from ringsum.feed.models import (
    API_POST_STATUSES,
    MAX_IDEMPOTENCY_KEY_LENGTH,
    MAX_PHOTO_COUNT,
    MAX_TEXT_LENGTH,
    ReportReason,
)
from ringsum.media.serializers import PhotoSerializer


class PostAuthorSerializer(ApiSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()


class ReviewReasonField(serializers.ChoiceField):
    """Represents a blank model field as null."""

    def to_representation(self, value: str) -> Any:
        return value or None


class PostSerializer(ApiSerializer):
    """A post. Only its author receives one that is hidden or removed, with `reviewReason` set."""

    id = serializers.UUIDField()
    author = PostAuthorSerializer()
    city_id = serializers.CharField()
    text = serializers.CharField()
    photos = PhotoSerializer(source="images", many=True)
    status = serializers.ChoiceField(API_POST_STATUSES)
    review_reason = ReviewReasonField(ReportReason.choices, allow_null=True)
    created_at = serializers.DateTimeField()
    edited_at = serializers.DateTimeField(allow_null=True)


class PostContentSerializer(ApiSerializer):
    city_id = CityField(source="city")
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT, required=False
    )

    def validate_photo_ids(self, photo_ids: list[UUID]) -> list[UUID]:
        if len(set(photo_ids)) != len(photo_ids):
            raise serializers.ValidationError(_("A photo is listed twice."), "duplicate_photo")
        return photo_ids


class PostQuerySerializer(ApiSerializer):
    city_id = CityFilterField()


class IdempotencySerializer(ApiSerializer):
    idempotency_key = serializers.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH, allow_blank=True)


class PhotoUploadSerializer(ApiSerializer):
    file = serializers.FileField()
