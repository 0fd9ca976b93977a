from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from ringsum.accounts.models import User
from tests.factories.accounts import UserFactory
from tests.members import PASSWORD, build_member_client, build_token_client
from tests.responses import get_error, get_field_error_codes
from tests.transactions import send_concurrently

pytestmark = pytest.mark.django_db


def sign_up(**fields):
    body = {"email": "resi@example.org", "password": PASSWORD, "displayName": "Resi"}
    return APIClient().post("/auth/signup", {**body, "acceptsTerms": True, **fields})


def log_in(email="resi@example.org", password=PASSWORD):
    return APIClient().post("/auth/login", {"email": email, "password": password})


def test_sign_up_returns_token_that_reads_profile():
    token = sign_up().json()["token"]

    assert build_token_client(token).get("/me").json()["displayName"] == "Resi"


def test_sign_up_stores_argon2_hash():
    sign_up()

    assert User.objects.get().password.startswith("argon2$argon2id$")


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"password": "kurz-7"}, {"password": "password_too_short"}),
        ({"password": "password123"}, {"password": "password_too_common"}),
        ({"password": "8271649305"}, {"password": "password_entirely_numeric"}),
        ({"password": "resi@example.org"}, {"password": "password_too_similar"}),
        ({"password": "x" * 257}, {"password": "max_length"}),
        ({"email": "resi"}, {"email": "invalid"}),
        ({"displayName": " R "}, {"displayName": "min_length"}),
        ({"displayName": "\u200b\u200b"}, {"displayName": "min_length"}),
        ({"displayName": "R" * 41}, {"displayName": "max_length"}),
        ({"displayName": "Re\0si"}, {"displayName": "null_characters_not_allowed"}),
        ({"acceptsTerms": False}, {"acceptsTerms": "terms_required"}),
    ],
)
def test_sign_up_names_invalid_field(fields, expected_errors):
    assert get_field_error_codes(sign_up(**fields)) == expected_errors


def test_sign_up_refuses_taken_address_in_other_case():
    sign_up()

    assert get_field_error_codes(sign_up(email="Resi@Example.org")) == {"email": "email_taken"}


@pytest.mark.django_db(transaction=True)
def test_concurrent_sign_ups_create_one_account():
    assert send_concurrently(lambda _: sign_up(), 3) == [201, 400, 400]


def test_sign_up_collapses_whitespace_in_display_name():
    assert sign_up(displayName="Resi\n  Huber").json()["profile"]["displayName"] == "Resi Huber"


def test_sign_up_drops_text_direction_override_from_display_name():
    assert sign_up(displayName="\u202eResi").json()["profile"]["displayName"] == "Resi"


def test_log_in_ignores_case_and_spaces_in_address():
    sign_up()

    assert log_in(email=" RESI@example.org ").status_code == 200


def test_log_in_gives_same_response_for_wrong_password_and_unknown_address():
    sign_up()

    response = log_in(password="wrong-password")

    assert get_error(response) == (400, "invalid_credentials")
    assert response.json() == log_in(email="unknown@example.org").json()


def test_log_in_refuses_deactivated_account():
    UserFactory(email="resi@example.org", password=PASSWORD, is_active=False)

    assert get_error(log_in()) == (400, "invalid_credentials")


def test_log_out_revokes_only_its_own_token():
    phone = build_token_client(sign_up().json()["token"])
    tablet = build_token_client(log_in().json()["token"])

    phone.post("/auth/logout")

    assert get_error(phone.get("/me")) == (401, "session_expired")
    assert tablet.get("/me").status_code == 200


def test_token_expires_after_90_days(time_machine):
    client = build_member_client()

    time_machine.move_to(timezone.now() + timedelta(days=90, minutes=1))

    assert get_error(client.get("/me")) == (401, "session_expired")


def test_password_change_revokes_old_token_and_returns_new_one():
    client = build_token_client(sign_up().json()["token"])

    response = client.put(
        "/me/password", {"currentPassword": PASSWORD, "newPassword": "obazda-und-radi"}
    )

    assert client.get("/me").status_code == 401
    assert build_token_client(response.json()["token"]).get("/me").status_code == 200
    assert log_in(password="obazda-und-radi").status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({}, {"currentPassword": "required"}),
        ({"currentPassword": "wrong-password"}, {"currentPassword": "wrong_password"}),
        ({"currentPassword": PASSWORD, "newPassword": "x7"}, {"newPassword": "password_too_short"}),
    ],
)
def test_password_change_names_invalid_field(fields, expected_errors):
    client = build_member_client(UserFactory(password=PASSWORD))

    response = client.put("/me/password", {"newPassword": "obazda-und-radi", **fields})

    assert get_field_error_codes(response) == expected_errors
