"""Sliding-window rate limits, counted in PostgreSQL so that they are exact across processes."""

import ipaddress
from collections.abc import Iterable, Iterator, Mapping
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import cast

from django.db import connection, transaction
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from ringsum.accounts.errors import RateLimitError
from ringsum.accounts.models import RateLimitHit, UserManager

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta

    def consume(self, subject: object) -> RateLimitHit:
        """Count one hit for `subject`, or raise RateLimitError if the window is full.

        The stored key is an HMAC, so the table holds no e-mail or network address.
        """
        key = salted_hmac(self.name, str(subject), algorithm="sha256").hexdigest()
        with transaction.atomic():
            with connection.cursor() as cursor:
                cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])
            now = timezone.now()
            expiry_times = list(
                RateLimitHit.objects.filter(key=key, expires_at__gt=now)
                .order_by("-expires_at")
                .values_list("expires_at", flat=True)[: self.max_count]
            )
            if len(expiry_times) == self.max_count:
                raise RateLimitError(retry_at=expiry_times[-1])
            return RateLimitHit.objects.create(key=key, expires_at=now + self.window)


# Anyone can use up a limit on someone else's e-mail address. So the strict limit counts each
# network separately, and no single network can reach the limit that all networks share.
FAILED_LOGINS_PER_NETWORK = RateLimit("login.network", 30, timedelta(minutes=15))
FAILED_LOGINS_PER_EMAIL_AND_NETWORK = RateLimit("login.email.network", 10, timedelta(minutes=15))
FAILED_LOGINS_PER_EMAIL = RateLimit("login.email", 100, timedelta(minutes=15))
MAILS_PER_NETWORK = RateLimit("mail.network", 20, timedelta(hours=1))
MAILS_PER_EMAIL_AND_NETWORK = RateLimit("mail.email.network", 5, timedelta(hours=1))
MAILS_PER_EMAIL = RateLimit("mail.email", 20, timedelta(hours=1))
FAILED_PASSWORD_CHECKS_PER_MEMBER = RateLimit("password.member", 10, timedelta(minutes=15))
SIGN_UPS_PER_NETWORK = RateLimit("sign-up.network", 20, timedelta(hours=1))


@transaction.atomic
def consume_limits(subjects: Mapping[RateLimit, object]) -> list[RateLimitHit]:
    """Count one hit in every limit of `subjects`, or in none if one of them is full."""
    return [rate_limit.consume(subject) for rate_limit, subject in subjects.items()]


def refund_hits(hits: Iterable[RateLimitHit]) -> None:
    RateLimitHit.objects.filter(pk__in=[hit.pk for hit in hits]).delete()


@contextmanager
def limit_failures(subjects: Mapping[RateLimit, object]) -> Iterator[None]:
    """Count an attempt before the block runs, and refund it unless the block raises."""
    hits = consume_limits(subjects)
    yield
    refund_hits(hits)


def limit_failed_logins(*, email: str, network_address: str) -> AbstractContextManager[None]:
    email = UserManager.normalize_email(email)
    return limit_failures(
        {
            FAILED_LOGINS_PER_NETWORK: network_address,
            FAILED_LOGINS_PER_EMAIL_AND_NETWORK: (email, network_address),
            FAILED_LOGINS_PER_EMAIL: email,
        }
    )


def consume_mail_limits(*, email: str, network_address: str) -> list[RateLimitHit]:
    return consume_limits(
        {
            MAILS_PER_NETWORK: network_address,
            MAILS_PER_EMAIL_AND_NETWORK: (email, network_address),
            MAILS_PER_EMAIL: email,
        }
    )


def get_network_address(request: HttpRequest) -> str:
    """Return the client's IPv4 address or IPv6 /64 prefix, honouring DRF's NUM_PROXIES."""
    client_address = BaseThrottle().get_ident(cast("Request", request))
    try:
        address = ipaddress.IPv6Address(client_address)
    except ipaddress.AddressValueError:
        return client_address
    return str(
        address.ipv4_mapped
        or ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )
