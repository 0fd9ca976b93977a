from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from ringsum.feed.models import Post
from ringsum.feed.tasks import purge_expired_records
from ringsum.moderation.models import ReportCase
from tests.factories.core import CityFactory
from tests.factories.feed import PostFactory, PostPhotoFactory
from tests.members import build_member_client, report_as_guest
from tests.responses import get_error
from tests.storage import list_media_files
from tests.transactions import run_commit_hooks

pytestmark = pytest.mark.django_db


def update_post(post, **fields):
    with run_commit_hooks():
        return build_member_client(post.author).patch(f"/posts/{post.id}", fields)


def delete_post(post):
    with run_commit_hooks():
        return build_member_client(post.author).delete(f"/posts/{post.id}")


def test_edit_changes_text_and_city_and_keeps_photos(time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 12, tzinfo=UTC), tick=False)
    post = PostPhotoFactory(post=PostFactory()).post

    edited_post = update_post(post, text="Dawn", cityId=CityFactory(id="passau").id).json()

    assert (edited_post["text"], edited_post["cityId"], len(edited_post["photos"])) == (
        "Dawn",
        "passau",
        1,
    )
    assert edited_post["editedAt"] == "2027-01-10T13:00:00+01:00"


def test_edit_without_change_does_not_mark_post_as_edited():
    assert update_post(PostFactory(text="Dawn"), text="Dawn").json()["editedAt"] is None


def test_replacing_photo_deletes_its_files():
    post = PostPhotoFactory(post=PostFactory()).post
    new_id = str(PostPhotoFactory(uploader=post.author).pk)

    edited_post = update_post(post, photoIds=[new_id]).json()

    assert [photo["id"] for photo in edited_post["photos"]] == [new_id]
    stem = new_id.replace("-", "")[-16:]
    assert list_media_files() == [f"{stem}-small.jpg", f"{stem}.jpg"]


def test_failed_edit_keeps_photo_files():
    post = PostPhotoFactory(post=PostFactory()).post

    assert update_post(post, photoIds=[uuid4()]).status_code == 400
    assert len(list_media_files()) == 2


def test_edit_does_not_unhide_post():
    assert update_post(PostFactory(status="hidden"), text="Harmless").json()["status"] == "hidden"


def test_removed_post_cannot_be_edited():
    assert get_error(update_post(PostFactory(status="removed"), text="x")) == (409, "post_removed")


def test_deleted_post_disappears_from_posts_and_profile():
    post = PostFactory()
    client = build_member_client(post.author)

    assert delete_post(post).status_code == 204

    assert client.get("/posts").json()["results"] == []
    assert client.get("/me/posts").json()["results"] == []
    assert client.get(f"/posts/{post.id}").status_code == 404


def test_deletion_erases_text_photo_files_and_reports():
    post = PostPhotoFactory(post=PostFactory()).post
    report_as_guest(post)

    delete_post(post)

    assert (Post.objects.get().text, list_media_files(), ReportCase.objects.count()) == ("", [], 0)


def test_purge_deletes_deleted_post_after_24_hours():
    created_at = timezone.now() - timedelta(hours=25)
    kept_post = PostFactory(created_at=created_at)
    delete_post(PostFactory(created_at=created_at))

    purge_expired_records()

    assert Post.objects.get() == kept_post
