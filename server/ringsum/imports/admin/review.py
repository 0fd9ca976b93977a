from collections.abc import Callable

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import URLPattern
from unfold.admin import ModelAdmin

from ringsum.imports.admin import review_articles, review_duplicates, review_locations
from ringsum.imports.admin.pages import build_admin_path
from ringsum.imports.models import ImportEntry
from ringsum.imports.selectors import get_review_counts


@admin.register(ImportEntry)
class ReviewQueueAdmin(ModelAdmin):
    def get_urls(self) -> list[URLPattern]:
        routes: list[tuple[str, Callable[..., HttpResponse], str]] = [
            ("", open_queue, "importentry_changelist"),
            ("locations/", review_locations.list_locations, "review_locations"),
            ("locations/<uuid:entry_id>/", review_locations.review_location, "importentry_change"),
            ("duplicates/", review_duplicates.review_duplicates, "review_duplicates"),
            ("articles/", review_articles.review_articles, "review_articles"),
        ]
        return [build_admin_path(*route, "change_importentry") for route in routes]


def open_queue(request: HttpRequest) -> HttpResponse:
    """Redirect to the first tab that has work."""
    counts = get_review_counts()
    if counts.location_count or not counts.total_count:
        return redirect("admin:imports_review_locations")
    if counts.duplicate_count:
        return redirect("admin:imports_review_duplicates")
    return redirect("admin:imports_review_articles")
