from rest_framework import serializers

from ringsum.core.serializers import ApiSerializer
from ringsum.feed.models import ReportReason
from ringsum.moderation.models import MAX_DETAILS_LENGTH, ReportTargetType


class ReportSerializer(ApiSerializer):
    target_type = serializers.ChoiceField(ReportTargetType.choices)
    target_id = serializers.UUIDField()
    reason = serializers.ChoiceField(ReportReason.choices)
    details = serializers.CharField(max_length=MAX_DETAILS_LENGTH, required=False, allow_blank=True)
    install_id = serializers.UUIDField(
        required=False, help_text="Required without a session token, and refused with one."
    )


class CrashReportSerializer(ApiSerializer):
    install_id = serializers.UUIDField()
    message = serializers.CharField(max_length=2000)
    stack = serializers.CharField(max_length=20_000, required=False, allow_blank=True)
    app_version = serializers.CharField(max_length=40, required=False, allow_blank=True)
    platform = serializers.CharField(max_length=40, required=False, allow_blank=True)
