from smtplib import SMTPRecipientsRefused

import pytest
from django.core import mail
from django.core.mail.backends import locmem

from ringsum.accounts.models import EmailLink
from ringsum.accounts.tasks import send_email_link
from tests.infrastructure import reserve_closed_port, use_broker
from tests.members import get_mailed_token
from tests.responses import get_error

pytestmark = pytest.mark.django_db

EMAIL = "resi@example.org"


def fail_deliveries(monkeypatch, error, failure_count):
    errors = [error] * failure_count
    send_messages = locmem.EmailBackend.send_messages

    def send_or_fail(backend, messages):
        if errors:
            raise errors.pop()
        return send_messages(backend, messages)

    monkeypatch.setattr(locmem.EmailBackend, "send_messages", send_or_fail)


@pytest.fixture
def pending_link(settings):
    # An eager task runs its retries only when exceptions do not propagate.
    settings.CELERY_TASK_EAGER_PROPAGATES = False
    return EmailLink.objects.create(email=EMAIL, purpose="sign_in", language="en")


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("de-DE", "Dein Anmeldelink für Ringsum"),
        ("en", "Your sign-in link for Ringsum"),
        ("fr", "Your sign-in link for Ringsum"),
    ],
)
def test_mail_uses_language_of_request(api_client, language, expected_subject):
    api_client.post("/auth/magic", {"email": EMAIL}, headers={"Accept-Language": language})

    assert mail.outbox[0].subject == expected_subject


def test_text_and_html_link_to_public_url_and_not_to_request_host(api_client, settings):
    settings.PUBLIC_URL = "https://ringsum.example"

    api_client.post("/auth/magic", {"email": EMAIL}, headers={"Host": "other.example"})

    assert mail.outbox[0].body_contains(
        f"https://ringsum.example/magic-link?token={get_mailed_token()}"
    )
    assert mail.outbox[0].alternatives[0].mimetype == "text/html"


def test_mail_is_retried_while_smtp_is_down(monkeypatch, client, pending_link):
    fail_deliveries(monkeypatch, ConnectionRefusedError(), failure_count=3)

    send_email_link.delay(pending_link.id)

    assert len(mail.outbox) == 1
    assert client.get("/magic-link", {"token": get_mailed_token()}).status_code == 200


def test_delivery_failure_logs_no_address(monkeypatch, caplog, pending_link):
    error = SMTPRecipientsRefused({EMAIL: (550, b"No such user")})
    fail_deliveries(monkeypatch, error, failure_count=11)

    send_email_link.delay(pending_link.id)

    assert "SMTPRecipientsRefused for EmailLink" in caplog.text
    assert EMAIL not in caplog.text


def test_link_request_fails_clearly_while_redis_is_down(api_client):
    with reserve_closed_port() as port, use_broker(f"redis://127.0.0.1:{port}"):
        response = api_client.post("/auth/magic", {"email": EMAIL})

    assert get_error(response) == (503, "mail_unavailable")


def test_link_requests_that_failed_while_redis_was_down_are_not_counted(api_client):
    with reserve_closed_port() as port, use_broker(f"redis://127.0.0.1:{port}"):
        for _ in range(5):
            api_client.post("/auth/magic", {"email": EMAIL})

    assert api_client.post("/auth/magic", {"email": EMAIL}).status_code == 204
    assert EmailLink.objects.count() == 1
