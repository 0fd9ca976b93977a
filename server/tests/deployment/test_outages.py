"""Each request has the app's timeout, so these tests also fail if an outage blocks a reply."""

import re
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.deployment.actions import (
    DAY_LIST_URL,
    build_email,
    create_post,
    redeem_magic_link,
    request_magic_link,
)
from tests.deployment.network import connect_live_client, receive_post_id, wait_until
from tests.responses import get_error

GUEST_URLS = [DAY_LIST_URL, "/cities", "/news", "/housing", "/posts", "/search?query=jazz"]
# Retry delays are random, and the worker holds a task only while its delay lasts.
DELAYED_RETRY_PATTERN = re.compile(r"Retry in ([2-9]|\d{2,})s")


@pytest.fixture(params=["refuse_connections", "stall_connections"])
def interrupt_redis(request, deployment):
    return getattr(deployment.redis_proxy, request.param)


def get_status_codes(client, urls):
    with ThreadPoolExecutor(len(urls)) as executor:
        return [response.status_code for response in executor.map(client.get, urls)]


def test_guests_read_while_redis_is_down(guest, interrupt_redis):
    with interrupt_redis():
        assert get_status_codes(guest, GUEST_URLS) == [200] * 6


def test_post_saves_while_redis_is_down(member, guest, interrupt_redis):
    with interrupt_redis():
        post_id = create_post(member)

        assert guest.get(f"/posts/{post_id}").json()["text"] == "Servus"


def test_link_request_gets_503_while_redis_is_down(guest, interrupt_redis):
    with interrupt_redis():
        response = guest.post("/auth/magic", json={"email": build_email()})

    assert get_error(response) == (503, "mail_unavailable")


def test_mail_arrives_after_redis_restart(deployment, guest):
    deployment.smtp_server.wait_for_token(request_magic_link(guest))
    with deployment.redis_proxy.refuse_connections():
        deployment.logs["worker"].wait_for_text("Connection to broker lost")

    token = deployment.smtp_server.wait_for_token(request_magic_link(guest))

    assert redeem_magic_link(guest, token).status_code == 200


def test_worker_survives_redis_restart_while_a_mail_awaits_its_retry(deployment, guest):
    worker_log = deployment.logs["worker"]
    with deployment.smtp_server.refuse_connections():
        request_magic_link(guest)
        wait_until(lambda: DELAYED_RETRY_PATTERN.search(worker_log.read_text()), "a delayed retry")
        with deployment.redis_proxy.refuse_connections():
            worker_log.wait_for_text("Connection to broker lost")

    token = deployment.smtp_server.wait_for_token(request_magic_link(guest))

    assert redeem_magic_link(guest, token).status_code == 200


def test_open_live_connection_receives_posts_after_redis_restart(deployment, member):
    post_ids = []

    # Posts are lost until `live` has resubscribed, and a message can outlast its attempt's timeout.
    def is_post_received():
        deployment.reset_rate_limits()
        post_ids.append(create_post(member))
        return receive_post_id(live_client, timeout=3) in post_ids

    with connect_live_client(deployment.live_port) as live_client:
        with deployment.redis_proxy.refuse_connections():
            deployment.logs["live"].wait_for_text("ConnectionError")

        assert wait_until(is_post_received, "a live message")


def test_first_live_connection_after_redis_restart_receives_posts(deployment, member):
    with deployment.redis_proxy.refuse_connections():
        create_post(member)

    with connect_live_client(deployment.live_port) as live_client:
        assert create_post(member) == receive_post_id(live_client)


def test_mail_is_delivered_after_smtp_outage(deployment, guest):
    with deployment.smtp_server.refuse_connections():
        email = request_magic_link(guest)
        deployment.logs["worker"].wait_for_text("ConnectionRefusedError")

    token = deployment.smtp_server.wait_for_token(email)

    assert redeem_magic_link(guest, token).status_code == 200


def test_api_and_pages_get_503_while_postgresql_is_down_and_then_recover(deployment, editor):
    share_url = f"/share/events/{deployment.get_entry_id('events_event')}"
    urls = [DAY_LIST_URL, "/news", share_url, "/admin/"]
    assert get_status_codes(editor, urls) == [200] * 4

    with deployment.database_proxy.refuse_connections():
        assert get_status_codes(editor, urls) == [503] * 4

    deployment.wait_for_health()
    assert get_status_codes(editor, urls) == [200] * 4


def test_mail_arrives_after_postgresql_restart(deployment, guest):
    deployment.smtp_server.wait_for_token(request_magic_link(guest))
    with deployment.database_proxy.refuse_connections():
        pass
    deployment.wait_for_health()

    token = deployment.smtp_server.wait_for_token(request_magic_link(guest))

    assert redeem_magic_link(guest, token).status_code == 200
