from ringsum.core.models import LegalPage


def find_legal_page(*, slug: str, language: str) -> LegalPage | None:
    """Return the page in `language`, or in another language if it has no translation."""
    pages = LegalPage.objects.filter(slug=slug)
    return pages.filter(language=language).first() or pages.first()
