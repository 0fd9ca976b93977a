import json
from contextlib import contextmanager

import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from ringsum.core.content import update_entries
from ringsum.events.models import Event
from ringsum.live.broadcast import GROUP_NAME
from ringsum.moderation.decisions import remove_post, suspend_member
from tests.factories.accounts import UserFactory
from tests.factories.events import EventFactory, VenueFactory
from tests.factories.feed import PostFactory
from tests.members import build_member_client, report_as_three_guests
from tests.transactions import run_commit_hooks

pytestmark = pytest.mark.django_db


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


def test_new_post_is_broadcast():
    author = UserFactory()

    with capture_live_messages() as messages:
        response = build_member_client(author).post(
            "/posts", {"cityId": "passau", "text": "Servus"}
        )

    assert messages == [
        {
            "type": "postCreated",
            "id": response.json()["id"],
            "cityId": "passau",
            "authorId": str(author.id),
        }
    ]


@pytest.mark.parametrize(
    "withdraw_post",
    [
        pytest.param(
            lambda post: build_member_client(post.author).delete(f"/posts/{post.id}"), id="deleted"
        ),
        pytest.param(report_as_three_guests, id="hidden"),
        pytest.param(
            lambda post: remove_post(post, reason="spam", editor=UserFactory()), id="removed"
        ),
        pytest.param(lambda post: suspend_member(post.author), id="author_suspended"),
    ],
)
def test_withdrawn_post_is_broadcast(withdraw_post):
    post = PostFactory()

    with capture_live_messages() as messages:
        withdraw_post(post)

    assert messages == [{"type": "postRemoved", "ids": [str(post.id)]}]


def test_account_deletion_broadcasts_all_posts_in_one_message():
    author = UserFactory()
    PostFactory.create_batch(3, author=author)

    with capture_live_messages() as messages:
        build_member_client(author).delete("/me")

    assert [(message["type"], len(message["ids"])) for message in messages] == [("postRemoved", 3)]


@pytest.mark.parametrize(
    ("old_status", "new_status"), [("published", "cancelled"), ("cancelled", "published")]
)
def test_cancelled_or_reinstated_event_is_broadcast(old_status, new_status):
    event = EventFactory(status=old_status)

    with capture_live_messages() as messages:
        update_entries(Event.objects.all(), status=new_status)

    assert messages == [{"type": "eventChanged", "ids": [str(event.id)]}]


def test_moved_event_is_broadcast():
    event = EventFactory()

    with capture_live_messages() as messages:
        update_entries(Event.objects.all(), venue=VenueFactory(name="Other hall"))

    assert messages == [{"type": "eventChanged", "ids": [str(event.id)]}]


@pytest.mark.parametrize(
    ("status", "values"),
    [("published", {"title": "New title"}), ("draft", {"status": "published"})],
)
def test_other_event_changes_are_not_broadcast(status, values):
    EventFactory(status=status)

    with capture_live_messages() as messages:
        update_entries(Event.objects.all(), **values)

    assert messages == []


def test_bulk_change_is_one_message_without_ids():
    EventFactory.create_batch(101, venue=VenueFactory())

    with capture_live_messages() as messages:
        update_entries(Event.objects.all(), status="cancelled")

    assert messages == [{"type": "eventChanged", "ids": None}]
