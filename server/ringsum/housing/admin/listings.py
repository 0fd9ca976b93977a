from typing import Any

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.utils.formats import date_format
from django.utils.translation import gettext_lazy as _
from unfold.contrib.filters.admin import ChoicesDropdownFilter, RelatedDropdownFilter

from ringsum.core.admin.cells import render_cell
from ringsum.core.admin.entries import ContentEntryAdmin
from ringsum.core.admin.scopes import DRAFTS_SCOPE, Scope, ScopeFilter
from ringsum.core.days import get_berlin_date
from ringsum.core.formatting import format_euros, format_number
from ringsum.housing.admin.forms import HousingListingForm
from ringsum.housing.expiry import build_expiring_condition
from ringsum.housing.models import EnergyCertificate, HousingListing, ListingStatus
from ringsum.housing.services import build_renewal_values, renew_listings
from ringsum.media.admin_mixins import render_thumbnail

ENERGY_FIELDS = tuple(field.name for field in EnergyCertificate._meta.fields)


class ListingScopeFilter(ScopeFilter):
    def get_scopes(self) -> dict[str, Scope]:
        closed = Q(status__in=[ListingStatus.LET, ListingStatus.EXPIRED])
        return {
            "current": Scope(_("Current"), ~closed),
            "expiring": Scope(_("Expiring soon"), build_expiring_condition()),
            DRAFTS_SCOPE: Scope(_("Drafts"), Q(status=ListingStatus.DRAFT)),
            "closed": Scope(_("Let or expired"), closed),
        }


@admin.register(HousingListing)
class HousingListingAdmin(ContentEntryAdmin):
    public_status = ListingStatus.ACTIVE
    share_url_name = "share:listing"

    form = HousingListingForm
    actions = ["publish_selected", "renew_selected", "mark_selected_as_let"]
    list_display = ["show_thumbnail", "show_title", "show_size", "show_rent"]
    list_display += ["show_expiry", "show_status"]
    list_display_links = ["show_title"]
    list_filter = [
        ListingScopeFilter,
        ("city", RelatedDropdownFilter),
        ("type", ChoicesDropdownFilter),
    ]
    list_select_related = ["city"]
    ordering = ["-published_at", "-id"]
    search_fields = ["district", "city__name", "provider_url"]
    search_help_text = _("District, city or link")
    fieldsets = [
        (None, {"fields": ["type", "city", "district", "provider_url", "status"]}),
        (
            _("Size and rent"),
            {"fields": [("size_sqm", "rooms"), ("rent_base", "rent_extras"), "deposit"]},
        ),
        (_("Term"), {"fields": ["available_from", ("min_months", "max_months")]}),
        (_("Photos"), {"fields": ["image_ids", "photo_uploads"]}),
        (_("Energy certificate"), {"fields": ENERGY_FIELDS}),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[HousingListing]:
        return super().get_queryset(request).prefetch_related("photos__image")

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        form.save_photos()
        if change and "status" in form.changed_data and obj.status == ListingStatus.ACTIVE:
            renew_listings(HousingListing.objects.filter(id=obj.id))

    @admin.action(description=_("Renew for 60 days"), permissions=["change"])
    def renew_selected(self, request: HttpRequest, queryset: QuerySet[HousingListing]) -> None:
        self.update_public_entries(request, queryset, **build_renewal_values())

    @admin.action(description=_("Mark as let"), permissions=["change"])
    def mark_selected_as_let(
        self, request: HttpRequest, queryset: QuerySet[HousingListing]
    ) -> None:
        self.update_public_entries(request, queryset, status=ListingStatus.LET)

    @admin.display(description="")
    def show_thumbnail(self, listing: HousingListing) -> str:
        return render_thumbnail(next(iter(listing.images), None), height=40)

    @admin.display(description=_("listing"), ordering="district")
    def show_title(self, listing: HousingListing) -> str:
        return render_cell(listing, listing.city)

    @admin.display(description=_("size"), ordering="size_sqm")
    def show_size(self, listing: HousingListing) -> str:
        rooms = _("Rooms: %(count)s") % {"count": format_number(listing.rooms)}
        return render_cell(f"{format_number(listing.size_sqm)} m²", rooms)

    @admin.display(description=_("total rent"), ordering="rent_total")
    def show_rent(self, listing: HousingListing) -> str:
        return format_euros(listing.rent_total)

    @admin.display(description=_("expires"), ordering="expires_at")
    def show_expiry(self, listing: HousingListing) -> str | None:
        return date_format(get_berlin_date(listing.expires_at)) if listing.expires_at else None
