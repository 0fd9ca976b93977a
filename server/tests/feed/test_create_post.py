from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from ringsum.feed.models import Post
from ringsum.feed.tasks import purge_expired_records
from tests.factories.accounts import UserFactory
from tests.factories.core import CityFactory
from tests.factories.feed import PostFactory, PostPhotoFactory
from tests.factories.media import ImageFactory
from tests.infrastructure import build_redis_channel_layers, reserve_closed_port
from tests.members import build_member_client
from tests.responses import get_error, get_field_error_codes, get_result_values
from tests.transactions import send_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture
def author():
    CityFactory(id="muenchen")
    return UserFactory()


def create_post(author, idempotency_key="", **fields):
    return build_member_client(author).post(
        "/posts",
        {"cityId": "muenchen", "text": "Sunset at the Isar today", **fields},
        headers={"Idempotency-Key": idempotency_key},
    )


def create_upload_ids(uploader, count):
    return [str(photo.pk) for photo in PostPhotoFactory.create_batch(count, uploader=uploader)]


def test_post_with_two_photos_appears_at_top_of_list(api_client, author):
    PostFactory()
    photo_ids = create_upload_ids(author, 2)[::-1]

    create_post(author, photoIds=photo_ids)

    first_post = api_client.get("/posts").json()["results"][0]
    assert first_post["text"] == "Sunset at the Isar today"
    assert [photo["id"] for photo in first_post["photos"]] == photo_ids


def test_fifth_photo_is_refused(author):
    response = create_post(author, photoIds=create_upload_ids(author, 5))

    assert get_field_error_codes(response) == {"photoIds": "max_length"}


def test_text_limit_counts_code_points(author):
    assert create_post(author, text="🥨" * 1000).status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"text": " \n"}, {"text": "blank"}),
        ({"text": "x" * 1001}, {"text": "max_length"}),
        ({"text": "a\0"}, {"text": "null_characters_not_allowed"}),
        ({"cityId": "atlantis"}, {"cityId": "does_not_exist"}),
        ({"photoIds": ["x"]}, {"photoIds": "invalid"}),
        ({"photoIds": [uuid4()] * 2}, {"photoIds": "duplicate_photo"}),
        ({"idempotency_key": "k" * 101}, {"idempotencyKey": "max_length"}),
    ],
)
def test_create_post_names_invalid_field(author, fields, expected_errors):
    assert get_field_error_codes(create_post(author, **fields)) == expected_errors


@pytest.mark.parametrize(
    "create_photo",
    [
        pytest.param(lambda author: PostPhotoFactory(), id="upload_of_other_member"),
        pytest.param(
            lambda author: PostPhotoFactory(post=PostFactory(author=author)), id="attached"
        ),
        pytest.param(lambda author: ImageFactory(), id="editorial_image"),
    ],
)
def test_unavailable_photo_posts_nothing(author, create_photo):
    response = create_post(author, text="New", photoIds=[create_photo(author).pk])

    assert get_field_error_codes(response) == {"photoIds": "unknown_photo"}
    assert Post.objects.filter(text="New").count() == 0


@pytest.mark.django_db(transaction=True)
def test_concurrent_posts_attach_photo_once(author):
    photo_ids = create_upload_ids(author, 1)

    status_codes = send_concurrently(lambda _: create_post(author, photoIds=photo_ids), 3)

    assert status_codes == [201, 400, 400]


def test_retry_with_same_key_returns_same_post(author):
    photo_ids = create_upload_ids(author, 2)
    first_post = create_post(author, "draft-1", photoIds=photo_ids).json()

    assert create_post(author, "draft-1", photoIds=photo_ids).json() == first_post


def test_retry_with_changed_text_edits_post(author):
    create_post(author, "draft-1", text="Sunst")

    create_post(author, "draft-1", text="Sunset")

    assert Post.objects.get().text == "Sunset"


def test_key_of_other_member_creates_separate_post(author):
    create_post(UserFactory(), "draft-1")
    create_post(author, "draft-1")

    assert Post.objects.count() == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_post_once(author):
    assert send_concurrently(lambda _: create_post(author, "draft-1")) == [201] * 6
    assert Post.objects.count() == 1


def test_eleventh_post_within_24_hours_is_refused_with_next_time(author, time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 12, tzinfo=UTC))
    PostFactory(author=author, created_at=datetime(2027, 1, 9, 15, 30, tzinfo=UTC))
    PostFactory.create_batch(9, author=author)

    response = create_post(author)

    assert get_error(response) == (429, "post_limit")
    assert response.json()["retryAt"] == "2027-01-10T16:30:00+01:00"
    assert "10 January 2027, 16:30" in response.json()["message"]


def test_post_older_than_24_hours_does_not_count(author):
    PostFactory(author=author, created_at=timezone.now() - timedelta(hours=24))
    PostFactory.create_batch(9, author=author)

    assert create_post(author).status_code == 201


def test_deleted_post_counts_towards_limit_after_purge(author):
    posts = PostFactory.create_batch(10, author=author)
    build_member_client(author).delete(f"/posts/{posts[0].id}")
    purge_expired_records()

    assert create_post(author).status_code == 429


def test_retry_of_tenth_post_succeeds(author):
    PostFactory.create_batch(9, author=author)

    assert [create_post(author, "draft-1").status_code for _ in range(2)] == [201, 201]


@pytest.mark.django_db(transaction=True)
def test_post_limit_is_exact_under_concurrent_requests(author):
    PostFactory.create_batch(8, author=author)

    assert send_concurrently(lambda _: create_post(author)) == [201, 201, 429, 429, 429, 429]


def test_suspended_member_cannot_post():
    response = create_post(UserFactory(suspended_at=timezone.now()))

    assert get_error(response) == (403, "account_suspended")


@pytest.mark.django_db(transaction=True)
def test_post_is_saved_and_listed_while_redis_is_down(author, settings, caplog):
    with reserve_closed_port() as port:
        settings.CHANNEL_LAYERS = build_redis_channel_layers(f"redis://127.0.0.1:{port}")
        assert create_post(author, text="Servus").status_code == 201
        assert get_result_values(APIClient().get("/posts"), "text") == ["Servus"]

    assert "Dropped live message postCreated" in caplog.text
