from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _


class FeedConfig(AppConfig):
    name = "ringsum.feed"
    verbose_name = _("Feed")

    def ready(self) -> None:
        from ringsum.feed import receivers  # noqa: F401
