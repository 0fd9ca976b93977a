import django.contrib.postgres.indexes
import django.contrib.postgres.search
from django.db import migrations, models

import ringsum.search.lexemes


class Migration(migrations.Migration):
    dependencies = [
        ("events", "0002_index_admin_lists"),
        ("news", "0002_index_admin_lists"),
        ("search", "0002_rank_corrections_and_raise_statistics"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="articledocument",
            name="article_document_heading",
        ),
        migrations.RemoveIndex(
            model_name="eventdocument",
            name="event_document_heading",
        ),
        migrations.AddField(
            model_name="articledocument",
            name="heading_lexemes",
            field=models.GeneratedField(
                db_persist=True,
                expression=ringsum.search.lexemes.Lexemes("heading"),
                output_field=django.contrib.postgres.search.SearchVectorField(),
            ),
        ),
        migrations.AddField(
            model_name="eventdocument",
            name="heading_lexemes",
            field=models.GeneratedField(
                db_persist=True,
                expression=ringsum.search.lexemes.Lexemes("heading"),
                output_field=django.contrib.postgres.search.SearchVectorField(),
            ),
        ),
        migrations.AddIndex(
            model_name="articledocument",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["heading_lexemes"],
                gin_pending_list_limit=256,
                name="article_document_lexemes",
            ),
        ),
        migrations.AddIndex(
            model_name="eventdocument",
            index=django.contrib.postgres.indexes.GinIndex(
                condition=models.Q(("has_ended", False)),
                fields=["heading_lexemes"],
                gin_pending_list_limit=256,
                name="event_document_lexemes",
            ),
        ),
        migrations.AddIndex(
            model_name="eventdocument",
            index=models.Index(
                condition=models.Q(("has_ended", False)),
                fields=["city_id", "starts_at", "event"],
                name="event_document_city_start",
            ),
        ),
        # Each histogram entry adds planning time, most of all for the long texts of events.
        # A wrong estimate costs most for articles, which stay in the index.
        migrations.RunSQL(
            [
                f"ALTER TABLE {table} ALTER heading SET STATISTICS -1, "
                f"ALTER heading_lexemes SET STATISTICS 500, ALTER text SET STATISTICS {target}"
                for table, target in [
                    ("search_eventdocument", 100),
                    ("search_articledocument", 500),
                ]
            ],
            migrations.RunSQL.noop,
        ),
    ]
