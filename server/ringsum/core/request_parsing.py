"""Each function returns validated values by snake_case name, or raises a 400 naming each field."""

from collections.abc import Mapping
from typing import Any

from rest_framework.request import Request

from ringsum.core.serializers import ApiSerializer


def parse_query(request: Request, serializer_class: type[ApiSerializer]) -> Mapping[str, Any]:
    return validate_data(serializer_class(data=request.query_params))


def parse_body(request: Request, serializer_class: type[ApiSerializer]) -> Mapping[str, Any]:
    """In a PATCH, every field is optional."""
    return validate_data(serializer_class(data=request.data, partial=request.method == "PATCH"))


def validate_data(serializer: ApiSerializer) -> Mapping[str, Any]:
    serializer.is_valid(raise_exception=True)
    values: Mapping[str, Any] = serializer.validated_data
    return values
