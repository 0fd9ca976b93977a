from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_add_sessions_links_and_rate_limits"),
    ]

    operations = [
        migrations.AlterModelOptions(
            name="user",
            options={"verbose_name": "account", "verbose_name_plural": "accounts"},
        ),
    ]
