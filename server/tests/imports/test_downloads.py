import gzip
import time
from contextlib import suppress

import pytest

from ringsum.imports import downloads
from ringsum.imports.downloads import download_file, is_public_address, parse_https_url
from ringsum.imports.problems import ImportRefusedError


@pytest.mark.parametrize(
    "address",
    [
        *("127.0.0.1", "0.0.0.0", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1"),
        *("100.64.0.1", "224.0.0.1", "::1", "fe80::1", "fd00::1", "::ffff:10.0.0.1"),
        *("64:ff9b::a00:1", "2002:a00:1::"),
    ],
)
def test_address_text_is_not_public(address):
    assert is_public_address(address) is False


@pytest.mark.parametrize("address", ["93.184.216.34", "2a00:1450::1"])
def test_address_text_is_public(address):
    assert is_public_address(address) is True


@pytest.mark.parametrize(
    "url",
    ["http://example.org", "ftp://example.org", "file:///calendar.ics", "example.org", "https://"],
)
def test_url_text_without_https_host_is_refused(url):
    with pytest.raises(ImportRefusedError, match="is not an https address"):
        parse_https_url(url)


def test_refusal_does_not_repeat_a_password():
    with pytest.raises(ImportRefusedError, match=r"^“https://example\.org/a” is not"):
        parse_https_url("https://editor:secret@example.org/a")


def test_loopback_server_receives_no_request(loopback_server):
    with pytest.raises(ImportRefusedError, match="not a public internet address"):
        download_file(loopback_server.serve("/calendar", b"content"))

    assert loopback_server.request_headers == []


def test_relative_redirect_is_followed(web_server):
    web_server.serve("/new", b"content")
    url = web_server.serve("/old", status=301, headers={"Location": "/new"})

    assert download_file(url).content == b"content"


def test_redirect_target_is_checked(web_server, monkeypatch):
    check_results = iter([True, False])
    monkeypatch.setattr(downloads, "is_public_address", lambda address: next(check_results))
    url = web_server.serve("/old", status=302, headers={"Location": web_server.serve("/private")})

    with pytest.raises(ImportRefusedError, match="not a public internet address"):
        download_file(url)

    assert len(web_server.request_headers) == 1


def test_redirect_to_http_is_refused(web_server):
    location = web_server.origin.replace("https:", "http:")

    with pytest.raises(ImportRefusedError, match="is not an https address"):
        download_file(web_server.serve("/old", status=302, headers={"Location": location}))


def test_redirect_loop_is_refused(web_server):
    with pytest.raises(ImportRefusedError, match="redirects too often"):
        download_file(web_server.serve("/loop", status=302, headers={"Location": "/loop"}))


def test_untrusted_certificate_is_refused(web_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ImportRefusedError, match="certificate is not valid"):
        download_file(web_server.serve("/calendar"))


def test_announced_size_over_20_megabytes_is_refused_before_reading(web_server):
    url = web_server.serve("/large", headers={"Content-Length": 20 * 1024 * 1024 + 1})

    with pytest.raises(ImportRefusedError, match="larger than 20 MB"):
        download_file(url)


def test_compressed_body_counts_with_its_unpacked_size(web_server):
    body = gzip.compress(bytes(21 * 1024 * 1024))

    with pytest.raises(ImportRefusedError, match="larger than 20 MB"):
        download_file(web_server.serve("/large", body, headers={"Content-Encoding": "gzip"}))


def test_truncated_body_is_refused(web_server):
    with pytest.raises(ImportRefusedError, match="connection to the server failed"):
        download_file(web_server.serve("/cut", b"half", headers={"Content-Length": 8}))


def test_slow_sender_hits_the_total_timeout(web_server, monkeypatch):
    def send_slowly(handler):
        handler.send_response(200)
        handler.end_headers()
        with suppress(OSError):
            for _ in range(200):
                handler.wfile.write(b"x")
                time.sleep(0.05)

    monkeypatch.setattr(downloads, "TIMEOUT_SECONDS", 0.5)
    web_server.responses["/slow"] = send_slowly

    with pytest.raises(ImportRefusedError, match="took too long"):
        download_file(f"{web_server.origin}/slow")
