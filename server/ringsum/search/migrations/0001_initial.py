import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("events", "0001_initial"),
        ("news", "0001_initial"),
    ]

    operations = [
        TrigramExtension(),
        migrations.CreateModel(
            name="ArticleDocument",
            fields=[
                ("title", models.TextField()),
                (
                    "heading",
                    models.TextField(help_text="Adds the city, and an event's venue and category."),
                ),
                ("text", models.TextField()),
                ("city_id", models.CharField(blank=True, max_length=50)),
                (
                    "city_name",
                    models.CharField(blank=True, help_text="The name when indexed.", max_length=80),
                ),
                (
                    "article",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="news.newsarticle",
                    ),
                ),
                ("published_at", models.DateTimeField()),
            ],
            options={
                "indexes": [
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["heading"],
                        gin_pending_list_limit=256,
                        name="article_document_heading",
                        opclasses=["gin_trgm_ops"],
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["text"],
                        gin_pending_list_limit=256,
                        name="article_document_text",
                        opclasses=["gin_trgm_ops"],
                    ),
                    models.Index(fields=["published_at", "article"], name="article_document_date"),
                ],
            },
        ),
        migrations.CreateModel(
            name="EventDocument",
            fields=[
                ("title", models.TextField()),
                (
                    "heading",
                    models.TextField(help_text="Adds the city, and an event's venue and category."),
                ),
                ("text", models.TextField()),
                ("city_id", models.CharField(blank=True, max_length=50)),
                (
                    "city_name",
                    models.CharField(blank=True, help_text="The name when indexed.", max_length=80),
                ),
                (
                    "event",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="events.event",
                    ),
                ),
                ("category", models.CharField(max_length=12)),
                ("series_id", models.UUIDField(null=True)),
                ("starts_at", models.DateTimeField()),
                ("listed_until", models.DateTimeField()),
                (
                    "previous_listed_until",
                    models.DateTimeField(
                        help_text="The end of the series' previous occurrence with the same text.",
                        null=True,
                    ),
                ),
                (
                    "has_ended",
                    models.BooleanField(
                        help_text="Keeps history out of the partial indexes. May be false for an ended event."
                    ),
                ),
            ],
            options={
                "indexes": [
                    django.contrib.postgres.indexes.GinIndex(
                        condition=models.Q(("has_ended", False)),
                        fields=["heading"],
                        gin_pending_list_limit=256,
                        name="event_document_heading",
                        opclasses=["gin_trgm_ops"],
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        condition=models.Q(("has_ended", False)),
                        fields=["text"],
                        gin_pending_list_limit=256,
                        name="event_document_text",
                        opclasses=["gin_trgm_ops"],
                    ),
                    models.Index(
                        condition=models.Q(("has_ended", False)),
                        fields=["starts_at", "event"],
                        name="event_document_start",
                    ),
                    models.Index(fields=["listed_until"], name="event_document_end"),
                ],
            },
        ),
        migrations.CreateModel(
            name="VocabularyWord",
            fields=[
                ("word", models.CharField(max_length=40, primary_key=True, serialize=False)),
                (
                    "deletion_keys",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), size=None
                    ),
                ),
            ],
            options={
                "indexes": [
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["deletion_keys"],
                        gin_pending_list_limit=256,
                        name="vocabulary_deletion_keys",
                    )
                ],
            },
        ),
    ]
