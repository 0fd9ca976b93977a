from datetime import timedelta

import pytest
from django.db import IntegrityError
from django.utils import timezone

from tests.admin_forms import edit_instance
from tests.factories.media import ImageFactory, build_image_file
from tests.factories.news import NewsArticleFactory
from tests.responses import get_admin_form_errors, get_result_values

pytestmark = pytest.mark.django_db


def test_list_has_published_articles_newest_first(api_client):
    NewsArticleFactory(title="Today")
    NewsArticleFactory(title="Yesterday", published_at=timezone.now() - timedelta(days=1))
    NewsArticleFactory(status="archived")
    NewsArticleFactory(status="draft")

    assert get_result_values(api_client.get("/news"), "title") == ["Today", "Yesterday"]


def test_city_list_includes_state_wide_articles(api_client):
    for city_id in ("passau", "bamberg", None):
        NewsArticleFactory(city_id=city_id)

    assert get_result_values(api_client.get("/news?cityId=passau"), "cityId") == [None, "passau"]


def test_list_takes_one_query(api_client, django_assert_num_queries):
    NewsArticleFactory.create_batch(5, image=ImageFactory())

    with django_assert_num_queries(1):
        api_client.get("/news")


def test_archived_article_still_has_a_detail(api_client):
    article = NewsArticleFactory(status="archived")

    assert api_client.get(f"/news/{article.id}").json()["status"] == "archived"


def test_draft_may_be_incomplete_and_has_no_detail(api_client):
    draft = NewsArticleFactory(status="draft", teaser="", published_at=None)

    assert api_client.get(f"/news/{draft.id}").status_code == 404


@pytest.mark.parametrize(
    ("fields", "constraint_name"),
    [
        ({"teaser": ""}, "article_public_has_teaser"),
        ({"published_at": None}, "article_public_has_date"),
    ],
)
def test_database_rejects_an_incomplete_public_article(fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        NewsArticleFactory(**fields)


def test_article_added_in_the_admin_is_listed(admin_client, api_client):
    form_data = {
        "title": "Brücke frei",
        "teaser": "Die Sanierung ist fertig.",
        "status": "published",
        "source_name": "Stadtanzeiger",
        "source_url": "https://example.org/bruecke",
        "published_at_0": "2027-01-04",
        "published_at_1": "08:00",
    }

    admin_client.post("/admin/news/newsarticle/add/", form_data)

    assert get_result_values(api_client.get("/news"), "title") == ["Brücke frei"]


def test_admin_refuses_article_dated_in_the_future(admin_client):
    response = edit_instance(admin_client, NewsArticleFactory(), published_at_0="2072-01-04")

    assert get_admin_form_errors(response) == {
        "published_at": ["The date cannot be in the future."]
    }


def test_admin_upload_gets_503_while_storage_is_unavailable(admin_client, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "not-a-directory"
    settings.MEDIA_ROOT.touch()
    admin_client.raise_request_exception = False

    response = edit_instance(admin_client, NewsArticleFactory(), image_upload=build_image_file())

    assert response.status_code == 503
