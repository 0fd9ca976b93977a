from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _


class ShareConfig(AppConfig):
    name = "ringsum.share"
    verbose_name = _("Share pages")
