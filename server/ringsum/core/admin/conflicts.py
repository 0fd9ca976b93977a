"""A three-way merge that keeps concurrent edits from overwriting each other.

A change form carries a digest of each value that it was opened with: the baseline. On saving, a
field that only the database changed keeps the stored value. A field that both sides changed gets
an error that shows the stored value, and the next submit overwrites it.
"""

import hashlib
import json
from datetime import date, datetime
from decimal import Decimal
from typing import Any

from django import forms
from django.contrib.admin.utils import unquote
from django.db import transaction
from django.db.models import Model
from django.forms.models import InlineForeignKeyField
from django.http import HttpRequest
from django.utils.formats import localize
from django.utils.translation import gettext as _
from unfold.admin import ModelAdmin

from ringsum.core.clock_time import get_berlin_time


def compute_digest(value: object) -> str:
    """Return the same digest for a stored value and for that value after a form round trip."""
    if isinstance(value, Model):
        value = value.pk
    elif isinstance(value, datetime):
        value = get_berlin_time(value).replace(second=0, microsecond=0)
    elif isinstance(value, Decimal):
        value = value.normalize()
    text = "" if value is None else "\n".join(str(value).strip().splitlines())
    return hashlib.sha256(text.encode()).hexdigest()[:16]


class BaselineField(forms.JSONField):
    widget = forms.HiddenInput

    def has_changed(self, initial: Any, data: Any) -> bool:
        return False


class MergingForm(forms.ModelForm[Any]):
    """Merges each field that has an initial value.

    A form may define `replaced_attributes`, which maps a field without a value of its own, such
    as an upload, to the instance attribute that it replaces.
    """

    baseline = BaselineField(required=False)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self._trigger_fields: dict[str, str] = getattr(self, "replaced_attributes", {})
        self._stored_values = {} if self.instance._state.adding else self._get_stored_values()
        self.initial["baseline"] = {
            name: compute_digest(value) for name, value in self._stored_values.items()
        }

    def clean(self) -> dict[str, Any] | None:
        submitted = self.cleaned_data.get("baseline")
        baseline = self.initial["baseline"] | (submitted if isinstance(submitted, dict) else {})
        for name in self._stored_values:
            self._merge_field(name, baseline)
        return super().clean()

    def _get_stored_values(self) -> dict[str, Any]:
        values = {name: self.initial[name] for name in self.fields if name in self.initial}
        for name, attribute in self._trigger_fields.items():
            values[name] = getattr(self.instance, attribute)
        return values

    def _merge_field(self, name: str, baseline: dict[str, str]) -> None:
        stored_digest = self.initial["baseline"][name]
        is_outdated = baseline[name] != stored_digest
        if name in self._trigger_fields:
            if is_outdated and self.cleaned_data.get(name):
                self._report_conflict(name, baseline)
            return
        if name in self.errors and not is_outdated:
            return
        value = self.cleaned_data.get(name, self[name].data)
        if compute_digest(value) in (baseline[name], stored_digest):
            self._keep_stored_value(name)
        elif is_outdated:
            self._report_conflict(name, baseline)

    def _keep_stored_value(self, name: str) -> None:
        """Also undoes what the round trip changed, such as line endings and seconds."""
        # An outdated value may have become invalid, such as the status "draft".
        self.errors.pop(name, None)
        self.cleaned_data[name] = self._get_stored_object(name)
        self.changed_data = [other for other in self.changed_data if other != name]

    def _get_stored_object(self, name: str) -> Any:
        if isinstance(self.fields[name], forms.ModelChoiceField | InlineForeignKeyField):
            return getattr(self.instance, name)
        return self._stored_values[name]

    def _report_conflict(self, name: str, baseline: dict[str, str]) -> None:
        if name in self._trigger_fields or isinstance(self._stored_values[name], list):
            message = _(
                "Someone else changed this while you were editing. "
                "Repeat your change to replace theirs."
            )
        else:
            message = _(
                "Someone else changed this to “%(value)s” while you were editing. "
                "Save again to replace it with your version."
            ) % {"value": self._format_stored_value(name)}
        self.add_error(name, forms.ValidationError(message, code="conflict"))
        baseline[name] = self.initial["baseline"][name]
        data: Any = self.data
        self.data = data.copy()
        self.data[self.add_prefix("baseline")] = json.dumps(baseline)

    def _format_stored_value(self, name: str) -> str:
        value = self._get_stored_object(name)
        if get_label := getattr(self.instance, f"get_{name}_display", None):
            value = get_label()
        elif isinstance(value, bool):
            value = _("Yes") if value else _("No")
        elif isinstance(value, datetime):
            value = get_berlin_time(value)
        if isinstance(value, date | Decimal | float):
            return localize(value)
        return "" if value is None else str(value)


class MergingAdmin(ModelAdmin):
    """The base class of every admin with a change form that editors use."""

    change_form_outer_before_template: Any = "core/admin/form_header.html"
    change_form_after_template: Any = "core/admin/baseline.html"
    warn_unsaved_form = True

    def get_form(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        form_class: Any = super().get_form(request, *args, **kwargs)
        return type(form_class.__name__, (MergingForm, form_class), {"Meta": form_class.Meta})

    @transaction.atomic
    def change_view(self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any) -> Any:
        if request.method == "POST" and (instance := self.get_object(request, unquote(object_id))):
            # The lock serializes simultaneous saves, so that the later one sees the earlier one.
            self.model._default_manager.select_for_update(no_key=True).filter(
                pk=instance.pk
            ).first()
        return super().change_view(request, object_id, *args, **kwargs)
