from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("feed", "0001_initial"),
        ("media", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="postphoto",
            name="needs_new_url",
            field=models.BooleanField(db_default=False, default=False),
        ),
        migrations.AddIndex(
            model_name="postphoto",
            index=models.Index(
                condition=models.Q(("needs_new_url", True)),
                fields=["image"],
                name="post_photo_needs_new_url",
            ),
        ),
    ]
