"""The search index. `ringsum.search.indexing` derives every row from published content."""

from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.db.models import Q

from ringsum.events.models import Event
from ringsum.news.models import NewsArticle
from ringsum.search.lexemes import CityLexeme, Lexemes

MAX_WORD_LENGTH = 40
# Every search reads a GIN index's whole pending list, whose default limit is 4,096 kB.
PENDING_LIST_LIMIT_KB = 256
NOT_ENDED = Q(has_ended=False)


def build_gin_index(name: str, field_name: str, **options: Any) -> GinIndex:
    return GinIndex(
        name=name, fields=[field_name], gin_pending_list_limit=PENDING_LIST_LIMIT_KB, **options
    )


class Document(models.Model):
    """Normalized text in three fields, each of which includes the one before."""

    title = models.TextField()
    heading = models.TextField(help_text="Adds the city, and an event's venue and category.")
    text = models.TextField()
    city_id = models.CharField(max_length=50, blank=True)
    city_name = models.CharField(max_length=80, blank=True, help_text="The name when indexed.")

    class Meta:
        abstract = True


class EventDocument(Document):
    event = models.OneToOneField(Event, models.CASCADE, primary_key=True, related_name="+")
    heading_lexemes = models.GeneratedField(
        expression=Lexemes("heading"), output_field=SearchVectorField(), db_persist=True
    )
    category = models.CharField(max_length=12)
    series_id = models.UUIDField(null=True)
    starts_at = models.DateTimeField()
    listed_until = models.DateTimeField()
    previous_listed_until = models.DateTimeField(
        null=True, help_text="The end of the series' previous occurrence with the same text."
    )
    has_ended = models.BooleanField(
        help_text="Keeps history out of the partial indexes. May be false for an ended event."
    )

    class Meta:
        indexes = [
            build_gin_index("event_document_lexemes", "heading_lexemes", condition=NOT_ENDED),
            build_gin_index(
                "event_document_text", "text", opclasses=["gin_trgm_ops"], condition=NOT_ENDED
            ),
            models.Index(
                name="event_document_start", fields=["starts_at", "event"], condition=NOT_ENDED
            ),
            models.Index(
                name="event_document_city_start",
                fields=["city_id", "starts_at", "event"],
                condition=NOT_ENDED,
            ),
            models.Index(name="event_document_end", fields=["listed_until"]),
        ]

    def __str__(self) -> str:
        return self.title


class ArticleDocument(Document):
    article = models.OneToOneField(NewsArticle, models.CASCADE, primary_key=True, related_name="+")
    # A prefix lookup visits every row with that word, and a city's name occurs in a large share of
    # all history. The lookup of one whole lexeme instead skips to the rows of the other terms.
    heading_lexemes = models.GeneratedField(
        expression=models.Func(Lexemes("title"), CityLexeme("city_id"), function="tsvector_concat"),
        output_field=SearchVectorField(),
        db_persist=True,
    )
    published_at = models.DateTimeField()

    class Meta:
        indexes = [
            build_gin_index("article_document_lexemes", "heading_lexemes"),
            build_gin_index("article_document_text", "text", opclasses=["gin_trgm_ops"]),
            models.Index(name="article_document_date", fields=["published_at", "article"]),
        ]

    def __str__(self) -> str:
        return self.title


class VocabularyWord(models.Model):
    """A lowercase word that has occurred in a document since the last rebuild."""

    word = models.CharField(primary_key=True, max_length=MAX_WORD_LENGTH)
    deletion_keys = ArrayField(models.TextField())
    usage_count = models.PositiveBigIntegerField(
        default=0, help_text="How often it was indexed in a heading. Ranks corrections."
    )

    class Meta:
        indexes = [build_gin_index("vocabulary_deletion_keys", "deletion_keys")]

    def __str__(self) -> str:
        return self.word
