from datetime import UTC, datetime

import pytest

from ringsum.accounts.models import User
from tests.factories.accounts import UserFactory
from tests.factories.core import CityFactory
from tests.factories.feed import PostFactory, PostPhotoFactory
from tests.members import build_member_client
from tests.responses import get_field_error_codes

pytestmark = pytest.mark.django_db


def test_profile_describes_member():
    user = UserFactory(email="resi@example.org", created_at=datetime(2027, 1, 10, 12, tzinfo=UTC))

    response = build_member_client(user).get("/me")

    assert response["Cache-Control"] == "private, no-store"
    assert response.json() == {
        "userId": str(user.id),
        "displayName": "Vroni",
        "homeCityId": None,
        "email": "resi@example.org",
        "createdAt": "2027-01-10T13:00:00+01:00",
        "hasPassword": False,
        "requiresCurrentPassword": False,
        "isSuspended": False,
    }


def test_update_changes_name_and_city():
    client = build_member_client()

    client.patch("/me", {"displayName": "Resi", "homeCityId": CityFactory(id="passau").id})

    profile = client.get("/me").json()
    assert (profile["displayName"], profile["homeCityId"]) == ("Resi", "passau")


def test_update_clears_city_and_keeps_name():
    client = build_member_client(UserFactory(home_city=CityFactory()))

    profile = client.patch("/me", {"homeCityId": None}).json()

    assert (profile["displayName"], profile["homeCityId"]) == ("Vroni", None)


def test_update_ignores_other_fields():
    client = build_member_client(UserFactory(email="resi@example.org"))

    client.patch("/me", {"email": "other@example.org", "isStaff": True, "is_staff": True})

    assert User.objects.values_list("email", "is_staff").get() == ("resi@example.org", False)


@pytest.mark.parametrize(
    ("city_id", "expected_code"),
    [("atlantis", "does_not_exist"), ("a\0", "null_characters_not_allowed"), ([], "invalid")],
)
def test_update_refuses_invalid_city(city_id, expected_code):
    response = build_member_client().patch("/me", {"homeCityId": city_id})

    assert get_field_error_codes(response) == {"homeCityId": expected_code}


def test_export_holds_only_own_data(settings):
    settings.PUBLIC_URL = "https://ringsum.example"
    photo = PostPhotoFactory(post=PostFactory(text="Mine", status="hidden"))
    other_post = PostPhotoFactory(post=PostFactory(text="Theirs")).post
    client = build_member_client(photo.uploader)
    client.post("/reports", {"targetType": "post", "targetId": other_post.id, "reason": "spam"})

    export = client.get("/me/export").json()

    assert export["email"] == photo.uploader.email
    assert [post["text"] for post in export["posts"]] == ["Mine"]
    assert [entry["url"] for entry in export["photos"]] == [
        f"https://ringsum.example/uploads/images/{photo.pk.hex[16:]}.jpg"
    ]
    assert [report["targetId"] for report in export["reports"]] == [str(other_post.id)]
