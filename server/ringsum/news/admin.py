from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from ringsum.core.content_admin import ContentEntryAdmin, ContentEntryForm
from ringsum.media.admin_mixins import IMAGE_FIELDSET, ImagePreviewMixin
from ringsum.media.forms import OptionalImageForm
from ringsum.news.models import NewsArticle


class NewsArticleForm(ContentEntryForm, OptionalImageForm):
    pass


@admin.register(NewsArticle)
class NewsArticleAdmin(ImagePreviewMixin, ContentEntryAdmin):  # type: ignore[misc]
    form = NewsArticleForm
    list_display = ["show_thumbnail", "title", "source_name", "city", "published_at", "show_status"]
    list_display_links = ["title"]
    list_filter = ["status", "city"]
    list_select_related = ["city", "image"]
    ordering = ["-published_at", "-id"]
    search_fields = ["title", "source_name"]
    readonly_fields = ["show_preview"]
    fieldsets = [
        (None, {"fields": ["title", "teaser", ("city", "status")]}),
        (_("Source"), {"fields": ["source_name", "source_url", "published_at"]}),
        IMAGE_FIELDSET,
    ]

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {**super().get_changeform_initial_data(request), "published_at": timezone.now()}
