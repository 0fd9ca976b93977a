import pytest
from django.core import mail

from ringsum.accounts.models import User
from ringsum.feed.models import Post
from ringsum.moderation.models import Report, ReportCase
from tests.factories.accounts import UserFactory
from tests.factories.feed import PostFactory, PostPhotoFactory
from tests.members import build_member_client, get_mailed_token, report_as_guest
from tests.responses import get_error
from tests.storage import list_media_files
from tests.transactions import run_commit_hooks

pytestmark = pytest.mark.django_db


def request_deletion_url(client, user):
    client.post("/delete-account", {"email": user.email.upper()})
    return f"/delete-account/confirm?token={get_mailed_token()}"


def test_deletion_removes_profile_posts_and_photo_files():
    post = PostPhotoFactory(post=PostFactory()).post
    PostPhotoFactory(uploader=post.author)
    report_as_guest(post)

    with run_commit_hooks():
        assert build_member_client(post.author).delete("/me").status_code == 204

    assert (User.objects.count(), Post.objects.count(), ReportCase.objects.count()) == (0, 0, 0)
    assert list_media_files() == []


def test_deletion_keeps_data_of_other_members():
    photo = PostPhotoFactory(post=PostFactory())

    with run_commit_hooks():
        build_member_client().delete("/me")

    assert Post.objects.get() == photo.post
    stem = photo.pk.hex[-16:]
    assert list_media_files() == [f"{stem}-small.jpg", f"{stem}.jpg"]


def test_deletion_revokes_every_token():
    user = UserFactory()
    tablet = build_member_client(user)

    build_member_client(user).delete("/me")

    assert tablet.get("/me").status_code == 401


def test_deletion_makes_filed_reports_anonymous():
    client = build_member_client()
    client.post("/reports", {"targetType": "post", "targetId": PostFactory().id, "reason": "spam"})

    client.delete("/me")

    assert Report.objects.values_list("reporter", "install_id").get() == (None, None)


def test_editor_cannot_delete_account_in_app(admin_user):
    assert get_error(build_member_client(admin_user).delete("/me")) == (403, "editor_account")


def test_web_page_deletes_account_after_confirmation(client):
    url = request_deletion_url(client, PostPhotoFactory(post=PostFactory()).uploader)

    with run_commit_hooks():
        response = client.post(url)

    assert "Your account is deleted" in response.text
    assert (User.objects.count(), list_media_files()) == (0, [])


def test_opening_deletion_link_deletes_nothing(client):
    response = client.get(request_deletion_url(client, UserFactory()))

    assert "Delete account permanently" in response.text
    assert User.objects.count() == 1


def test_web_page_does_not_reveal_unknown_address(client):
    response = client.post("/delete-account", {"email": "unknown@example.org"})

    assert "Check your inbox" in response.text
    assert mail.outbox == []


def test_web_page_shows_rate_limit(client):
    for _ in range(6):
        response = client.post("/delete-account", {"email": "resi@example.org"})

    assert response.status_code == 429
    assert "Too many attempts." in response.text


def test_web_page_is_translated(client):
    response = client.get("/delete-account", headers={"Accept-Language": "de"})

    assert "<h1>Dein Ringsum-Konto löschen</h1>" in response.text


def test_sign_in_token_does_not_delete_account(api_client, client):
    api_client.post("/auth/magic", {"email": UserFactory().email})

    assert client.post(f"/delete-account/confirm?token={get_mailed_token()}").status_code == 410


def test_deletion_token_does_not_sign_in(api_client, client):
    request_deletion_url(client, UserFactory())

    response = api_client.post("/auth/magic/redeem", {"token": get_mailed_token()})

    assert get_error(response) == (400, "invalid_link")
