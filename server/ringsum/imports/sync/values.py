"""Three-way merge of imported values into content that editors may have changed."""

from dataclasses import dataclass, field
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import Model

from ringsum.imports.records import ENERGY_FIELDS

Values = dict[str, Any]

# Not a model field: the image ids of a listing's photos, set as an attribute on the instance.
PHOTO_IDS = "photo_ids"
# Fields that constrain each other. An editor's change to one protects the whole group.
COUPLED_FIELDS = (
    ("starts_at", "ends_at", "is_all_day"),
    ("is_free", "price_min"),
    ("type", "min_months", "max_months"),
    ("lat", "lon"),
    ENERGY_FIELDS,
)


@dataclass(frozen=True, slots=True)
class MergeResult:
    applied_values: Values
    changed_names: list[str] = field(default_factory=list)
    kept_names: list[str] = field(default_factory=list)


def convert_to_json(value: Any) -> Any:
    """Return a canonical JSON value, so that equal values compare equal."""
    if isinstance(value, datetime):
        return value.astimezone(UTC).isoformat()
    if isinstance(value, date | UUID):
        return str(value)
    if isinstance(value, Decimal):
        return f"{value:.2f}"
    if isinstance(value, str):
        # Browsers submit every line break of an untouched textarea as CRLF.
        return value.replace("\r\n", "\n")
    return value


def assign_values(target: Model, values: Values) -> None:
    for name, value in values.items():
        model_field: Any = None if name == PHOTO_IDS else target._meta.get_field(name)
        setattr(target, name, model_field.to_python(value) if model_field else value)


def is_edited(target: Model, applied_values: Values, name: str) -> bool:
    names = next((group for group in COUPLED_FIELDS if name in group), (name,))
    return any(convert_to_json(getattr(target, item)) != applied_values.get(item) for item in names)


def merge_values(target: Model, applied_values: Values, new_values: Values) -> MergeResult:
    """Assign each of `new_values` that changed upstream, unless an editor changed that field."""
    differing_names = [
        name for name, value in new_values.items() if value != applied_values.get(name)
    ]
    kept_names = [name for name in differing_names if is_edited(target, applied_values, name)]
    changes = {name: new_values[name] for name in differing_names if name not in kept_names}
    assign_values(target, changes)
    return MergeResult(applied_values | changes, list(changes), kept_names)
