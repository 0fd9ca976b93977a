import pytest

from ringsum.imports.admin.forms import ArticleDetailsForm
from ringsum.imports.parsers.files import parse_file
from ringsum.imports.problems import ImportRefusedError
from ringsum.imports.selectors import list_incomplete_articles
from ringsum.imports.services.review import complete_article, discard_articles
from ringsum.imports.sync.targets import list_missing_details
from ringsum.news.models import NewsArticle
from tests.imports.builders import build_feed, build_item, import_file

pytestmark = pytest.mark.usefixtures("cities")


def import_items(*items, may_use_teasers=True):
    return import_file("feed", build_feed(*items), may_use_teasers=may_use_teasers)


def list_values(name):
    return list(NewsArticle.objects.values_list(name, flat=True))


def test_corrected_headline_with_new_guid_updates_the_article():
    import_items(build_item(title="Neue Brüke", guid="1"))

    import_items(build_item(title="Neue Brücke", guid="2"))

    assert list_values("title") == ["Neue Brücke"]


def test_changed_link_with_same_guid_updates_the_article():
    import_items(build_item(guid="1"))

    import_items(build_item(guid="1", link="https://example.org/new-bridge"))

    assert list_values("source_url") == ["https://example.org/new-bridge"]


def test_guid_reused_for_a_later_item_is_a_new_article():
    import_items(build_item(guid="1"))

    date = "Mon, 01 Mar 2027 10:00:00 +0100"
    import_items(build_item(guid="1", title="Stau", link="https://example.org/jam", pubDate=date))

    assert sorted(list_values("title")) == ["Neue Brücke", "Stau"]


def test_ten_items_with_one_guid_are_ten_articles():
    items = [build_item(guid="1", link=f"https://example.org/{index}") for index in range(10)]

    import_items(*items)

    assert NewsArticle.objects.count() == 10


def test_items_with_one_link_are_separate_articles():
    import_items(build_item(title="Stau"), build_item(title="Sturm"))

    assert sorted(list_values("title")) == ["Stau", "Sturm"]


def test_iso_8859_1_feed_has_right_umlauts():
    content = build_feed(build_item(title="Größere Fähre für Würzburg"), encoding="iso-8859-1")

    assert parse_file("feed", content).records[0].title == "Größere Fähre für Würzburg"


def test_tracking_pixel_is_not_the_image():
    markup = '<img src="https://example.org/t.gif" width="1"><img src="https://example.org/a.jpg">'
    content = build_feed(build_item(description=f"<![CDATA[<p>Text</p>{markup}]]>"))

    [record] = parse_file("feed", content).records

    assert (record.teaser, record.image_urls) == ("Text", ("https://example.org/a.jpg",))


def test_invalid_character_reference_is_refused():
    with pytest.raises(ImportRefusedError, match="The feed is damaged"):
        parse_file("feed", build_feed(build_item(title="&#xD800;")))


@pytest.mark.parametrize(
    "text", ["0001-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "2027-03-05", "9999-12-31T23:59:59Z"]
)
def test_placeholder_or_future_date_counts_as_missing(text):
    assert parse_file("feed", build_feed(build_item(pubDate=text))).records[0].published_at is None


@pytest.mark.parametrize(
    "text",
    [
        "Mon, 01 Mar 2027 08:00:00 CET",
        "Mon, 01 Mar 2027 08:00:00 MEZ",
        "Mon, 01 Mar 2027 09:00:00 CEST",
        "Mon, 01 Mar 2027 09:00:00 MESZ",
        "Mon, 01 Mar 2027 08:00:00 +0100 (CET)",
    ],
)
def test_date_in_central_european_time_is_read(text):
    [record] = parse_file("feed", build_feed(build_item(pubDate=text))).records

    assert record.published_at.isoformat() == "2027-03-01T07:00:00+00:00"


def test_web_page_is_refused():
    with pytest.raises(ImportRefusedError, match="not an RSS or Atom feed"):
        parse_file("feed", b"<html><body>Not found</body></html>")


def test_article_waits_without_permission_to_use_its_teaser(api_client):
    import_items(build_item(), may_use_teasers=False)

    assert api_client.get("/news").json()["results"] == []
    assert list_missing_details(list_incomplete_articles().get()) == ["teaser"]


@pytest.mark.parametrize(
    ("elements", "expected_name"),
    [({"pubDate": None}, "published_at"), ({"link": "http://example.org/a"}, "source_url")],
)
def test_article_waits_for_a_missing_detail(elements, expected_name):
    import_items(build_item(**elements))

    assert list_missing_details(list_incomplete_articles().get()) == [expected_name]


def test_editors_teaser_survives_a_reimport_with_permission():
    import_items(build_item(), may_use_teasers=False)
    complete_article(list_incomplete_articles().get(), {"teaser": "Unser Text."})

    import_items(build_item())

    assert list_values("teaser") == ["Unser Text."]


def test_discarded_article_does_not_return():
    import_items(build_item(), may_use_teasers=False)
    discard_articles([list_incomplete_articles().get().id])

    assert import_items(build_item()).counts == {"skipped": 1}


@pytest.mark.parametrize(
    ("published_at", "expected_code"),
    [("2072-03-01T08:00", "future_date"), ("0027-03-01T08:00", "implausible_year")],
)
def test_review_refuses_mistyped_year(published_at, expected_code):
    form = ArticleDetailsForm({"published_at": published_at}, missing_names=["published_at"])

    assert [error.code for error in form.errors.as_data()["published_at"]] == [expected_code]
