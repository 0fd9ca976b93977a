"""Downloads from public https addresses only."""

import socket
import time
from dataclasses import dataclass
from http import HTTPStatus
from ipaddress import IPv6Address, ip_address, ip_network
from urllib.parse import urljoin

import urllib3
from django.utils.translation import gettext_noop
from urllib3.exceptions import HTTPError, LocationParseError, SSLError
from urllib3.exceptions import TimeoutError as HTTPTimeoutError
from urllib3.util import Url, parse_url

from ringsum.imports.problems import ImportRefusedError, check_file_size

TIMEOUT_SECONDS = 30.0
CONNECT_TIMEOUT_SECONDS = 5.0
MAX_REDIRECT_COUNT = 5
CHUNK_BYTES = 64 * 1024
REQUEST_HEADERS = {"User-Agent": "Ringsum importer", "Accept-Encoding": "gzip"}
GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")
TIMEOUT_MESSAGE = gettext_noop("The server took too long to answer.")


@dataclass(frozen=True, slots=True)
class Download:
    url: str
    content: bytes = b""
    etag: str = ""
    last_modified: str = ""
    is_modified: bool = True


def is_public_address(address: str) -> bool:
    parsed = ip_address(address)
    # IPv4-mapped, NAT64 and 6to4 addresses can embed a private IPv4 address.
    if isinstance(parsed, IPv6Address) and (
        parsed not in GLOBAL_UNICAST_NETWORK or parsed.sixtofour
    ):
        return False
    return parsed.is_global and not parsed.is_multicast


def parse_https_url(url: str) -> Url:
    try:
        parsed = parse_url(url)
    except LocationParseError:
        parsed = Url()
    if parsed.scheme != "https" or not parsed.host or parsed.auth:
        raise ImportRefusedError(
            gettext_noop("“%(url)s” is not an https address without a password."),
            url=parsed._replace(auth=None).url[:200],
        )
    return parsed


def resolve_public_addresses(host: str) -> list[str]:
    try:
        answers = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    except (OSError, UnicodeError) as error:
        raise ImportRefusedError(
            gettext_noop("The server “%(host)s” was not found. Check the address."), host=host
        ) from error
    addresses = list(dict.fromkeys(str(answer[4][0]) for answer in answers))
    if not all(map(is_public_address, addresses)):
        raise ImportRefusedError(
            gettext_noop("“%(host)s” is not a public internet address."), host=host
        )
    return addresses


def download_file(url: str, *, etag: str = "", last_modified: str = "") -> Download:
    """GET `url`, conditionally if validators are given. Every redirect target is checked."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    conditions = {"If-None-Match": etag, "If-Modified-Since": last_modified}
    headers = REQUEST_HEADERS | {name: value for name, value in conditions.items() if value}
    try:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            with send_request(parse_https_url(url), headers, deadline) as response:
                location = response.get_redirect_location()
                if not location:
                    return read_response(response, url, deadline)
            url = urljoin(url, location)
    except SSLError as error:
        raise ImportRefusedError(
            gettext_noop("The server's security certificate is not valid.")
        ) from error
    except (HTTPError, OSError, ValueError) as error:
        if time.monotonic() >= deadline:
            raise ImportRefusedError(TIMEOUT_MESSAGE) from error
        raise ImportRefusedError(gettext_noop("The connection to the server failed.")) from error
    raise ImportRefusedError(gettext_noop("The address redirects too often."))


def send_request(url: Url, headers: dict[str, str], deadline: float) -> urllib3.BaseHTTPResponse:
    """Connect to a checked IP address, so that a second DNS answer cannot bypass the check."""
    host = str(url.host).strip("[]")
    addresses = resolve_public_addresses(host)
    while True:
        pool = urllib3.HTTPSConnectionPool(
            addresses.pop(0), url.port, server_hostname=host, assert_hostname=host
        )
        try:
            return pool.urlopen(
                "GET",
                url.request_uri,
                headers=headers | {"Host": str(url.netloc)},
                timeout=urllib3.Timeout(
                    connect=CONNECT_TIMEOUT_SECONDS, read=get_remaining_seconds(deadline)
                ),
                retries=False,
                redirect=False,
                preload_content=False,
            )
        except HTTPTimeoutError:  # Includes refused connections.
            if not addresses:
                raise


def read_response(response: urllib3.BaseHTTPResponse, url: str, deadline: float) -> Download:
    if response.status == HTTPStatus.NOT_MODIFIED:
        return Download(url=url, is_modified=False)
    if response.status != HTTPStatus.OK:
        raise ImportRefusedError(
            gettext_noop("The server answered with error %(status)s. Check the address."),
            status=response.status,
        )
    check_file_size(response.length_remaining or 0)
    content = bytearray()
    # read1 returns after each packet, so a slow sender cannot outlast the deadline.
    while chunk := response.read1(CHUNK_BYTES):
        content += chunk
        check_file_size(len(content))
        get_remaining_seconds(deadline)
    return Download(
        url=url,
        content=bytes(content),
        etag=response.headers.get("ETag", ""),
        last_modified=response.headers.get("Last-Modified", ""),
    )


def get_remaining_seconds(deadline: float) -> float:
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise ImportRefusedError(TIMEOUT_MESSAGE)
    return remaining_seconds
