from collections.abc import Mapping
from typing import Any

from rest_framework.request import Request

from ringsum.core.serializers import ApiSerializer


def parse_body(request: Request, serializer_class: type[ApiSerializer]) -> Mapping[str, Any]:
    """Return the validated body by snake_case name. In a PATCH every field is optional."""
    serializer = serializer_class(data=request.data, partial=request.method == "PATCH")
    serializer.is_valid(raise_exception=True)
    body: Mapping[str, Any] = serializer.validated_data
    return body
