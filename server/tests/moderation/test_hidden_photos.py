import pytest
from django.conf import settings

from config.celery import app as celery_app
from ringsum.moderation.decisions import suspend_member
from tests.factories.feed import PostFactory, PostPhotoFactory
from tests.infrastructure import reserve_closed_port, use_broker
from tests.members import build_member_client, report_as_three_guests
from tests.storage import list_media_files
from tests.transactions import run_commit_hooks

pytestmark = pytest.mark.django_db


@pytest.fixture
def post():
    return PostPhotoFactory(post=PostFactory()).post


def fetch_photo_urls(post):
    photo = build_member_client(post.author).get(f"/posts/{post.id}").json()["photos"][0]
    return [photo["url"], photo["thumbnailUrl"]]


@pytest.fixture(
    params=[
        pytest.param(report_as_three_guests, id="reported"),
        pytest.param(lambda post: suspend_member(post.author), id="author_suspended"),
    ]
)
def hide_post(request):
    return request.param


def run_scheduled_revocation():
    with run_commit_hooks():
        celery_app.tasks[settings.CELERY_BEAT_SCHEDULE["revoke-photo-urls"]["task"]]()


def test_hiding_invalidates_public_photo_urls(client, post, hide_post):
    public_urls = fetch_photo_urls(post)

    with run_commit_hooks():
        hide_post(post)

    assert [client.get(url).status_code for url in public_urls] == [404, 404]


def test_schedule_invalidates_urls_after_hiding_while_redis_is_down(client, post, hide_post):
    public_urls = fetch_photo_urls(post)
    with reserve_closed_port() as port, use_broker(f"redis://127.0.0.1:{port}"), run_commit_hooks():
        hide_post(post)
    assert fetch_photo_urls(post) == public_urls

    run_scheduled_revocation()

    assert [client.get(url).status_code for url in public_urls] == [404, 404]


def test_schedule_keeps_urls_of_visible_post_and_urls_that_are_already_new(post):
    visible_post = PostPhotoFactory(post=PostFactory()).post
    with run_commit_hooks():
        report_as_three_guests(post)
    expected_urls = [fetch_photo_urls(post), fetch_photo_urls(visible_post)]

    run_scheduled_revocation()

    assert [fetch_photo_urls(post), fetch_photo_urls(visible_post)] == expected_urls


def test_author_still_gets_photos_of_hidden_post(client, post):
    contents = [client.get(url).getvalue() for url in fetch_photo_urls(post)]

    with run_commit_hooks():
        report_as_three_guests(post)

    assert [client.get(url).getvalue() for url in fetch_photo_urls(post)] == contents


def test_deleting_hidden_post_leaves_no_files(post):
    with run_commit_hooks():
        report_as_three_guests(post)

    with run_commit_hooks():
        build_member_client(post.author).delete(f"/posts/{post.id}")

    assert list_media_files() == []
