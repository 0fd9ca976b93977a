from datetime import UTC, datetime

import pytest
from django.core.exceptions import ValidationError
from django.db import OperationalError, connection

from ringsum.core.error_responses import handle_api_exception
from ringsum.core.errors import ApiError
from tests.responses import get_field_error_codes


def fail_query(*arguments):
    raise OperationalError("connection refused")


@pytest.mark.parametrize(
    ("url", "expected_codes"),
    [
        ("/events", {"date": "required"}),
        ("/events?date=tomorrow", {"date": "invalid"}),
        ("/events?date=9999-12-31", {"date": "out_of_range"}),
        ("/events?date=2027-05-08%00", {"date": "invalid"}),
        ("/content-changes?sinceDate=0001-01-01", {"sinceDate": "out_of_range"}),
        ("/news?cityId=a%00b", {"cityId": "invalid"}),
        ("/news?cursor=abc", {"cursor": "invalid"}),
        ("/news?cursor=%00:%ff", {"cursor": "invalid"}),
        ("/housing?maxRentTotal=NaN", {"maxRentTotal": "invalid"}),
        ("/housing?minSizeSqm=-1", {"minSizeSqm": "min_value"}),
        ("/housing?sort=size&type=castle", {"sort": "invalid_choice", "type": "invalid_choice"}),
        ("/legal/terms?language=fr", {"language": "invalid_choice"}),
    ],
)
def test_bad_parameter_gets_a_400_that_names_it(api_client, url, expected_codes):
    assert get_field_error_codes(api_client.get(url)) == expected_codes


@pytest.mark.parametrize(
    "url", ["/unknown", "/events/1", "/legal/%00", "/news/00000000-0000-0000-0000-000000000000"]
)
def test_missing_resource_gets_a_404_in_the_error_shape(api_client, url):
    response = api_client.get(url)

    assert response.status_code == 404
    assert response.json() == {
        "code": "not_found",
        "message": "Not found.",
        "fields": [],
        "retryAt": None,
    }


@pytest.mark.parametrize("url", ["/health", "/news", "/events?date=2027-05-08"])
def test_database_outage_gets_a_503(api_client, url):
    api_client.get(url)

    with connection.execute_wrapper(fail_query):
        response = api_client.get(url)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_retry_time_is_in_the_body_and_the_header(time_machine):
    time_machine.move_to(datetime(2027, 5, 8, 10, tzinfo=UTC), tick=False)
    retry_at = datetime(2027, 5, 8, 10, 1, tzinfo=UTC)

    response = handle_api_exception(
        ApiError("Limit reached.", code="post_limit", status_code=429, retry_at=retry_at), {}
    )

    assert response.status_code == 429
    assert response["Retry-After"] == "60"
    assert response.data["retryAt"] == "2027-05-08T12:01:00+02:00"


def test_django_validation_error_keeps_its_code_under_a_camel_case_name():
    error = ValidationError({"display_name": ValidationError("Too short.", code="min_length")})

    assert handle_api_exception(error, {}).data["fields"] == [
        {"name": "displayName", "code": "min_length", "message": "Too short."}
    ]


def test_database_outage_gets_a_translated_503_page_in_a_browser(client, db):
    client.raise_request_exception = False

    with connection.execute_wrapper(fail_query):
        response = client.get("/privacy", headers={"Accept": "text/html", "Accept-Language": "de"})

    assert response.status_code == 503
    assert "<h1>Ringsum ist gerade nicht erreichbar</h1>" in response.text
