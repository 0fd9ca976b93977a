import jwt
import pytest

from ringsum.accounts.session_tokens import encode_session_token
from ringsum.feed.models import Post
from tests.factories.accounts import UserFactory
from tests.factories.feed import PostFactory
from tests.members import PASSWORD, build_member_client, build_token_client
from tests.responses import get_error

pytestmark = pytest.mark.django_db

MEMBER_ENDPOINTS = [
    ("POST", "/auth/logout"),
    ("GET", "/me"),
    ("PATCH", "/me"),
    ("DELETE", "/me"),
    ("PUT", "/me/password"),
    ("GET", "/me/posts"),
    ("GET", "/me/export"),
    ("POST", "/media"),
    ("POST", "/posts"),
    ("PATCH", "/posts/{id}"),
    ("DELETE", "/posts/{id}"),
]


@pytest.mark.parametrize(("method", "path"), MEMBER_ENDPOINTS)
def test_guest_is_refused(api_client, method, path):
    response = api_client.generic(method, path.format(id=PostFactory().id))

    assert get_error(response) == (401, "not_authenticated")


@pytest.mark.parametrize(("method", "path"), MEMBER_ENDPOINTS)
def test_revoked_token_is_refused(method, path):
    post = PostFactory()
    client = build_member_client(post.author)
    client.post("/auth/logout")

    assert get_error(client.generic(method, path.format(id=post.id))) == (401, "session_expired")


@pytest.mark.parametrize("token", ["not-a-jwt", "two parts"])
def test_malformed_token_is_refused(token):
    assert get_error(build_token_client(token).get("/me")) == (401, "session_expired")


def test_admin_cookie_is_not_a_session_token(admin_client):
    assert admin_client.get("/me").status_code == 401


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_other_member_cannot_change_post(method):
    post = PostFactory(text="Original")

    response = getattr(build_member_client(), method)(f"/posts/{post.id}", {"text": "Changed"})

    assert get_error(response) == (403, "permission_denied")
    assert Post.objects.values_list("text", "status").get() == ("Original", "visible")


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_hidden_post_does_not_exist_for_other_member(method):
    post = PostFactory(status="hidden")

    assert getattr(build_member_client(), method)(f"/posts/{post.id}").status_code == 404


def test_own_posts_exclude_those_of_other_members():
    PostFactory()

    assert build_member_client().get("/me/posts").json()["results"] == []


def test_profile_and_password_changes_leave_other_member_untouched():
    other_client = build_member_client()
    client = build_member_client()

    client.patch("/me", {"displayName": "Resi", "userId": other_client.get("/me").json()["userId"]})
    client.put("/me/password", {"newPassword": PASSWORD})

    profile = other_client.get("/me").json()
    assert (profile["displayName"], profile["hasPassword"]) == ("Vroni", False)


def test_token_with_another_signing_key_is_refused():
    token = encode_session_token(UserFactory().sessions.create())
    claims = jwt.decode(token, options={"verify_signature": False})

    client = build_token_client(jwt.encode(claims, jwt.Key.load("another-key-" * 4, "HS256")))

    assert get_error(client.get("/me")) == (401, "session_expired")
