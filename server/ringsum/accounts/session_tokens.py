"""The JWT that the app sends as its bearer token."""

from functools import cached_property

import jwt
from rest_framework_simplejwt.backends import TokenBackend
from rest_framework_simplejwt.settings import api_settings
from rest_framework_simplejwt.tokens import AccessToken

from ringsum.accounts.models import MemberSession

SESSION_ID_CLAIM = "sid"


class KeyObjectBackend(TokenBackend):
    """Passes PyJWT a `jwt.Key`. simplejwt passes bytes, which PyJWT has deprecated."""

    @cached_property
    def prepared_signing_key(self) -> jwt.Key:
        return jwt.Key.load(api_settings.SIGNING_KEY, self.algorithm)


TOKEN_BACKEND = KeyObjectBackend(api_settings.ALGORITHM)


class SessionToken(AccessToken):
    def get_token_backend(self) -> TokenBackend:
        return TOKEN_BACKEND


def encode_session_token(session: MemberSession) -> str:
    token = SessionToken.for_user(session.user)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)
