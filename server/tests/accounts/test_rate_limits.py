from datetime import UTC, datetime, timedelta

import pytest
from django.test import RequestFactory
from django.utils import timezone
from rest_framework.test import APIClient

from ringsum.accounts.models import RateLimitHit
from ringsum.accounts.rate_limits import (
    FAILED_LOGINS_PER_EMAIL,
    FAILED_LOGINS_PER_EMAIL_AND_NETWORK,
    FAILED_LOGINS_PER_NETWORK,
    FAILED_PASSWORD_CHECKS_PER_MEMBER,
    SIGN_UPS_PER_NETWORK,
    get_network_address,
)
from tests.factories.accounts import UserFactory
from tests.members import PASSWORD, build_member_client
from tests.responses import get_error
from tests.transactions import send_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "resi@example.org"
OTHER_NETWORK = "192.0.2.7"


def record_hits(rate_limit, subject, hit_count):
    for _ in range(hit_count):
        rate_limit.consume(subject)


def record_failed_logins(hit_count):
    record_hits(FAILED_LOGINS_PER_EMAIL_AND_NETWORK, (EMAIL, "127.0.0.1"), hit_count)


def log_in(password=PASSWORD, network_address="127.0.0.1"):
    return APIClient(REMOTE_ADDR=network_address).post(
        "/auth/login", {"email": EMAIL, "password": password}
    )


def request_link(email=EMAIL, network_address="127.0.0.1"):
    return APIClient(REMOTE_ADDR=network_address).post("/auth/magic", {"email": email})


def test_tenth_failed_login_blocks_address_for_15_minutes(time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 12, tzinfo=UTC), tick=False)
    UserFactory(email=EMAIL, password=PASSWORD)
    record_failed_logins(9)
    assert log_in("wrong-password").status_code == 400

    response = log_in()

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["retryAt"] == "2027-01-10T13:15:00+01:00"
    assert response["Retry-After"] == "900"


def test_login_works_again_after_window(time_machine):
    UserFactory(email=EMAIL, password=PASSWORD)
    record_failed_logins(10)

    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert log_in().status_code == 200


def test_failed_logins_from_other_network_do_not_block_owner():
    UserFactory(email=EMAIL, password=PASSWORD)

    status_codes = [log_in("wrong-password", OTHER_NETWORK).status_code for _ in range(11)]

    assert status_codes == [400] * 10 + [429]
    assert log_in().status_code == 200


def test_hundred_failed_logins_block_address_in_every_network():
    record_hits(FAILED_LOGINS_PER_EMAIL, EMAIL, 100)

    assert log_in().status_code == 429


def test_refused_login_is_not_counted():
    record_failed_logins(10)

    log_in()

    assert RateLimitHit.objects.count() == 10


def test_successful_login_is_not_counted():
    UserFactory(email=EMAIL, password=PASSWORD)

    log_in()

    assert RateLimitHit.objects.count() == 0


def test_failed_logins_block_network():
    record_hits(FAILED_LOGINS_PER_NETWORK, "127.0.0.1", 30)

    assert log_in().status_code == 429


def test_failed_admin_login_counts_towards_limit(client):
    UserFactory(email=EMAIL, password=PASSWORD, is_staff=True)
    record_failed_logins(9)
    client.post("/admin/login/", {"username": EMAIL.upper(), "password": "wrong-password"})

    response = client.post("/admin/login/", {"username": EMAIL, "password": PASSWORD})

    assert "Too many attempts." in response.text


def test_admin_login_succeeds_below_limit(client):
    UserFactory(email=EMAIL, password=PASSWORD, is_staff=True)

    assert client.post("/admin/login/", {"username": EMAIL, "password": PASSWORD}).url == "/admin/"


def test_tenth_wrong_current_password_blocks_password_change():
    user = UserFactory(password=PASSWORD)
    record_hits(FAILED_PASSWORD_CHECKS_PER_MEMBER, user.id, 9)
    client = build_member_client(user)
    body = {"currentPassword": "x", "newPassword": "obazda-radi"}

    assert [client.put("/me/password", body).status_code for _ in range(2)] == [400, 429]


def test_sign_ups_are_limited_per_network(api_client):
    record_hits(SIGN_UPS_PER_NETWORK, "127.0.0.1", 20)
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Resi", "acceptsTerms": True}

    assert api_client.post("/auth/signup", body).status_code == 429


def test_mails_are_limited_per_network():
    status_codes = [request_link(f"{index}@example.org").status_code for index in range(21)]

    assert status_codes == [204] * 20 + [429]


def test_mails_requested_from_other_network_do_not_block_owner():
    for _ in range(6):
        request_link(network_address=OTHER_NETWORK)

    assert request_link().status_code == 204


def test_address_gets_twenty_mails_an_hour_from_all_networks():
    responses = [request_link(network_address=f"192.0.2.{index}") for index in range(21)]

    assert [response.status_code for response in responses] == [204] * 20 + [429]


@pytest.mark.django_db(transaction=True)
def test_mail_limit_per_address_is_exact_under_concurrent_requests():
    assert send_concurrently(lambda _: request_link(), 8) == [204] * 5 + [429] * 3


def test_hits_store_no_address():
    log_in()

    stored_text = str(list(RateLimitHit.objects.values_list("key")))
    assert RateLimitHit.objects.count() == 3
    assert EMAIL not in stored_text
    assert "127.0.0.1" not in stored_text


@pytest.mark.parametrize(
    ("remote_address", "expected_address"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_network_address_identifies_subscriber(remote_address, expected_address):
    request = RequestFactory().get("/", REMOTE_ADDR=remote_address)

    assert get_network_address(request) == expected_address


@pytest.mark.parametrize(("proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "192.0.2.2")])
def test_network_address_trusts_only_configured_proxies(settings, proxy_count, expected_address):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    request = RequestFactory().get("/", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert get_network_address(request) == expected_address
