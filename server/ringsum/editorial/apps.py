from django.apps import AppConfig, apps
from django.db.models.signals import post_migrate


class EditorialConfig(AppConfig):
    """The admin's frame: dashboard, navigation, theme and the Editors group."""

    name = "ringsum.editorial"

    def ready(self) -> None:
        from ringsum.editorial.permissions import synchronize_editors_group

        # The signal is sent only for apps with models, which this app lacks.
        post_migrate.connect(synchronize_editors_group, sender=apps.get_app_config("auth"))
