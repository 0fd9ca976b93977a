from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from ringsum.accounts.errors import SessionExpiredError
from ringsum.accounts.models import EmailLink, User
from ringsum.accounts.services import change_password
from tests.factories.accounts import UserFactory
from tests.members import PASSWORD, build_member_client, build_token_client, get_mailed_token
from tests.responses import get_error, get_field_error_codes
from tests.transactions import send_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "resi@example.org"
NEW_PASSWORD = {"newPassword": "obazda-und-radi"}


def request_token():
    APIClient().post("/auth/magic", {"email": EMAIL})
    return get_mailed_token()


def redeem_link(token, **fields):
    return APIClient().post("/auth/magic/redeem", {"token": token, **fields})


def create_verified_member():
    return UserFactory(email=EMAIL, password=PASSWORD, email_verified_at=timezone.now())


def test_link_signs_in_existing_member():
    create_verified_member()

    client = build_token_client(redeem_link(request_token()).json()["token"])

    assert client.get("/me").json()["email"] == "resi@example.org"


def test_request_gives_same_response_for_member_editor_and_unknown_address(api_client, admin_user):
    emails = [UserFactory().email, admin_user.email, "unknown@example.org"]

    responses = [api_client.post("/auth/magic", {"email": email}) for email in emails]

    assert {(response.status_code, response.content) for response in responses} == {(204, b"")}


def test_token_is_not_stored():
    token = request_token()

    assert len(token) == 43
    assert token not in str(EmailLink.objects.values().get())


def test_link_works_once():
    create_verified_member()
    token = request_token()
    redeem_link(token)

    assert get_error(redeem_link(token)) == (400, "invalid_link")


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_redeem_link_once():
    create_verified_member()
    token = request_token()

    assert send_concurrently(lambda _: redeem_link(token)) == [200, 400, 400, 400, 400, 400]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 400)])
def test_link_is_valid_for_15_minutes(time_machine, age_minutes, expected_status):
    create_verified_member()
    token = request_token()

    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    assert redeem_link(token).status_code == expected_status


@pytest.mark.parametrize("fields", [{}, {"displayName": "Resi"}, {"acceptsTerms": True}])
def test_new_address_needs_display_name_and_terms(fields):
    assert get_error(redeem_link(request_token(), **fields)) == (409, "profile_required")
    assert User.objects.count() == 0


def test_token_stays_valid_after_profile_required():
    token = request_token()
    redeem_link(token)

    session = redeem_link(token, displayName="Resi", acceptsTerms=True).json()

    assert (session["profile"]["displayName"], session["wasPasswordCleared"]) == ("Resi", False)


def test_address_verification_ends_earlier_sessions():
    registrant = build_member_client(UserFactory(email=EMAIL, password=PASSWORD))

    redeem_link(request_token())

    assert registrant.get("/me").status_code == 401


def test_address_verification_clears_password(api_client):
    UserFactory(email=EMAIL, password=PASSWORD)

    session = redeem_link(request_token()).json()

    assert (session["wasPasswordCleared"], session["profile"]["hasPassword"]) == (True, False)
    assert api_client.post("/auth/login", {"email": EMAIL, "password": PASSWORD}).status_code == 400


def test_address_verification_stops_password_change_in_progress():
    authenticated_session = UserFactory(email=EMAIL, password=PASSWORD).sessions.create()
    redeem_link(request_token())

    with pytest.raises(SessionExpiredError):
        change_password(
            authenticated_session, new_password="obazda-und-radi", current_password=PASSWORD
        )


def test_later_link_keeps_password_and_sessions():
    tablet = build_member_client(create_verified_member())

    assert redeem_link(request_token()).json()["wasPasswordCleared"] is False
    assert tablet.get("/me").json()["hasPassword"] is True


def test_link_lets_member_replace_forgotten_password():
    create_verified_member()
    client = build_token_client(redeem_link(request_token()).json()["token"])

    assert client.put("/me/password", NEW_PASSWORD).status_code == 200


def test_link_session_needs_current_password_after_30_minutes(time_machine):
    create_verified_member()
    client = build_token_client(redeem_link(request_token()).json()["token"])

    time_machine.move_to(timezone.now() + timedelta(minutes=30))

    response = client.put("/me/password", NEW_PASSWORD)
    assert get_field_error_codes(response) == {"currentPassword": "required"}


def test_editor_gets_no_link(api_client, admin_user):
    api_client.post("/auth/magic", {"email": admin_user.email})

    assert mail.outbox == []


def test_link_does_not_enter_account_that_became_an_editor():
    create_verified_member()
    token = request_token()
    User.objects.update(is_staff=True)

    assert get_error(redeem_link(token)) == (400, "invalid_link")


def test_page_hands_token_over_to_app(client):
    token = request_token()

    response = client.get("/magic-link", {"token": token})

    assert f'href="ringsum://magic-link?token={token}"' in response.text
    assert "no-store" in response["Cache-Control"]


def test_mail_scanner_that_opens_page_does_not_consume_token(client):
    create_verified_member()
    token = request_token()

    client.get("/magic-link", {"token": token}, follow=True)

    assert redeem_link(token).status_code == 200


def test_page_explains_invalid_link(client):
    response = client.get("/magic-link", {"token": "unknown\0"})

    assert response.status_code == 410
    assert "This link no longer works" in response.text
