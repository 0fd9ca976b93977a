import pytest

from ringsum.moderation.decisions import suspend_member
from tests.factories.feed import PostFactory, PostPhotoFactory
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


@pytest.mark.parametrize(
    "hide_post",
    [
        pytest.param(report_as_three_guests, id="reported"),
        pytest.param(lambda post: suspend_member(post.author), id="author_suspended"),
    ],
)
def test_hiding_invalidates_public_photo_urls(client, post, hide_post):
    public_urls = fetch_photo_urls(post)

    with run_commit_hooks():
        hide_post(post)

    assert [client.get(url).status_code for url in public_urls] == [404, 404]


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
