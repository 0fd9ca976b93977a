from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _


class MediaConfig(AppConfig):
    name = "ringsum.media"
    verbose_name = _("Images")

    def ready(self) -> None:
        from ringsum.media import receivers  # noqa: F401
