from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from django.utils.translation import ngettext
from unfold.admin import TabularInline

from ringsum.core.content_admin import ContentEntryAdmin
from ringsum.housing.models import EnergyCertificate, HousingListing, ListingPhoto, ListingStatus
from ringsum.housing.services import renew_listings
from ringsum.media.admin_mixins import ImagePreviewMixin
from ringsum.media.forms import ImageUploadForm


class ListingPhotoForm(ImageUploadForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["image_upload"].required = self.instance.image_id is None


class ListingPhotoInline(ImagePreviewMixin, TabularInline):  # type: ignore[misc]
    model = ListingPhoto
    form = ListingPhotoForm
    fields = ["show_preview", "image_upload", "position"]
    readonly_fields = ["show_preview"]
    extra = 1
    hide_title = True


@admin.register(HousingListing)
class HousingListingAdmin(ContentEntryAdmin):
    list_display = [
        "district",
        "city",
        "type",
        "rent_total",
        "size_sqm",
        "expires_at",
        "show_status",
    ]
    list_filter = ["status", "type", "city"]
    list_select_related = ["city"]
    ordering = ["-published_at", "-id"]
    search_fields = ["district", "provider_url"]
    actions = ["renew_selected"]
    inlines = [ListingPhotoInline]
    readonly_fields = ["rent_total", "published_at", "expires_at"]
    fieldsets = [
        (
            None,
            {
                "fields": [
                    ("type", "status"),
                    ("city", "district"),
                    ("size_sqm", "rooms"),
                    "provider_url",
                ]
            },
        ),
        (_("Rent"), {"fields": [("rent_base", "rent_extras"), ("deposit", "rent_total")]}),
        (
            _("Term"),
            {
                "fields": [
                    "available_from",
                    ("min_months", "max_months"),
                    ("published_at", "expires_at"),
                ]
            },
        ),
        (
            _("Energy certificate"),
            {
                "classes": ["collapse"],
                "fields": [field.name for field in EnergyCertificate._meta.fields],
            },
        ),
    ]

    @admin.action(description=_("Renew for 60 days"), permissions=["change"])
    def renew_selected(self, request: HttpRequest, queryset: QuerySet[HousingListing]) -> None:
        count = len(renew_listings(queryset).updated_ids)
        message = ngettext("%(count)d listing renewed.", "%(count)d listings renewed.", count)
        self.message_user(request, message % {"count": count})

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if change and "status" in form.changed_data and obj.status == ListingStatus.ACTIVE:
            renew_listings(HousingListing.objects.filter(id=obj.id))
