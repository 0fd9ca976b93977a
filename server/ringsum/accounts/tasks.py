from datetime import timedelta

from celery import shared_task
from django.contrib.sessions.backends.db import SessionStore
from django.utils import timezone

from ringsum.accounts.link_tokens import issue_token
from ringsum.accounts.mail import build_link_mail
from ringsum.accounts.models import EmailLink, LinkPurpose, MemberSession, RateLimitHit, User
from ringsum.accounts.session_tokens import SessionToken
from ringsum.core.errors import DATABASE_ERRORS

# Longer than all delivery retries (under one hour) plus the link's lifetime.
LINK_RETENTION = timedelta(hours=2)


class MailDeliveryError(Exception):
    """Replaces SMTP errors in logs, since their messages can contain the recipient's address."""


@shared_task(
    autoretry_for=(MailDeliveryError, *DATABASE_ERRORS),
    max_retries=10,
    retry_backoff=5,
    retry_backoff_max=600,
)
def send_email_link(link_id: int) -> None:
    """Issue the token at delivery, so that it never enters the broker or expires in a retry."""
    link = EmailLink.objects.filter(id=link_id).first()
    if link is None or not _is_deliverable(link):
        return
    mail = build_link_mail(link, issue_token(link))
    try:
        mail.send()
    except (OSError, ValueError) as error:
        raise MailDeliveryError(f"{type(error).__name__} for EmailLink {link_id}") from None


@shared_task
def purge_expired_records() -> None:
    now = timezone.now()
    EmailLink.objects.filter(created_at__lt=now - LINK_RETENTION).delete()
    MemberSession.objects.filter(created_at__lt=now - SessionToken.lifetime).delete()
    RateLimitHit.objects.filter(expires_at__lt=now).delete()
    SessionStore.clear_expired()


def _is_deliverable(link: EmailLink) -> bool:
    user = User.objects.filter(email=link.email).first()
    return user.accepts_email_links if user else link.purpose == LinkPurpose.SIGN_IN
