"""Everything that is stored about one member, as a document that works outside the app."""

from typing import Any
from urllib.parse import urljoin

from django.conf import settings
from django.db.models import prefetch_related_objects
from rest_framework import serializers

from ringsum.accounts.models import User
from ringsum.core.serializers import ApiSerializer, OptionalTextField
from ringsum.feed.models import PostPhoto


class ExportedSessionSerializer(ApiSerializer):
    created_at = serializers.DateTimeField()
    is_from_link = serializers.BooleanField()


class ExportedPostSerializer(ApiSerializer):
    id = serializers.UUIDField()
    city_id = serializers.CharField()
    text = OptionalTextField()
    status = serializers.CharField()
    review_reason = OptionalTextField()
    created_at = serializers.DateTimeField()
    edited_at = serializers.DateTimeField(allow_null=True)


class ExportedPhotoSerializer(ApiSerializer):
    post_id = serializers.UUIDField(allow_null=True)
    url = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    def get_url(self, photo: PostPhoto) -> str:
        return urljoin(settings.PUBLIC_URL, photo.image.url)


class ExportedReportSerializer(ApiSerializer):
    target_type = serializers.CharField(source="case.target_type")
    target_id = serializers.UUIDField(source="case.target_id")
    reason = serializers.CharField()
    details = OptionalTextField()
    created_at = serializers.DateTimeField()


class AccountExportSerializer(ApiSerializer):
    user_id = serializers.UUIDField(source="id")
    email = serializers.EmailField()
    display_name = serializers.CharField()
    home_city_id = serializers.CharField(allow_null=True)
    created_at = serializers.DateTimeField()
    email_verified_at = serializers.DateTimeField(allow_null=True)
    terms_accepted_at = serializers.DateTimeField(allow_null=True)
    suspended_at = serializers.DateTimeField(allow_null=True)
    sessions = ExportedSessionSerializer(many=True)
    posts = ExportedPostSerializer(many=True)
    photos = ExportedPhotoSerializer(many=True)
    reports = ExportedReportSerializer(many=True)


def export_account(user: User) -> dict[str, Any]:
    prefetch_related_objects([user], "photos__image", "reports__case")
    return AccountExportSerializer(user).data
