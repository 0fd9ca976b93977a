import gzip

import orjson
from django.utils.dateparse import parse_datetime

from ringsum.core.content import update_entries
from ringsum.events.models import Event
from tests.factories.events import EventFactory
from tests.responses import get_result_values

DAY_URL = "/events?date=2027-05-08"
EVENING = parse_datetime("2027-05-08T20:00+02:00")


def test_repeated_request_only_reads_the_version(api_client, django_assert_num_queries):
    EventFactory(starts_at=EVENING)
    api_client.get(DAY_URL)

    with django_assert_num_queries(1):
        response = api_client.get(DAY_URL)

    assert get_result_values(response, "title") == ["Jazz am Fluss"]


def test_edit_shows_on_the_next_request(api_client):
    EventFactory(starts_at=EVENING)
    etag = api_client.get(DAY_URL)["ETag"]

    update_entries(Event.objects.all(), title="Blues am Fluss")

    response = api_client.get(DAY_URL, headers={"If-None-Match": etag})
    assert get_result_values(response, "title") == ["Blues am Fluss"]


def test_etag_stays_valid_after_a_change_on_another_day(api_client):
    etag = api_client.get(DAY_URL)["ETag"]

    EventFactory(starts_at=EVENING.replace(day=20))

    assert api_client.get(DAY_URL, headers={"If-None-Match": etag}).status_code == 304


def test_body_is_gzipped_for_clients_that_accept_it(api_client):
    response = api_client.get(DAY_URL, headers={"Accept-Encoding": "gzip, br"})

    assert response["Content-Encoding"] == "gzip"
    assert response["Cache-Control"] == "no-cache"
    assert orjson.loads(gzip.decompress(response.content)) == {"results": []}


def test_cached_body_does_not_answer_a_post(api_client):
    api_client.get(DAY_URL)

    assert api_client.post(DAY_URL).status_code == 405


def test_uncached_list_answers_a_matching_etag_with_304(api_client):
    etag = api_client.get("/news")["ETag"]

    assert api_client.get("/news", headers={"If-None-Match": etag}).status_code == 304
