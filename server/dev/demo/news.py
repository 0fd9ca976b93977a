from datetime import timedelta

from django.utils import timezone

from dev.demo.images import ImageRegistry
from dev.demo.records import build_id, build_url, load_records
from ringsum.core.content import save_entries
from ringsum.news.models import NewsArticle


def seed_news(images: ImageRegistry) -> None:
    save_entries(
        NewsArticle(
            id=build_id("article", record["title"]),
            title=record["title"],
            teaser=record["teaser"],
            source_name=record["source"],
            source_url=build_url("nachrichten", record["title"]),
            city_id=record.get("city"),
            published_at=timezone.now() - timedelta(hours=record["hours_ago"]),
            image_id=images.register_image(record["image"]) if "image" in record else None,
        )
        for record in load_records("news")
    )
