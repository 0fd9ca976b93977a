import re
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from ringsum.accounts.models import MemberSession, UserManager
from ringsum.accounts.session_tokens import encode_session_token
from ringsum.core.serializers import ApiSerializer, CityField

# Control characters other than NUL (which has its own error), zero-width spaces and bidirectional
# controls. The joiners U+200C and U+200D stay, since emoji and some scripts need them.
INVISIBLE_CHARACTER_PATTERN = re.compile(
    r"[\x01-\x08\x0e-\x1b\x7f-\x9f\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]"
)


class EmailAddressField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: str) -> str:
        return UserManager.normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=256, trim_whitespace=False, **kwargs)


class DisplayNameField(serializers.CharField):
    """Drops invisible characters, and collapses line breaks and repeated spaces."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=2, max_length=40, **kwargs)

    def to_internal_value(self, data: str) -> str:
        display_name = INVISIBLE_CHARACTER_PATTERN.sub("", super().to_internal_value(data))
        return " ".join(display_name.split())


class SignUpSerializer(ApiSerializer):
    email = EmailAddressField()
    password = PasswordField()
    display_name = DisplayNameField()
    accepts_terms = serializers.BooleanField()

    def validate_accepts_terms(self, accepts_terms: bool) -> bool:
        if not accepts_terms:
            raise serializers.ValidationError(_("Accept the terms to continue."), "terms_required")
        return accepts_terms


class LogInSerializer(ApiSerializer):
    email = EmailAddressField()
    password = PasswordField()


class MagicLinkSerializer(ApiSerializer):
    email = EmailAddressField()


class RedeemMagicLinkSerializer(ApiSerializer):
    token = serializers.CharField(max_length=200)
    display_name = DisplayNameField(required=False)
    accepts_terms = serializers.BooleanField(required=False)


class PasswordChangeSerializer(ApiSerializer):
    current_password = PasswordField(default=None, allow_null=True, allow_blank=True)
    new_password = PasswordField()


class ProfileUpdateSerializer(ApiSerializer):
    display_name = DisplayNameField()
    home_city_id = CityField(source="home_city", allow_null=True)


class ProfileSerializer(ApiSerializer):
    """The signed-in member's own profile."""

    user_id = serializers.UUIDField()
    display_name = serializers.CharField(source="user.display_name")
    home_city_id = serializers.CharField(source="user.home_city_id", allow_null=True)
    email = serializers.EmailField(source="user.email")
    created_at = serializers.DateTimeField(source="user.created_at")
    has_password = serializers.BooleanField(source="user.has_usable_password")
    requires_current_password = serializers.BooleanField()
    is_suspended = serializers.BooleanField(source="user.is_suspended")


class SessionSerializer(ApiSerializer):
    token = serializers.SerializerMethodField()
    profile = ProfileSerializer(source="*")

    def get_token(self, session: MemberSession) -> str:
        return encode_session_token(session)


class LinkSessionSerializer(SessionSerializer):
    was_password_cleared = serializers.SerializerMethodField()

    def get_was_password_cleared(self, session: MemberSession) -> bool:
        return bool(self.context["was_password_cleared"])
