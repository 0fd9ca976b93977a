from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("core", "0003_add_legal_pages"),
        ("events", "0001_initial"),
        ("media", "0001_initial"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="event",
            name="event_start",
        ),
        migrations.AddIndex(
            model_name="event",
            index=models.Index(fields=["starts_at", "id", "listed_until"], name="event_start"),
        ),
        migrations.AddIndex(
            model_name="event",
            index=models.Index(fields=["listed_until"], name="event_end"),
        ),
    ]
