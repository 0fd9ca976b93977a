from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _


class ChangesConfig(AppConfig):
    name = "ringsum.changes"
    verbose_name = _("Content changes")

    def ready(self) -> None:
        from ringsum.changes import receivers  # noqa: F401
