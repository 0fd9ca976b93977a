from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _


class LiveConfig(AppConfig):
    name = "ringsum.live"
    verbose_name = _("Live updates")

    def ready(self) -> None:
        from ringsum.live import receivers  # noqa: F401
