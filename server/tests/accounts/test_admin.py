from datetime import UTC, datetime

import pytest
from django.contrib.auth.models import Group, Permission

from ringsum.accounts.models import User
from ringsum.feed.models import Post
from tests.factories.accounts import UserFactory
from tests.factories.feed import PostFactory, PostPhotoFactory
from tests.members import PASSWORD, build_member_client
from tests.responses import get_result_values
from tests.storage import list_media_files
from tests.transactions import run_commit_hooks

pytestmark = pytest.mark.django_db

USERS_URL = "/admin/accounts/user/"


@pytest.fixture
def account_editor_client(client):
    editor = UserFactory(is_staff=True)
    editor.user_permissions.set(Permission.objects.filter(codename__endswith="_user"))
    client.force_login(editor)
    return client


def test_superuser_adds_editor(admin_client):
    fields = {"email": "Resi@example.org", "display_name": "Resi", "is_staff": "on"}

    admin_client.post(f"{USERS_URL}add/", {**fields, "password1": PASSWORD, "password2": PASSWORD})

    assert User.objects.get(email="resi@example.org").is_staff is True


@pytest.mark.parametrize(
    ("email_verified_at", "expected_is_staff"),
    [(None, False), (datetime(2027, 1, 2, tzinfo=UTC), True)],
)
def test_member_becomes_editor_only_with_proven_address(
    admin_client, email_verified_at, expected_is_staff
):
    user = UserFactory(
        terms_accepted_at=datetime(2027, 1, 1, tzinfo=UTC), email_verified_at=email_verified_at
    )

    admin_client.post(f"{USERS_URL}{user.id}/change/", {"display_name": "Resi", "is_staff": "on"})

    user.refresh_from_db()
    assert user.is_staff is expected_is_staff


def test_editor_cannot_grant_access_rights(account_editor_client):
    user = UserFactory()
    fields = {"display_name": "Resi", "is_staff": "on", "is_superuser": "on"}

    account_editor_client.post(f"{USERS_URL}{user.id}/change/", fields)

    user.refresh_from_db()
    assert (user.display_name, user.is_staff, user.is_superuser) == ("Resi", False, False)


def test_editor_cannot_set_password_of_superuser(account_editor_client, admin_user):
    assert account_editor_client.get(f"{USERS_URL}{admin_user.id}/password/").status_code == 404


def test_password_set_in_admin_revokes_tokens(admin_client):
    user = UserFactory()
    member_client = build_member_client(user)

    admin_client.post(
        f"{USERS_URL}{user.id}/password/", {"password1": PASSWORD, "password2": PASSWORD}
    )

    assert member_client.get("/me").status_code == 401


def test_deleting_user_removes_posts_and_files(admin_client):
    user = PostPhotoFactory(post=PostFactory()).uploader

    with run_commit_hooks():
        admin_client.post(f"{USERS_URL}{user.id}/delete/", {"post": "yes"})

    assert (Post.objects.count(), list_media_files()) == (0, [])


@pytest.mark.parametrize(
    ("suspended_at", "action", "expected_texts"),
    [
        (None, "suspend_members", []),
        (datetime(2027, 1, 1, tzinfo=UTC), "lift_suspensions", ["Servus"]),
    ],
)
def test_suspension_decides_whether_posts_are_listed(
    admin_client, api_client, suspended_at, action, expected_texts
):
    post = PostFactory(text="Servus", author__suspended_at=suspended_at)

    admin_client.post(USERS_URL, {"action": action, "_selected_action": post.author_id})

    assert get_result_values(api_client.get("/posts"), "text") == expected_texts


def test_editor_with_view_permission_opens_user(client):
    editor = UserFactory(is_staff=True)
    editor.user_permissions.add(Permission.objects.get(codename="view_user"))
    client.force_login(editor)

    assert client.get(f"{USERS_URL}{UserFactory().id}/change/").status_code == 200


def test_deletion_page_names_the_account_and_its_content(admin_client):
    user = UserFactory(display_name="<b>Resi</b>", email="resi@example.org")

    html = admin_client.get(f"{USERS_URL}{user.id}/delete/").text

    assert "&lt;b&gt;Resi&lt;/b&gt; (resi@example.org), with all posts and photos" in html


def test_group_form_translates_permissions(admin_client):
    response = admin_client.get("/admin/auth/group/add/", headers={"Accept-Language": "de"})

    assert "Veranstaltung: ändern" in response.text


def test_group_form_saves_permissions(admin_client):
    permission = Permission.objects.get(codename="view_user")

    admin_client.post("/admin/auth/group/add/", {"name": "Support", "permissions": permission.id})

    assert list(Group.objects.get(name="Support").permissions.all()) == [permission]
