"""Keeps the search index equal to the published content."""

from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from ringsum.core.content import BATCH_SIZE
from ringsum.core.models import City
from ringsum.core.version import record_content_change
from ringsum.events.models import Event, EventStatus
from ringsum.news.models import ArticleStatus, NewsArticle
from ringsum.search.documents import DocumentBuilder
from ringsum.search.models import (
    NOT_ENDED,
    ArticleDocument,
    Document,
    EventDocument,
    VocabularyWord,
)
from ringsum.search.vocabulary import add_vocabulary_words

DocumentT = TypeVar("DocumentT", bound=Document)


def index_events(event_ids: Iterable[UUID]) -> None:
    """Update or delete the documents of `event_ids` and of the rest of their series."""
    for batch_ids in _split_into_batches(event_ids):
        with transaction.atomic():
            _lock_index()
            events = _select_with_series(batch_ids)
            published_events = (
                events.filter(status=EventStatus.PUBLISHED)
                .select_related("venue", "city")
                .order_by("starts_at", "id")
            )
            builder = DocumentBuilder()
            _replace_documents(
                EventDocument.objects.filter(event__in=events),
                builder.build_event_documents(published_events),
            )
            add_vocabulary_words(builder.vocabulary)


def index_articles(article_ids: Iterable[UUID]) -> None:
    for batch_ids in _split_into_batches(article_ids):
        with transaction.atomic():
            _lock_index()
            # Rows that are stored in date order share pages, which speeds up scans by date.
            published_articles = (
                NewsArticle.objects.filter(id__in=batch_ids, status=ArticleStatus.PUBLISHED)
                .select_related("city")
                .order_by("published_at")
            )
            builder = DocumentBuilder()
            _replace_documents(
                ArticleDocument.objects.filter(pk__in=batch_ids),
                builder.build_article_documents(published_articles),
            )
            add_vocabulary_words(builder.vocabulary)


def index_renamed_cities() -> None:
    for city in City.objects.all():
        is_outdated = Q(city_id=city.id) & ~Q(city_name=city.name)
        events = EventDocument.objects.filter(is_outdated).order_by("has_ended", "series_id")
        index_events(events.values_list("pk", flat=True))
        index_articles(ArticleDocument.objects.filter(is_outdated).values_list("pk", flat=True))


def rebuild_index() -> None:
    """Correct every document in place, so that search keeps working, and refill the vocabulary."""
    with transaction.atomic():
        _lock_index()
        VocabularyWord.objects.all().delete()
    events = Event.objects.order_by("series_id", "starts_at")
    index_events(events.values_list("id", flat=True))
    index_articles(NewsArticle.objects.order_by("published_at").values_list("id", flat=True))


@transaction.atomic
def flag_ended_events() -> None:
    _lock_index()
    EventDocument.objects.filter(NOT_ENDED, listed_until__lte=timezone.now()).update(has_ended=True)


def _lock_index() -> None:
    # An edit rewrites the documents of a whole series, so writers must not overlap. Every content
    # write locks the version row anyway, and a second lock could deadlock with that one.
    record_content_change()


def _split_into_batches(ids: Iterable[UUID]) -> Iterator[list[UUID]]:
    remaining_ids = iter(ids)
    while batch_ids := list(islice(remaining_ids, BATCH_SIZE)):
        yield batch_ids


def _select_with_series(event_ids: list[UUID]) -> QuerySet[Event]:
    """Select the events and all occurrences of the series that they are or were part of."""
    current_series = Event.objects.filter(pk__in=event_ids).values_list("series_id")
    indexed_series = EventDocument.objects.filter(pk__in=event_ids).values_list("series_id")
    series_ids = [series_id for (series_id,) in current_series.union(indexed_series) if series_id]
    return Event.objects.filter(Q(id__in=event_ids) | Q(series_id__in=series_ids))


def _replace_documents(stored: QuerySet[DocumentT], documents: list[DocumentT]) -> None:
    """Make `documents` the content of `stored`, writing only the rows that differ."""
    model = stored.model
    field_names = [
        field.attname for field in model._meta.fields if not (field.primary_key or field.generated)
    ]
    stored_values = {row[0]: row[1:] for row in stored.values_list("pk", *field_names)}
    obsolete_ids = stored_values.keys() - {document.pk for document in documents}
    changed_documents = [
        document
        for document in documents
        if stored_values.get(document.pk) != tuple(getattr(document, name) for name in field_names)
    ]
    model._default_manager.filter(pk__in=obsolete_ids).delete()
    model._default_manager.bulk_create(
        changed_documents,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["pk"],
        update_fields=field_names,
    )
