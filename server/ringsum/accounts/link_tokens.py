"""Issuing and lookup of the secret in an EmailLink."""

import hashlib
import secrets
from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from ringsum.accounts.models import EmailLink, LinkPurpose

LINK_LIFETIME_MINUTES = 15
TOKEN_BYTE_COUNT = 32


def issue_token(link: EmailLink) -> str:
    """Return a new token for `link` and store only its hash. An earlier token becomes invalid."""
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    EmailLink.objects.filter(id=link.id).update(
        token_hash=_hash_token(token),
        expires_at=timezone.now() + timedelta(minutes=LINK_LIFETIME_MINUTES),
    )
    return token


def select_valid_links(token: str, purpose: LinkPurpose) -> QuerySet[EmailLink]:
    return EmailLink.objects.filter(
        token_hash=_hash_token(token), purpose=purpose, expires_at__gt=timezone.now()
    )


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
