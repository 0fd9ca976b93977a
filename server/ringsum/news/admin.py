from typing import Any

from django.contrib import admin
from django.db.models import Q
from django.http import HttpRequest
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from unfold.contrib.filters.admin import RelatedDropdownFilter

from ringsum.core.admin.cells import render_cell
from ringsum.core.admin.entries import ContentEntryAdmin, ContentEntryForm
from ringsum.core.admin.scopes import DRAFTS_SCOPE, Scope, ScopeFilter
from ringsum.media.admin_mixins import IMAGE_FIELDSET, ImagePreviewMixin
from ringsum.media.forms import OptionalImageForm
from ringsum.news.models import ArticleStatus, NewsArticle
from ringsum.news.validators import validate_publication_time


class NewsArticleForm(ContentEntryForm, OptionalImageForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if field := self.fields.get("published_at"):
            field.validators.append(validate_publication_time)


class ArticleScopeFilter(ScopeFilter):
    def get_scopes(self) -> dict[str, Scope]:
        return {
            "current": Scope(_("Current"), ~Q(status=ArticleStatus.ARCHIVED)),
            DRAFTS_SCOPE: Scope(_("Drafts"), Q(status=ArticleStatus.DRAFT)),
            "archived": Scope(_("Archived"), Q(status=ArticleStatus.ARCHIVED)),
        }


@admin.register(NewsArticle)
class NewsArticleAdmin(ImagePreviewMixin, ContentEntryAdmin):  # type: ignore[misc]
    publish_requirement = _("Only drafts with a teaser and a date can be published.")
    share_url_name = "share:article"

    form = NewsArticleForm
    actions = ["publish_selected", "archive_selected", "restore_selected"]
    list_display = ["show_thumbnail", "show_title", "show_city", "published_at", "show_status"]
    list_display_links = ["show_title"]
    list_filter = [ArticleScopeFilter, ("city", RelatedDropdownFilter)]
    list_select_related = ["city", "image"]
    ordering = ["-published_at", "-id"]
    search_fields = ["title", "source_name"]
    search_help_text = _("Title or source")
    readonly_fields = ["show_preview"]
    fieldsets = [
        (None, {"fields": ["title", "teaser", "city", "status"]}),
        (_("Source"), {"fields": ["source_name", "source_url", "published_at"]}),
        IMAGE_FIELDSET,
    ]

    def get_publishable_condition(self) -> Q:
        return Q(status=ArticleStatus.DRAFT, published_at__isnull=False) & ~Q(teaser="")

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {**super().get_changeform_initial_data(request), "published_at": timezone.now()}

    @admin.display(description=_("title"), ordering="title")
    def show_title(self, article: NewsArticle) -> str:
        warning = "" if article.teaser else _("The teaser is missing")
        return render_cell(article.title, article.source_name, warning=warning)

    @admin.display(description=_("city"), ordering="city")
    def show_city(self, article: NewsArticle) -> str:
        return str(article.city or _("All of Bavaria"))
