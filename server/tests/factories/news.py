import factory
from django.utils import timezone

from ringsum.news.models import NewsArticle
from tests.factories.core import ContentEntryFactory


class NewsArticleFactory(ContentEntryFactory):
    class Meta:
        model = NewsArticle

    title = "Neue Tramlinie eröffnet"
    teaser = "Die Strecke verbindet zwei Stadtteile."
    source_name = "Stadtanzeiger"
    source_url = factory.Sequence(lambda index: f"https://example.org/news/{index}")
    published_at = factory.LazyFunction(timezone.now)
