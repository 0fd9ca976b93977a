from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction

from ringsum.core.error_responses import ApiErrorSerializer


class ApiSchema(AutoSchema):
    """Adds ApiError as the default response of every operation."""

    def _get_response_bodies(self, direction: Direction = "response") -> dict[str, Any]:
        responses: dict[str, Any] = super()._get_response_bodies(direction)
        error_schema = self.resolve_serializer(ApiErrorSerializer, direction).ref
        responses["default"] = {
            "description": "Error",
            "content": {"application/json": {"schema": error_schema}},
        }
        return responses
