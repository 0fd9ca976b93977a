from typing import Any

from django.core.signing import BadSignature, Signer
from django.db.models import Q, QuerySet
from rest_framework.exceptions import ValidationError
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

CURSOR_PARAMETER = "cursor"


class KeysetPagination(BasePagination):
    """Pages a queryset that is ordered by a non-null field and the id, in the same direction."""

    page_size = 20

    def paginate_queryset(  # type: ignore[override]
        self, queryset: QuerySet[Any], request: Request, view: APIView | None = None
    ) -> list[Any]:
        sort_order, id_order = map(str, queryset.query.order_by)
        sort_field = sort_order.removeprefix("-")
        # The signature rejects altered cursors and those of another list or ordering.
        signer = Signer(salt=f"cursor:{queryset.model._meta.label}:{sort_order}")

        if cursor := request.query_params.get(CURSOR_PARAMETER):
            try:
                sort_value, last_id = signer.unsign_object(cursor)
            except BadSignature:
                raise ValidationError({CURSOR_PARAMETER: "The cursor is invalid."}) from None
            comparison = "lt" if id_order.startswith("-") else "gt"
            queryset = queryset.filter(
                # The redundant first condition gives the index scan its starting point.
                Q(**{f"{sort_field}__{comparison}e": sort_value}),
                Q(**{f"{sort_field}__{comparison}": sort_value})
                | Q(**{f"pk__{comparison}": last_id}),
            )

        rows = list(queryset[: self.page_size + 1])
        page = rows[: self.page_size]
        self.next_page_url = None
        if len(rows) > self.page_size:
            cursor = signer.sign_object([str(getattr(page[-1], sort_field)), str(page[-1].pk)])
            self.next_page_url = replace_query_param(
                request.get_full_path(), CURSOR_PARAMETER, cursor
            )
        return page

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "nextPageUrl": self.next_page_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "nextPageUrl"],
            "properties": {"results": schema, "nextPageUrl": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        return [
            {
                "name": CURSOR_PARAMETER,
                "in": "query",
                "required": False,
                "description": "The value from the previous page's `nextPageUrl`.",
                "schema": {"type": "string"},
            }
        ]


class CountedKeysetPagination(KeysetPagination):
    """Adds `totalCount`, the number of rows on all pages."""

    def paginate_queryset(  # type: ignore[override]
        self, queryset: QuerySet[Any], request: Request, view: APIView | None = None
    ) -> list[Any]:
        page = super().paginate_queryset(queryset, request, view)
        self.total_count = queryset.count()
        return page

    def get_paginated_response(self, data: Any) -> Response:
        response = super().get_paginated_response(data)
        response.data["totalCount"] = self.total_count
        return response

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        page_schema = super().get_paginated_response_schema(schema)
        page_schema["required"].append("totalCount")
        page_schema["properties"]["totalCount"] = {"type": "integer"}
        return page_schema
