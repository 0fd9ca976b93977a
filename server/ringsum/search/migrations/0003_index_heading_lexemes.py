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
        # Each histogram entry adds planning time. It pays off only for the text of articles, where
        # a wrong estimate causes a date scan through all history.
        migrations.RunSQL(
            [
                "ALTER TABLE search_eventdocument "
                "ALTER heading SET STATISTICS -1, ALTER text SET STATISTICS -1",
                "ALTER TABLE search_articledocument "
                "ALTER heading SET STATISTICS -1, ALTER text SET STATISTICS 500",
            ],
            migrations.RunSQL.noop,
        ),
    ]
