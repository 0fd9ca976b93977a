from datetime import timedelta

from django.utils import timezone

from tests.factories.housing import HousingListingFactory
from tests.factories.news import NewsArticleFactory
from tests.responses import fetch_all_results, get_field_error_codes, get_result_values


def test_rows_with_one_sort_value_appear_once_each(api_client):
    NewsArticleFactory.create_batch(45, published_at=timezone.now())

    ids = [article["id"] for article in fetch_all_results(api_client, "/news")]

    assert (len(ids), len(set(ids))) == (45, 45)


def test_new_row_does_not_shift_the_next_page(api_client):
    NewsArticleFactory(title="Oldest", published_at=timezone.now() - timedelta(days=1))
    NewsArticleFactory.create_batch(20)
    next_page_url = api_client.get("/news").json()["nextPageUrl"]

    NewsArticleFactory()

    assert get_result_values(api_client.get(next_page_url), "title") == ["Oldest"]


def test_exactly_full_last_page_has_no_next_page(api_client):
    NewsArticleFactory.create_batch(20)

    assert api_client.get("/news").json()["nextPageUrl"] is None


def test_cursor_of_another_ordering_is_rejected(api_client):
    HousingListingFactory.create_batch(21)
    next_page_url = api_client.get("/housing").json()["nextPageUrl"]

    response = api_client.get(f"{next_page_url}&sort=rent")

    assert get_field_error_codes(response) == {"cursor": "invalid"}
