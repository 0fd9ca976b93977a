"""Clients for the deployment's processes, and a bounded wait."""

import json
import time

import requests
from requests.adapters import HTTPAdapter
from websockets.sync.client import connect

from tests.infrastructure import reserve_closed_port

HOST = "127.0.0.1"
PUBLIC_HOST = "ringsum.example"
PUBLIC_URL = f"https://{PUBLIC_HOST}"
PROXY_HEADERS = {"Host": PUBLIC_HOST, "X-Forwarded-Proto": "https", "X-Forwarded-For": "192.0.2.1"}
# The app abandons a request after this time, so a slower reply counts as a failure.
APP_TIMEOUT_SECONDS = 10
WAIT_TIMEOUT_SECONDS = 90


class FakeReverseProxy(HTTPAdapter):
    """Sends requests for PUBLIC_URL to a local port, with the headers of a TLS proxy."""

    def __init__(self, port):
        super().__init__()
        self.port = port

    def send(self, request, **options):
        forwarded_request = request.copy()
        forwarded_request.url = f"http://{HOST}:{self.port}{request.path_url}"
        forwarded_request.headers.update({**PROXY_HEADERS, "Connection": "close"})
        response = super().send(forwarded_request, **options)
        response.url, response.request = request.url, request
        return response


class WebClient(requests.Session):
    """Reaches only the web process on `port`, and accepts host-relative URLs."""

    def __init__(self, port):
        super().__init__()
        self.trust_env = False
        self.adapters.clear()
        self.mount(f"{PUBLIC_URL}/", FakeReverseProxy(port))

    def request(self, method, url, **options):
        options.setdefault("timeout", APP_TIMEOUT_SECONDS)
        return super().request(method, PUBLIC_URL + url.removeprefix(PUBLIC_URL), **options)


def connect_live_client(port, path="/live"):
    return connect(f"ws://{HOST}:{port}{path}", proxy=None)


def receive_post_id(live_client, timeout=WAIT_TIMEOUT_SECONDS):
    return json.loads(live_client.recv(timeout))["id"]


_assigned_ports = set()


def find_free_port():
    """Never return a port twice: the kernel may offer one again before its process binds it."""
    while True:
        with reserve_closed_port() as port:
            if port not in _assigned_ports:
                _assigned_ports.add(port)
                return port


def wait_until(get_result, description):
    """Return the first truthy result of `get_result()`. An OSError counts as no result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    last_error = None
    while time.monotonic() < deadline:
        try:
            if result := get_result():
                return result
        except OSError as error:
            last_error = error
        time.sleep(0.1)
    raise TimeoutError(f"Expected within {WAIT_TIMEOUT_SECONDS} s: {description}") from last_error
