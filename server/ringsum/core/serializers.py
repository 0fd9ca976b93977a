"""Base classes and fields for every serializer of the API."""

import re
from datetime import date, datetime
from typing import Any

from rest_framework import serializers

from ringsum.core.models import City

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2100, 12, 31)
# About one metre.
COORDINATE_DECIMAL_PLACES = 5

AnyField = serializers.Field[Any, Any, Any, Any]


def to_camel_case(name: str) -> str:
    return re.sub(r"_([a-z])", lambda match: match[1].upper(), name)


# Uses camelCase in JSON, and snake_case in declarations, hooks and `validated_data`.
# A docstring here would become the OpenAPI description of every subclass.
class ApiSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, AnyField]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = to_camel_case(name)
            if json_name != name:
                self._bind_python_name(field, name, json_name)
            fields[json_name] = field
        return fields

    def _bind_python_name(self, field: AnyField, name: str, json_name: str) -> None:
        field.source = field.source or name
        if isinstance(field, serializers.SerializerMethodField):
            field.method_name = field.method_name or f"get_{name}"
        if validate := getattr(self, f"validate_{name}", None):
            setattr(self, f"validate_{json_name}", validate)


class OptionalTextField(serializers.CharField):
    """Represents a blank model field as null."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, **kwargs)

    def to_representation(self, value: str) -> Any:
        return value or None


class BoundedDateField(serializers.DateField):
    """Rejects dates outside MIN_DATE to MAX_DATE, where date arithmetic could overflow."""

    default_error_messages = {"out_of_range": f"The date must be from {MIN_DATE} to {MAX_DATE}."}

    def to_internal_value(self, value: date | str) -> date:
        day = super().to_internal_value(value)
        if not MIN_DATE <= day <= MAX_DATE:
            self.fail("out_of_range")
        return day


class WholeSecondDateTimeField(serializers.DateTimeField):
    def to_representation(self, value: datetime) -> str:
        return super().to_representation(value.replace(microsecond=0))


class CoordinateField(serializers.FloatField):
    def to_representation(self, value: float) -> Any:
        return round(value, COORDINATE_DECIMAL_PLACES)


class MoneyField(serializers.DecimalField):
    """An amount in euros."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=10, decimal_places=2, **kwargs)


class CityFilterField(serializers.SlugField):
    """An optional city id in a query. An unknown id is valid and matches no city."""

    def __init__(self) -> None:
        super().__init__(required=False, max_length=50)


class CityField(serializers.PrimaryKeyRelatedField[City]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(queryset=City.objects.all(), pk_field=serializers.CharField(), **kwargs)

    def to_internal_value(self, data: Any) -> City:
        # `pk_field` alone runs no validators, so a NUL character would reach the database.
        return super().to_internal_value(serializers.CharField().run_validation(data))
