from datetime import datetime

from django.utils.translation import gettext as _
from rest_framework.exceptions import AuthenticationFailed

from ringsum.core.errors import ApiError


class SessionExpiredError(AuthenticationFailed):
    def __init__(self) -> None:
        super().__init__(_("Your session has ended. Please sign in again."), "session_expired")


class InvalidLinkError(ApiError):
    def __init__(self) -> None:
        super().__init__(_("This link has expired or was already used."), code="invalid_link")


class RateLimitError(ApiError):
    def __init__(self, *, retry_at: datetime) -> None:
        super().__init__(
            _("Too many attempts. Please try again later."),
            code="rate_limited",
            status_code=429,
            retry_at=retry_at,
        )
