import struct
import zlib
from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.deployment.network import APP_TIMEOUT_SECONDS, HOST, PROXY_HEADERS
from tests.factories.media import build_image_file
from tests.responses import get_error, get_field_error_codes

DATE_PARAMETERS = [
    ("/events?", "date"),
    ("/content-changes?", "sinceDate"),
    ("/search?query=jazz&", "dateFrom"),
    ("/search?query=jazz&", "dateTo"),
    ("/housing?", "availableBy"),
]


def build_png_with_declared_size(width, height):
    png = build_image_file(image_format="PNG").read()
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]


@pytest.mark.parametrize(
    ("path", "content_type", "expected_status"),
    [
        ("/auth/login", "application/json", 413),
        ("/posts", "application/json", 413),
        ("/crash-reports", "application/json", 413),
        ("/media", "multipart/form-data; boundary=a", 400),
    ],
)
def test_oversized_body_is_refused_before_it_is_sent(
    deployment, member, path, content_type, expected_status
):
    headers = {
        **PROXY_HEADERS,
        "Authorization": member.headers["Authorization"],
        "Content-Type": content_type,
        "Content-Length": str(1024**3),
    }
    with closing(HTTPConnection(HOST, deployment.web_ports[0], APP_TIMEOUT_SECONDS)) as connection:
        connection.request("POST", path, headers=headers)

        assert connection.getresponse().status == expected_status


@pytest.mark.parametrize("side_length", [8_000, 60_000])
def test_huge_image_is_refused_without_decoding(member, side_length):
    png = build_png_with_declared_size(side_length, side_length)

    response = member.post("/media", files={"file": ("huge.png", png)})

    assert get_field_error_codes(response) == {"file": "too_many_pixels"}


@pytest.mark.parametrize(
    "value",
    [b"[" * 100_000, b"[" * 1000 + b"]" * 1000, b"9" * 100_000, b'"\xff"', b'"\\ud800"', b"NaN"],
    ids=["unclosed", "deep_nesting", "huge_integer", "invalid_utf_8", "lone_surrogate", "nan"],
)
def test_unparsable_json_gets_400(guest, value):
    headers = {"Content-Type": "application/json"}

    response = guest.post("/reports", b'{"reason": %b}' % value, headers=headers)

    assert get_error(response) == (400, "parse_error")


def test_nul_byte_in_body_gets_400(member):
    text = "a\0b"
    responses = [
        member.post("/posts", json={"cityId": "muenchen", "text": text}),
        member.post("/posts", json={"cityId": text, "text": "Servus"}),
        member.patch("/me", json={"displayName": text}),
        member.patch("/me", json={"homeCityId": text}),
        member.post("/auth/login", json={"email": "a@example.org", "password": text}),
        member.post("/auth/magic/redeem", json={"token": text}),
        member.post("/reports", json={"targetType": text, "targetId": text, "reason": text}),
    ]

    assert [get_error(response) for response in responses] == [(400, "invalid")] * 7


@pytest.mark.parametrize(
    ("url", "expected_status"),
    [
        ("/search?query=a%00b", 400),
        ("/posts?cityId=a%00b", 400),
        ("/events/%00", 404),
        ("/uploads/images/%00.jpg", 404),
        ("/static/%00", 404),
        ("/share/events/%00", 404),
    ],
)
def test_nul_byte_in_url_gets_4xx(guest, url, expected_status):
    assert guest.get(url).status_code == expected_status


@pytest.mark.parametrize("value", ["0001-01-01", "9999-12-31", "2027-02-30", "10000-01-01"])
def test_invalid_date_gets_400_that_names_the_parameter(guest, value):
    invalid_names = [
        list(get_field_error_codes(guest.get(f"{url}{name}={value}")))
        for url, name in DATE_PARAMETERS
    ]

    assert invalid_names == [[name] for _url, name in DATE_PARAMETERS]


@pytest.mark.parametrize(
    "value",
    ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z", "\0"],
)
def test_invalid_instant_gets_400_that_names_the_parameter(guest, value):
    response = guest.get("/housing", params={"publishedAfter": value})

    assert list(get_field_error_codes(response)) == ["publishedAfter"]
