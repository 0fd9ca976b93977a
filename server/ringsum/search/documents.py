"""Builds the unsaved documents of events and articles."""

from collections import Counter
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.utils import timezone

from ringsum.core.models import City
from ringsum.events.models import Event, EventCategory
from ringsum.news.models import NewsArticle
from ringsum.search.cities import extract_city_words
from ringsum.search.models import ArticleDocument, EventDocument
from ringsum.search.normalization import build_index_text, extract_index_words

# Run `rebuild_search_index` after a change.
CATEGORY_NAMES: dict[str, str] = {
    EventCategory.CONCERT: "Konzert concert",
    EventCategory.CINEMA: "Kino cinema",
    EventCategory.EXHIBITION: "Ausstellung exhibition",
    EventCategory.FLEAMARKET: "Flohmarkt flea-market",
    EventCategory.FAMILY: "Familie family kids children",
    EventCategory.NIGHTLIFE: "Nachtleben nightlife",
    EventCategory.OTHER: "Sonstiges other",
}


class DocumentBuilder:
    """Maps each word of its documents to its number of uses in headings, in `vocabulary`."""

    def __init__(self) -> None:
        self.vocabulary: Counter[str] = Counter()

    def build_event_documents(self, events: Iterable[Event]) -> list[EventDocument]:
        """`events` must hold each of their series completely, ordered by start."""
        documents = [self._build_event_document(event) for event in events]
        previous_ends: dict[tuple[UUID, str, str], datetime] = {}
        for document in documents:
            if document.series_id:
                key = (document.series_id, document.heading, document.text)
                document.previous_listed_until = previous_ends.get(key)
                previous_ends[key] = document.listed_until
        return documents

    def build_article_documents(self, articles: Iterable[NewsArticle]) -> list[ArticleDocument]:
        return [
            ArticleDocument(
                article_id=article.id,
                published_at=article.published_at,
                **self._build_text_fields(
                    article.title, article.city, details=[article.teaser, article.source_name]
                ),
            )
            for article in articles
            if article.published_at
        ]

    def _build_event_document(self, event: Event) -> EventDocument:
        venue_name, address = (event.venue.name, event.venue.address) if event.venue else ("", "")
        return EventDocument(
            event_id=event.id,
            category=event.category,
            series_id=event.series_id,
            starts_at=event.starts_at,
            listed_until=event.listed_until,
            has_ended=event.listed_until <= timezone.now(),
            **self._build_text_fields(
                event.title,
                event.city,
                keywords=[venue_name, CATEGORY_NAMES[event.category]],
                details=[event.description, address],
            ),
        )

    def _build_text_fields(
        self, title: str, city: City | None, *, keywords: Iterable[str] = (), details: Iterable[str]
    ) -> dict[str, str]:
        city_id, city_name = (city.id, city.name) if city else ("", "")
        title_words = extract_index_words(title)
        keyword_words = extract_index_words("\n".join(keywords))
        heading_words = title_words + extract_city_words(city_name) + keyword_words
        text_words = heading_words + extract_index_words("\n".join(details))
        self.vocabulary.update(dict.fromkeys(text_words, 0))
        self.vocabulary.update(heading_words)
        return {
            "title": build_index_text(title_words),
            "heading": build_index_text(heading_words),
            "text": build_index_text(text_words),
            "city_id": city_id,
            "city_name": city_name,
        }
