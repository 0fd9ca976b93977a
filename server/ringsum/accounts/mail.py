from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import translation
from django.utils.translation import gettext_lazy as _

from ringsum.accounts.link_tokens import LINK_LIFETIME_MINUTES
from ringsum.accounts.models import EmailLink, LinkPurpose

PAGE_NAMES = {
    LinkPurpose.SIGN_IN: "open-magic-link",
    LinkPurpose.DELETE_ACCOUNT: "confirm-account-deletion",
}

TEXTS = {
    LinkPurpose.SIGN_IN: {
        "subject": _("Your sign-in link for Ringsum"),
        "introduction": _("Open this link on the phone that has Ringsum installed."),
        "action": _("Sign in to Ringsum"),
    },
    LinkPurpose.DELETE_ACCOUNT: {
        "subject": _("Delete your Ringsum account"),
        "introduction": _("Open this link and confirm to delete your profile, posts and photos."),
        "action": _("Continue to deletion"),
    },
}


def build_link_mail(link: EmailLink, token: str) -> EmailMultiAlternatives:
    purpose = LinkPurpose(link.purpose)
    context = {
        **TEXTS[purpose],
        "url": settings.PUBLIC_URL + reverse(PAGE_NAMES[purpose], query={"token": token}),
        "minutes": LINK_LIFETIME_MINUTES,
        "language": link.language,
    }
    with translation.override(link.language):
        mail = EmailMultiAlternatives(
            subject=str(context["subject"]),
            body=render_to_string("accounts/mail/link.txt", context),
            to=[link.email],
            headers={"Auto-Submitted": "auto-generated"},
        )
        mail.attach_alternative(render_to_string("accounts/mail/link.html", context), "text/html")
    return mail
