import os
import subprocess
import sys
from email import message_from_bytes, policy
from queue import Queue
from smtplib import SMTPRecipientsRefused
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from django.core import mail
from django.core.mail.backends import locmem
from django.db import connection
from rest_framework.test import APIClient

from ringsum.accounts.models import EmailLink
from ringsum.accounts.tasks import send_email_link
from tests.factories.accounts import UserFactory
from tests.infrastructure import (
    TEST_REDIS_URL,
    requires_redis,
    reserve_closed_port,
    use_broker,
)
from tests.members import (
    get_error,
    get_mailed_token,
)

pytestmark = pytest.mark.django_db

EMAIL = "resi@example.org"


class FakeSmtpHandler:
    def __init__(self):
        self.messages = Queue()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    with reserve_closed_port() as port:
        controller = Controller(FakeSmtpHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def celery_worker_process(smtp_server, settings):
    """Runs a worker on production settings, and publishes this process's tasks to its queue."""
    queue_name = f"test-{uuid4()}"
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": replace_database_name(
            os.environ["DATABASE_URL"], connection.settings_dict["NAME"]
        ),
        "REDIS_URL": TEST_REDIS_URL,
        "EMAIL_URL": f"smtp://127.0.0.1:{smtp_server.port}",
        "PUBLIC_URL": "https://ringsum.example",
    }
    command = [sys.executable, "-m", "celery", "--app=config.celery", "worker", "--pool=solo"]
    command += [f"--queues={queue_name}", "--without-mingle", "--without-gossip"]
    worker = subprocess.Popen(command, env=environment, cwd=settings.BASE_DIR)
    with use_broker(TEST_REDIS_URL, queue_name):
        yield
    worker.terminate()
    worker.wait(timeout=30)


def replace_database_name(url, name):
    address, separator, query = url.partition("?")
    return f"{address.rpartition('/')[0]}/{name}{separator}{query}"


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


@requires_redis
@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("celery_worker_process")
def test_magic_link_arrives_through_worker_redis_and_smtp(smtp_server):
    UserFactory(email=EMAIL)
    client = APIClient()

    client.post("/auth/magic", {"email": EMAIL})

    text = smtp_server.handler.messages.get(timeout=60).get_body(["plain"]).get_content()
    token = text.split("https://ringsum.example/magic-link?token=")[1].split()[0]
    assert client.post("/auth/magic/redeem", {"token": token}).json()["profile"]["email"] == EMAIL
