from tests.factories.news import NewsArticleFactory
from tests.share.documents import get_links, get_open_graph_value, get_structured_data


def test_article_page_links_to_app_and_source(fetch_document):
    article = NewsArticleFactory(source_url="https://example.org/tram")

    assert get_links(fetch_document(f"/share/news/{article.id}")) == {
        "Open in Ringsum": f"ringsum://article/{article.id}",
        "Read at the source": "https://example.org/tram",
    }


def test_article_page_describes_article_to_crawlers(fetch_document):
    document = fetch_document(f"/share/news/{NewsArticleFactory(teaser='Ab Mai.').id}")

    assert get_open_graph_value(document, "description") == "Ab Mai."
    assert get_structured_data(document)["headline"] == "Neue Tramlinie eröffnet"
