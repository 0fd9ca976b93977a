from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _

from ringsum.core.admin.cells import render_badge
from ringsum.feed.models import Post
from ringsum.feed.selectors import select_posts
from ringsum.media.admin_mixins import render_thumbnail
from ringsum.moderation.admin.review import POST_STATUS_VARIANTS, ReviewAdmin
from ringsum.moderation.models import CaseStatus, ReportCase


@admin.register(Post)
class PostAdmin(ReviewAdmin):
    list_display = ["show_thumbnail", "__str__", "author", "city", "show_status", "created_at"]
    list_display_links = ["__str__"]
    list_filter = ["status", "city"]
    search_fields = ["text", "author__display_name"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Post]:
        return select_posts().select_related("city")

    def get_review_subject(self, instance: Post) -> tuple[Post | None, ReportCase | None]:
        return instance, instance.report_cases.filter(status=CaseStatus.OPEN).first()

    @admin.display(description="")
    def show_thumbnail(self, post: Post) -> str:
        return render_thumbnail(next(iter(post.images), None), height=40)

    @admin.display(description=_("status"), ordering="status")
    def show_status(self, post: Post) -> str:
        return render_badge(post.get_status_display(), POST_STATUS_VARIANTS.get(post.status))
