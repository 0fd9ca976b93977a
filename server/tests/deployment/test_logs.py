import socket
from contextlib import contextmanager

import pytest
from websockets.exceptions import InvalidStatus

from tests.deployment.actions import build_email, redeem_magic_link, request_magic_link
from tests.deployment.network import APP_TIMEOUT_SECONDS, HOST, connect_live_client

QUERY_TEXT = "selbsthilfegruppe"


def find_logged_values(deployment, values):
    """Return the (process name, value) pairs of the `values` that a process has logged."""
    logs = deployment.logs.items()
    return [(name, value) for name, log in logs for value in values if value in log.read_text()]


@contextmanager
def add_constraint(deployment, table_name, condition):
    """Fail writes that violate `condition` with an unexpected error that quotes the row."""
    execute = deployment.database.execute
    execute(f"ALTER TABLE {table_name} ADD CONSTRAINT fault CHECK ({condition}) NOT VALID")
    try:
        yield
    finally:
        execute(f"ALTER TABLE {table_name} DROP CONSTRAINT fault")


def test_sign_in_and_search_log_no_private_values(deployment, guest):
    email = request_magic_link(guest)
    link_token = deployment.smtp_server.wait_for_token(email)
    guest.get("/magic-link", params={"token": link_token})
    session_token = redeem_magic_link(guest, link_token).json()["token"]
    guest.get("/me", headers={"Authorization": f"Bearer {session_token}"})
    guest.get("/search", params={"query": QUERY_TEXT})
    guest.get("/search", params={"query": QUERY_TEXT, "dateTo": "invalid"})

    assert find_logged_values(deployment, [email, link_token, session_token, QUERY_TEXT]) == []


def test_server_error_is_logged_without_the_values_that_it_quotes(deployment, member):
    with add_constraint(deployment, "feed_post", "false"):
        response = member.post("/posts", json={"cityId": "muenchen", "text": QUERY_TEXT})

    assert response.status_code == 500
    assert "psycopg.errors.CheckViolation" in deployment.logs["web.0"].read_text()
    assert find_logged_values(deployment, [QUERY_TEXT, member.headers["Authorization"]]) == []


def test_task_failure_is_logged_without_the_values_that_it_quotes(deployment, guest):
    # The worker stores the token's hash in the row that the web process has inserted.
    with add_constraint(deployment, "accounts_emaillink", "token_hash IS NULL"):
        email = request_magic_link(guest)
        deployment.logs["worker"].wait_for_text("CheckViolation")

    assert find_logged_values(deployment, [email, "Failing row"]) == []


def test_rejected_recipient_is_not_logged(deployment, guest):
    email = build_email()
    deployment.smtp_server.unknown_recipients.add(email)

    guest.post("/auth/magic", json={"email": email})

    deployment.logs["worker"].wait_for_text("SMTPRecipientsRefused")
    # Ends the retries.
    deployment.database.execute("DELETE FROM accounts_emaillink")
    assert find_logged_values(deployment, [email]) == []


@pytest.mark.parametrize(
    "request_head",
    [
        f"GET /search?query=anonyme {QUERY_TEXT} HTTP/1.1\r\nHost: a",
        f"GET /me HTTP/1.1\r\nHost: a\r\nAuthorization Bearer {QUERY_TEXT}",
        f"GET /search?query={QUERY_TEXT} HTTP/1.1\r\nHost: other.example",
    ],
    ids=["request_line", "header", "host"],
)
def test_malformed_request_is_not_quoted(deployment, request_head):
    for port in (deployment.web_ports[0], deployment.live_port):
        with socket.create_connection((HOST, port), APP_TIMEOUT_SECONDS) as connection:
            connection.sendall(f"{request_head}\r\n\r\n".encode())
            assert connection.recv(12) == b"HTTP/1.1 400"

    assert find_logged_values(deployment, [QUERY_TEXT]) == []


def test_websocket_query_string_is_not_logged(deployment):
    with connect_live_client(deployment.live_port, f"/live?token={QUERY_TEXT}"):
        pass
    with pytest.raises(InvalidStatus):
        connect_live_client(deployment.live_port, f"/unknown?token={QUERY_TEXT}")

    assert find_logged_values(deployment, [QUERY_TEXT]) == []
