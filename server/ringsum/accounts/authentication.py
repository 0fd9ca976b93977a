from collections.abc import Sequence
from typing import Any, cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from ringsum.accounts.errors import SessionExpiredError
from ringsum.accounts.models import MemberSession, User
from ringsum.accounts.session_tokens import SESSION_ID_CLAIM


class MemberAuthentication(JWTAuthentication):
    """Accepts a token only while its MemberSession exists, and sets `request.auth` to that row."""

    def authenticate(self, request: Request) -> tuple[User, MemberSession] | None:  # type: ignore[override]
        try:
            credentials = cast("tuple[User, Token] | None", super().authenticate(request))
            if credentials is None:
                return None
            user, token = credentials
            return user, user.sessions.get(id=token.get(SESSION_ID_CLAIM))
        except (AuthenticationFailed, MemberSession.DoesNotExist):
            raise SessionExpiredError from None


class MemberAuthenticationScheme(SimpleJWTScheme):
    target_class = "ringsum.accounts.authentication.MemberAuthentication"
    name = "sessionToken"


class MemberView(APIView):
    """Base class of the views that read the session token. By default they require one."""

    authentication_classes = [MemberAuthentication]
    permission_classes: Sequence[Any] = [IsAuthenticated]

    @property
    def default_response_headers(self) -> dict[str, str]:
        return {**super().default_response_headers, "Cache-Control": "private, no-store"}

    @property
    def session(self) -> MemberSession:
        return cast(MemberSession, self.request.auth)

    @property
    def member(self) -> User:
        return self.session.user

    @property
    def optional_member(self) -> User | None:
        return self.member if self.request.auth else None
