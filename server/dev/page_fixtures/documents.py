"""Mail, and the pages that only a single-use token, a server fault or other content leads to."""

from typing import Any

from django.conf import settings
from django.template.loader import render_to_string
from django.utils import translation

from dev.page_fixtures.dashboard import render_dashboard_with_gaps
from ringsum.accounts.link_tokens import LINK_LIFETIME_MINUTES
from ringsum.accounts.mail import build_link_mail
from ringsum.accounts.models import EmailLink, LinkPurpose

TEMPLATE_NAMES = {
    "magic-link": "accounts/magic_link.html",
    "deletion-requested": "accounts/deletion_requested.html",
    "deletion-confirm": "accounts/deletion_confirm.html",
    "deletion-complete": "accounts/deletion_complete.html",
    "bad-request": "400.html",
    "server-error": "500.html",
}
MAIL_PURPOSES = {"sign-in-mail": LinkPurpose.SIGN_IN, "deletion-mail": LinkPurpose.DELETE_ACCOUNT}
DASHBOARD_NAME = "dashboard-gaps"
TOKEN = "x" * 43


def render_documents() -> dict[str, dict[str, str]]:
    """Return the HTML by name and language."""
    return {
        name: {language: _render_document(name, language) for language, _ in settings.LANGUAGES}
        for name in (*TEMPLATE_NAMES, *MAIL_PURPOSES, DASHBOARD_NAME)
    }


def _render_document(name: str, language: str) -> str:
    if name in MAIL_PURPOSES:
        link = EmailLink(purpose=MAIL_PURPOSES[name], language=language)
        alternative: Any = build_link_mail(link, TOKEN).alternatives[0]
        return str(alternative.content)
    with translation.override(language):
        if name == DASHBOARD_NAME:
            return render_dashboard_with_gaps(language)
        context = {"minutes": LINK_LIFETIME_MINUTES, "csrf_token": TOKEN}
        return render_to_string(TEMPLATE_NAMES[name], context)
