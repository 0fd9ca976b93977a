import pytest

from ringsum.core.models import LegalPage


@pytest.fixture(autouse=True)
def _create_german_imprint(db):
    LegalPage.objects.filter(slug="imprint").delete()
    LegalPage.objects.create(
        slug="imprint",
        language="de",
        title="Impressum",
        body="Vorwort\r\n\r\n## Kontakt\r\n\r\n<b>Post</b>\r\n\r\nTelefon",
    )


def test_legal_page_renders_headings_and_paragraphs_as_text(fetch_document):
    article = fetch_document("/imprint", language="de").article

    assert [(tag.name, tag.text) for tag in article.find_all()] == [
        ("h1", "Impressum"),
        ("p", "Vorwort"),
        ("h2", "Kontakt"),
        ("p", "<b>Post</b>"),
        ("p", "Telefon"),
    ]


def test_legal_page_follows_browser_language(fetch_document):
    LegalPage.objects.create(slug="imprint", language="en", title="Imprint", body="Contact")

    assert fetch_document("/imprint", language="en-GB").h1.text == "Imprint"


def test_legal_page_without_translation_falls_back_to_other_language(fetch_document):
    assert fetch_document("/imprint", language="en").article["lang"] == "de"
