from django.db.models import Q, QuerySet

from ringsum.core.models import DRAFT
from ringsum.news.models import ArticleStatus, NewsArticle


def select_public_articles() -> QuerySet[NewsArticle]:
    """Return the articles that have a detail page, including archived ones."""
    return NewsArticle.objects.exclude(status=DRAFT).select_related("image")


def select_listed_articles(*, city_id: str | None = None) -> QuerySet[NewsArticle]:
    """Return published articles, newest first. A city's list includes state-wide articles."""
    articles = NewsArticle.objects.filter(status=ArticleStatus.PUBLISHED)
    if city_id:
        articles = articles.filter(Q(city_id=city_id) | Q(city__isnull=True))
    return articles.select_related("image").order_by("-published_at", "-id")
