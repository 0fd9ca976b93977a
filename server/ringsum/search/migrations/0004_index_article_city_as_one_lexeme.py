import django.contrib.postgres.indexes
import django.contrib.postgres.search
from django.db import migrations, models

import ringsum.search.lexemes


class Migration(migrations.Migration):
    dependencies = [
        ("search", "0003_index_heading_lexemes"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="articledocument",
            name="article_document_lexemes",
        ),
        migrations.RemoveField(
            model_name="articledocument",
            name="heading_lexemes",
        ),
        migrations.AddField(
            model_name="articledocument",
            name="heading_lexemes",
            field=models.GeneratedField(
                db_persist=True,
                expression=models.Func(
                    ringsum.search.lexemes.Lexemes("title"),
                    ringsum.search.lexemes.CityLexeme("city_id"),
                    function="tsvector_concat",
                ),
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
        # Adding a column does not trigger autovacuum, so it would stay without statistics.
        migrations.RunSQL("ANALYZE search_articledocument", migrations.RunSQL.noop),
    ]
