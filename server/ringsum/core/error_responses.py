"""Converts exceptions to responses, which all have the shape of ApiErrorSerializer."""

import logging
import sys
from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import Any

from django.core import exceptions as django_exceptions
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.views import defaults
from rest_framework import exceptions, serializers, views
from rest_framework.response import Response

from ringsum.core.errors import DATABASE_ERRORS, ApiError, StorageUnavailableError
from ringsum.core.serializers import ApiSerializer, to_camel_case

logger = logging.getLogger(__name__)


class FieldErrorSerializer(ApiSerializer):
    name = serializers.CharField()
    code = serializers.CharField()
    message = serializers.CharField()


class ApiErrorSerializer(ApiSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    fields = FieldErrorSerializer(many=True)  # type: ignore[assignment]
    retry_at = serializers.DateTimeField(allow_null=True)


def handle_api_exception(error: Exception, context: dict[str, Any]) -> HttpResponse | None:
    if isinstance(error, DATABASE_ERRORS):
        return build_unavailable_response()
    error = _convert_django_error(error)
    response: Response | None = views.exception_handler(error, context)
    if response is None or not isinstance(error, exceptions.APIException):
        return None
    if isinstance(error, exceptions.ValidationError):
        fields = list(_flatten_field_errors(error.detail))
        response.data = _build_body("invalid", "The request has invalid fields.", fields=fields)
    else:
        detail = response.data["detail"]
        retry_at = error.retry_at if isinstance(error, ApiError) else None
        response.data = _build_body(detail.code, detail, retry_at=retry_at)
    return response


def build_unavailable_response() -> HttpResponse:
    """Log the database error that is being handled and return a 503."""
    logger.exception("The database is unavailable")
    return _build_unavailable_json()


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if _prefers_html(request):
        return defaults.bad_request(request, exception)
    return JsonResponse(_build_body("bad_request", "The request is malformed."), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if _prefers_html(request):
        return defaults.page_not_found(request, exception)
    return JsonResponse(_build_body("not_found", "Not found."), status=404)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    """Answer an uncaught exception: 503 if the database or storage is down, otherwise 500."""
    error = sys.exception()
    if isinstance(error, DATABASE_ERRORS):
        response = _build_unavailable_json()
    elif isinstance(error, StorageUnavailableError):
        response = JsonResponse(_build_body("unavailable", str(error)), status=503)
    else:
        response = JsonResponse(_build_body("server_error", "Internal server error."), status=500)
    if _prefers_html(request):
        return HttpResponse(defaults.server_error(request).content, status=response.status_code)
    return response


def _build_unavailable_json() -> HttpResponse:
    return JsonResponse(_build_body("unavailable", "The database is unavailable."), status=503)


def _prefers_html(request: HttpRequest) -> bool:
    return request.get_preferred_type(["application/json", "text/html"]) == "text/html"


def _convert_django_error(error: Exception) -> Exception:
    match error:
        case django_exceptions.ValidationError():
            return exceptions.ValidationError(serializers.as_serializer_error(error))
        case django_exceptions.RequestDataTooBig():
            return ApiError("The request body is too large.", code="too_large", status_code=413)
        case django_exceptions.PermissionDenied():
            return exceptions.PermissionDenied()
        case Http404():
            return exceptions.NotFound()
    return error


def _flatten_field_errors(detail: Any, name: str | None = None) -> Iterator[dict[str, str]]:
    """Yield each error under the name of its top-level field."""
    if isinstance(detail, dict):
        for key, nested_detail in detail.items():
            yield from _flatten_field_errors(nested_detail, name or to_camel_case(key))
    elif isinstance(detail, list):
        for nested_detail in detail:
            yield from _flatten_field_errors(nested_detail, name)
    else:
        yield {"name": name or "nonFieldErrors", "code": detail.code, "message": detail}


def _build_body(
    code: str,
    message: str,
    *,
    fields: Sequence[dict[str, str]] = (),
    retry_at: datetime | None = None,
) -> dict[str, Any]:
    return ApiErrorSerializer(
        {"code": code, "message": message, "fields": fields, "retry_at": retry_at}
    ).data
