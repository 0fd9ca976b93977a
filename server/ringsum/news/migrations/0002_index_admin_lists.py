from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("core", "0003_add_legal_pages"),
        ("media", "0001_initial"),
        ("news", "0001_initial"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="newsarticle",
            name="article_newest",
        ),
        migrations.AddIndex(
            model_name="newsarticle",
            index=models.Index(fields=["published_at", "id"], name="article_newest"),
        ),
    ]
