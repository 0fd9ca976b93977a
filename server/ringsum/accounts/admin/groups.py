from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.auth import admin as auth_admin
from django.contrib.auth.models import Group, Permission
from django.utils.text import capfirst
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy
from unfold.admin import ModelAdmin
from unfold.widgets import UnfoldAdminSelect2MultipleWidget

ACTION_LABELS = {
    "view": pgettext_lazy("permission", "view"),
    "add": pgettext_lazy("permission", "add"),
    "change": pgettext_lazy("permission", "change"),
    "delete": pgettext_lazy("permission", "delete"),
}

admin.site.unregister(Group)


class PermissionsField(forms.ModelMultipleChoiceField[Permission]):
    def label_from_instance(self, obj: Permission) -> str:
        """Django stores a permission's name in English only."""
        action = obj.codename.partition("_")[0]
        return f"{capfirst(obj.content_type.name)}: {ACTION_LABELS.get(action, obj.name)}"


class GroupForm(forms.ModelForm[Group]):
    permissions = PermissionsField(
        Permission.objects.select_related("content_type"),
        label=_("Permissions"),
        required=False,
        widget=UnfoldAdminSelect2MultipleWidget,
    )


@admin.register(Group)
class GroupAdmin(auth_admin.GroupAdmin, ModelAdmin):  # type: ignore[misc]
    form = GroupForm
    change_form_outer_before_template: Any = "core/admin/form_header.html"
