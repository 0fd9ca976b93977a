"""Sign-in and account deletion through a link sent by mail."""

import logging
from dataclasses import dataclass

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.translation import get_language
from django.utils.translation import gettext as _
from kombu.exceptions import OperationalError as BrokerError

from ringsum.accounts.errors import InvalidLinkError
from ringsum.accounts.link_tokens import select_valid_links
from ringsum.accounts.models import EmailLink, LinkPurpose, MemberSession, User
from ringsum.accounts.rate_limits import consume_mail_limits, refund_hits
from ringsum.accounts.services import delete_account, replace_password
from ringsum.accounts.tasks import send_email_link
from ringsum.core.errors import ApiError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class LinkSignIn:
    session: MemberSession
    was_password_cleared: bool


def request_link(*, email: str, purpose: LinkPurpose, network_address: str) -> None:
    """Queue a mail in the active language.

    The worker looks up the account, so neither the reply nor its timing reveals whether one exists.
    """
    hits = consume_mail_limits(email=email, network_address=network_address)
    link = EmailLink.objects.create(email=email, purpose=purpose, language=str(get_language()))
    try:
        send_email_link.apply_async((link.id,), retry=False)
    except BrokerError:
        logger.exception("Cannot queue the mail of EmailLink %d", link.id)
        # Without its row, a task that did reach the broker sends nothing.
        link.delete()
        refund_hits(hits)
        raise ApiError(
            _("We can’t send mail right now. Please try again later."),
            code="mail_unavailable",
            status_code=503,
        ) from None


@transaction.atomic
def redeem_sign_in_link(
    *, token: str, display_name: str | None = None, accepts_terms: bool = False
) -> LinkSignIn:
    """Consume `token` and start a session. Any error rolls back, which keeps the token valid."""
    email = _consume_link(token, LinkPurpose.SIGN_IN)
    user = User.objects.select_for_update(no_key=True).filter(email=email).first()
    if user is None:
        user = _register_member(email, display_name, accepts_terms)
    if not user.accepts_email_links:
        raise InvalidLinkError

    # Until the address is verified, the password may be that of someone else.
    was_password_cleared = user.email_verified_at is None and user.has_usable_password()
    if user.email_verified_at is None:
        replace_password(user, None)
        user.email_verified_at = timezone.now()
        user.save(update_fields=["email_verified_at"])
    return LinkSignIn(user.sessions.create(is_from_link=True), was_password_cleared)


@transaction.atomic
def redeem_deletion_link(token: str) -> None:
    user = User.objects.filter(email=_consume_link(token, LinkPurpose.DELETE_ACCOUNT)).first()
    if user is None or not user.accepts_email_links:
        raise InvalidLinkError
    delete_account(user)


def _consume_link(token: str, purpose: LinkPurpose) -> str:
    """Delete the link and return its address. Of concurrent calls, only one finds the row."""
    link = select_valid_links(token, purpose).select_for_update().first()
    if link is None:
        raise InvalidLinkError
    link.delete()
    return link.email


def _register_member(email: str, display_name: str | None, accepts_terms: bool) -> User:
    if not display_name or not accepts_terms:
        raise ApiError(
            _("Choose a display name and accept the terms."),
            code="profile_required",
            status_code=409,
        )
    # A concurrent sign-up may have created the row since the lookup.
    user, _is_created = User.objects.select_for_update(no_key=True).get_or_create(
        email=email,
        defaults={
            "display_name": display_name,
            "password": make_password(None),
            "terms_accepted_at": timezone.now(),
        },
    )
    return user
