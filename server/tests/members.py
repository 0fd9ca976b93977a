"""Clients and observers for the tests of accounts, posts, reports and live updates."""

import json
import re
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from threading import Barrier
from uuid import uuid4

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings
from django.core import mail
from django.db import connection
from django.test import TestCase
from rest_framework.test import APIClient

from ringsum.accounts.authentication import encode_session_token
from ringsum.live.broadcast import GROUP_NAME
from tests.factories.accounts import UserFactory

PASSWORD = "brezn-mit-butter"


def build_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def build_member_client(user=None):
    return build_token_client(encode_session_token((user or UserFactory()).sessions.create()))


def get_error(response):
    return response.status_code, response.json()["code"]


def get_mailed_token():
    return re.search(r"\?token=([\w-]+)", mail.outbox[-1].body)[1]


def list_media_files():
    return sorted(path.name for path in Path(settings.MEDIA_ROOT).rglob("*.jpg"))


def report_as_guest(target, target_type="post", **fields):
    body = {"targetType": target_type, "targetId": target.id, "reason": "spam"}
    return APIClient().post("/reports", {**body, "installId": uuid4(), **fields})


def report_as_three_guests(post):
    for _ in range(3):
        assert report_as_guest(post).status_code == 204
    post.refresh_from_db()


def run_commit_hooks():
    return TestCase.captureOnCommitCallbacks(execute=True)


@contextmanager
def capture_live_messages():
    """Yield a list that holds the block's /live messages once the block has ended."""
    layer = get_channel_layer()
    async_to_sync(layer.group_add)(GROUP_NAME, "observer")
    messages = []
    with run_commit_hooks():
        yield messages
    async_to_sync(layer.send)("observer", {"type": "end"})
    while (event := async_to_sync(layer.receive)("observer"))["type"] != "end":
        messages.append(json.loads(event["text"]))
    async_to_sync(layer.flush)()


def send_concurrently(send_request, request_count=6):
    """Call `send_request(index)` in parallel threads and return the sorted status codes."""
    barrier = Barrier(request_count)

    def send_in_thread(index):
        barrier.wait()
        try:
            return send_request(index).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(request_count) as executor:
        return sorted(executor.map(send_in_thread, range(request_count)))
