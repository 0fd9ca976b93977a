"""The fast representation of articles, for search."""

from typing import Any

from django.db.models import QuerySet

from ringsum.core.days import BERLIN
from ringsum.media.selectors import get_file_url_prefix
from ringsum.news.models import NewsArticle

ArticleRows = QuerySet[NewsArticle, Any]


def select_article_rows(articles: QuerySet[NewsArticle]) -> ArticleRows:
    """Select the columns that `build_article_summaries` reads."""
    return articles.values(
        "id",
        "status",
        "title",
        "teaser",
        "source_name",
        "source_url",
        "city_id",
        "published_at",
        "image__file",
        "image__thumbnail",
    )


def build_article_summaries(rows: ArticleRows) -> list[dict[str, Any]]:
    """Return what NewsArticleSerializer would, without model instances or serializer fields."""
    url_prefix = get_file_url_prefix()
    return [
        {
            "id": str(row["id"]),
            "status": row["status"],
            "title": row["title"],
            "teaser": row["teaser"],
            "sourceName": row["source_name"],
            "sourceUrl": row["source_url"],
            "cityId": row["city_id"],
            "publishedAt": row["published_at"] and row["published_at"].astimezone(BERLIN),
            "imageUrl": row["image__file"] and url_prefix + row["image__file"],
            "thumbnailUrl": row["image__thumbnail"] and url_prefix + row["image__thumbnail"],
        }
        for row in rows
    ]
