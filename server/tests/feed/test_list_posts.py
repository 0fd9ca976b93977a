from datetime import UTC, datetime

import pytest
from django.utils import timezone

from tests.factories.accounts import UserFactory
from tests.factories.feed import PostFactory, PostPhotoFactory
from tests.members import build_member_client
from tests.responses import fetch_all_results, get_result_values

pytestmark = pytest.mark.django_db


def test_post_names_author_without_email_address(api_client):
    post = PostFactory(created_at=datetime(2027, 1, 10, 12, tzinfo=UTC))
    expected_post = {
        "id": str(post.id),
        "author": {"id": str(post.author_id), "displayName": "Vroni"},
        "cityId": "muenchen",
        "text": "Sunset at the Isar",
        "photos": [],
        "status": "visible",
        "reviewReason": None,
        "createdAt": "2027-01-10T13:00:00+01:00",
        "editedAt": None,
    }

    assert api_client.get(f"/posts/{post.id}").json() == expected_post
    assert api_client.get("/posts").json() == {"results": [expected_post], "nextPageUrl": None}


def test_list_filters_by_city(api_client):
    PostFactory(city__id="muenchen")
    PostFactory(city__id="passau")

    assert get_result_values(api_client.get("/posts?cityId=passau"), "cityId") == ["passau"]


def test_pages_hold_each_post_once_when_times_are_equal(api_client):
    PostFactory.create_batch(45, author=UserFactory(), created_at=timezone.now())

    ids = [post["id"] for post in fetch_all_results(api_client, "/posts")]

    assert (len(ids), len(set(ids))) == (45, 45)


def test_list_takes_two_queries(api_client, django_assert_num_queries):
    for post in PostFactory.create_batch(3):
        PostPhotoFactory(post=post)

    with django_assert_num_queries(2):
        api_client.get("/posts")


def test_unchanged_list_answers_304(api_client):
    etag = api_client.get("/posts")["ETag"]

    assert api_client.get("/posts", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("status", ["hidden", "removed"])
def test_only_author_sees_withdrawn_post_and_reason(api_client, status):
    post = PostFactory(status=status, review_reason="spam")
    author_client = build_member_client(post.author)

    assert api_client.get("/posts").json()["results"] == []
    assert api_client.get(f"/posts/{post.id}").status_code == 404
    assert author_client.get(f"/posts/{post.id}").json()["reviewReason"] == "spam"
    assert get_result_values(author_client.get("/me/posts"), "status") == [status]
