from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("search", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="vocabularyword",
            name="usage_count",
            field=models.PositiveBigIntegerField(
                default=0, help_text="How often it was indexed in a heading. Ranks corrections."
            ),
        ),
        # The planner estimates LIKE from the column's histogram. With the default of 100 entries
        # it takes rare words for frequent ones, and scans by date instead of the trigram index.
        migrations.RunSQL(
            [
                f"ALTER TABLE {table} ALTER heading SET STATISTICS 500, ALTER text SET STATISTICS 200"
                for table in ("search_eventdocument", "search_articledocument")
            ],
            migrations.RunSQL.noop,
        ),
    ]
