from collections.abc import Iterable
from typing import Any

from django.contrib import admin
from django.contrib.auth import admin as auth_admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from unfold.admin import ModelAdmin
from unfold.forms import AdminPasswordChangeForm, UserCreationForm

from ringsum.accounts.forms import UserAdminForm
from ringsum.accounts.models import User
from ringsum.accounts.services import delete_account
from ringsum.core.admin.cells import render_badge
from ringsum.moderation import decisions

ACCESS_FIELDS = ("is_active", "is_staff", "is_superuser", "groups")
DATE_FIELDS = ("created_at", "email_verified_at", "terms_accepted_at", "suspended_at")


@admin.register(User)
class UserAdmin(auth_admin.UserAdmin[User], ModelAdmin):  # type: ignore[misc]
    """Only superusers grant access rights and change other editors."""

    change_form_outer_before_template: Any = "core/admin/form_header.html"
    form = UserAdminForm
    add_form = UserCreationForm
    change_password_form = AdminPasswordChangeForm
    list_display = ["display_name", "email", "show_role", "created_at"]
    list_filter = ["is_staff", "is_active", ("suspended_at", admin.EmptyFieldListFilter)]
    search_fields = ["email", "display_name"]
    ordering = ["-created_at"]
    filter_horizontal = []
    autocomplete_fields = ["groups"]
    actions = ["suspend_members", "lift_suspensions"]
    fieldsets = [
        (None, {"fields": ["email", "display_name", "home_city", "password"]}),
        (_("Access"), {"fields": ACCESS_FIELDS}),
        (_("Account history"), {"fields": DATE_FIELDS}),
    ]
    add_fieldsets: Any = [
        (None, {"fields": ["email", "display_name", "password1", "password2"]}),
        (_("Access"), {"fields": ACCESS_FIELDS}),
    ]

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> list[str]:
        # Changing the address would hand the account to another mailbox.
        field_names = ["email", *DATE_FIELDS] if obj else []
        return field_names if request.user.is_superuser else [*field_names, *ACCESS_FIELDS]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        users: QuerySet[User] = super().get_queryset(request)
        if request.user.is_superuser:
            return users
        return users.filter(is_staff=False, is_superuser=False)

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> tuple[Any, Any, Any, Any]:
        """Leave out the related rows, which cannot be deleted singly but go with their account."""
        label = _("%(name)s (%(email)s), with all posts and photos")
        names = [label % {"name": user.display_name, "email": user.email} for user in objs]
        return names, {}, set(), []

    def delete_model(self, request: HttpRequest, obj: User) -> None:
        delete_account(obj)

    def delete_queryset(self, request: HttpRequest, queryset: Iterable[User]) -> None:
        for user in queryset:
            delete_account(user)

    @admin.display(description=_("role"))
    def show_role(self, user: User) -> str:
        if user.is_suspended:
            return render_badge(_("Suspended"), "danger")
        if user.is_staff:
            return render_badge(_("Editor"), "info")
        return render_badge(_("Member"), None)

    @admin.action(description=_("Suspend selected members"), permissions=["change"])
    def suspend_members(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            decisions.suspend_member(user)
        self.message_user(request, _("The members are suspended."))

    @admin.action(description=_("Lift the suspension of selected members"), permissions=["change"])
    def lift_suspensions(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            decisions.lift_suspension(user)
        self.message_user(request, _("The suspension is lifted."))
