import pytest

from tests.factories.media import ImageFactory
from tests.factories.news import NewsArticleFactory
from tests.search.factories import build_march_time, create_event, create_events


def test_event_has_the_representation_of_the_day_list(api_client, search):
    create_event("Jazz", price_min="12.50", image=ImageFactory())

    day_list = api_client.get("/events", {"date": "2027-03-10"}).json()

    assert search("jazz")["events"] == [day_list["results"][0]]


def test_topic_has_the_representation_of_the_news_list(api_client, search):
    NewsArticleFactory(title="Jazz", image=ImageFactory())

    assert search("jazz")["topics"] == [api_client.get("/news").json()["results"][0]]


@pytest.mark.parametrize("row_count", [1, 55])
def test_query_count_is_constant(search, django_assert_num_queries, row_count):
    image = ImageFactory()
    create_events("Jazz", [build_march_time(11)] * row_count, image=image)
    NewsArticleFactory.create_batch(row_count, title="Jazz", image=image)
    search("jazz")  # Caches the city names.

    with django_assert_num_queries(6):
        search("jazz")


@pytest.mark.parametrize(
    ("parameters", "expected_error"),
    [
        ({}, ("query", "required")),
        ({"query": " a "}, ("query", "min_length")),
        ({"query": "a" * 81}, ("query", "max_length")),
        ({"query": "ja\x00zz"}, ("query", "null_characters_not_allowed")),
        ({"query": "jazz", "category": "opera"}, ("category", "invalid_choice")),
        ({"query": "jazz", "dateTo": "9999-12-31"}, ("dateTo", "out_of_range")),
        (
            {"query": "jazz", "dateFrom": "2027-03-12", "dateTo": "2027-03-11"},
            ("dateTo", "before_date_from"),
        ),
    ],
)
def test_invalid_parameter_is_rejected(api_client, parameters, expected_error):
    response = api_client.get("/search", parameters)

    assert response.status_code == 400
    assert [(error["name"], error["code"]) for error in response.json()["fields"]] == [
        expected_error
    ]


def test_unchanged_results_return_304(api_client):
    create_event("Jazz")
    etag = api_client.get("/search?query=jazz").headers["ETag"]

    assert api_client.get("/search?query=jazz", HTTP_IF_NONE_MATCH=etag).status_code == 304
