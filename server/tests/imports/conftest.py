import ssl
import threading
from dataclasses import dataclass, field
from datetime import UTC, datetime
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest
import trustme

from ringsum.imports import downloads
from tests.factories.core import CityFactory
from tests.factories.events import VenueFactory

LOOPBACK_ADDRESS = "127.0.0.1"


@dataclass
class FakeWebServer:
    """`responses` maps a path to (status, headers, body) or to a function of the handler."""

    origin: str = ""
    responses: dict = field(default_factory=dict)
    request_headers: list = field(default_factory=list)

    def serve(self, path, body=b"", status=200, headers=None):
        self.responses[path] = (status, {"Content-Length": len(body)} | (headers or {}), body)
        return self.origin + path


class FakeRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.state.request_headers.append(self.headers)
        response = self.server.state.responses[self.path]
        if callable(response):
            response(self)
            return
        status, headers, body = response
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *args):
        pass


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 11, tzinfo=UTC))


@pytest.fixture
def cities(db):
    return [CityFactory(id=city_id) for city_id in ("muenchen", "nuernberg", "augsburg")]


@pytest.fixture
def venue(cities):
    return VenueFactory(name="Isarhalle", address="Uferweg 3, 80469 München")


@pytest.fixture
def loopback_server(monkeypatch, tmp_path, _set_clock):
    """An https server whose certificate is trusted. The address guard stays in force."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_ADDRESS).configure_cert(context)
    with ThreadingHTTPServer((LOOPBACK_ADDRESS, 0), FakeRequestHandler) as server:
        server.socket = context.wrap_socket(server.socket, server_side=True)
        server.state = FakeWebServer(f"https://{LOOPBACK_ADDRESS}:{server.server_port}")
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server.state
        server.shutdown()


@pytest.fixture
def web_server(loopback_server, monkeypatch):
    """The loopback server as the only address that counts as public."""
    monkeypatch.setattr(downloads, "is_public_address", lambda address: address == LOOPBACK_ADDRESS)
    return loopback_server
