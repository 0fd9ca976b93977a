"""The tabs above a list, such as Upcoming and Drafts."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django_stubs_ext import StrOrPromise

DRAFTS_SCOPE = "drafts"


@dataclass(frozen=True)
class Scope:
    label: StrOrPromise
    condition: Q


class ScopeFilter(admin.SimpleListFilter):
    """Must be the first list filter. The first scope is the default."""

    title = ""
    parameter_name = "scope"
    template = "core/admin/scope_input.html"

    def get_scopes(self) -> dict[str, Scope]:
        raise NotImplementedError

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, Any]]:
        return [(name, scope.label) for name, scope in self.get_scopes().items()]

    def value(self) -> str:
        scope_names = list(self.get_scopes())
        name = super().value()
        return name if name in scope_names else scope_names[0]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.filter(self.get_scopes()[self.value()].condition)

    def choices(self, changelist: Any) -> Iterator[Any]:
        choices = super().choices(changelist)
        next(choices)  # Django's "All" choice, which would select the default scope.
        return choices
