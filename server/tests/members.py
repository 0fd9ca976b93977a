"""API clients and requests of members and guests."""

import re
from uuid import uuid4

from django.core import mail
from rest_framework.test import APIClient

from ringsum.accounts.session_tokens import encode_session_token
from tests.factories.accounts import UserFactory

PASSWORD = "brezn-mit-butter"


def build_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def build_member_client(user=None):
    return build_token_client(encode_session_token((user or UserFactory()).sessions.create()))


def parse_link_token(text):
    return re.search(r"\?token=([\w-]+)", text)[1]


def get_mailed_token():
    return parse_link_token(mail.outbox[-1].body)


def report_as_guest(target, target_type="post", **fields):
    body = {"targetType": target_type, "targetId": target.id, "reason": "spam"}
    return APIClient().post("/reports", {**body, "installId": uuid4(), **fields})


def report_as_three_guests(post):
    for _ in range(3):
        assert report_as_guest(post).status_code == 204
    post.refresh_from_db()
