from django.conf import settings
from django.db import connection
from django.http import Http404, HttpResponse
from drf_spectacular.utils import OpenApiParameter, extend_schema, extend_schema_view
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringsum.core.caching import render_cached_json
from ringsum.core.models import City, LegalSlug
from ringsum.core.request_parsing import parse_query
from ringsum.core.selectors import find_legal_page
from ringsum.core.serializers import ApiSerializer


class CitySerializer(ApiSerializer):
    id = serializers.CharField()
    name = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    default_zoom = serializers.FloatField()


class CityListSerializer(ApiSerializer):
    results = CitySerializer(many=True)


@extend_schema_view(get=extend_schema(operation_id="listCities", responses=CityListSerializer))
class CityListView(APIView):
    """All cities in display order."""

    def get(self, request: Request) -> HttpResponse:
        return render_cached_json(
            request, lambda: CityListSerializer({"results": City.objects.all()}).data
        )


class LegalPageSerializer(ApiSerializer):
    slug = serializers.ChoiceField(LegalSlug.choices)
    language = serializers.ChoiceField(settings.LANGUAGES)
    title = serializers.CharField()
    body = serializers.CharField(
        help_text="Plain text. Empty lines separate paragraphs, and `## ` starts a heading."
    )
    updated_at = serializers.DateTimeField()


class LegalQuerySerializer(ApiSerializer):
    language = serializers.ChoiceField(settings.LANGUAGES, default="de")


@extend_schema_view(
    get=extend_schema(
        operation_id="getLegalPage",
        parameters=[
            OpenApiParameter("slug", location=OpenApiParameter.PATH, enum=LegalSlug.values),
            LegalQuerySerializer,
        ],
        responses=LegalPageSerializer,
    )
)
class LegalPageView(APIView):
    """A legal page in the given language, or in the other one if it has no translation."""

    def get(self, request: Request, slug: str) -> Response:
        language = parse_query(request, LegalQuerySerializer)["language"]
        page = find_legal_page(slug=slug, language=language)
        if page is None:
            raise Http404
        return Response(LegalPageSerializer(page).data)


class HealthSerializer(ApiSerializer):
    status = serializers.CharField()


@extend_schema_view(get=extend_schema(operation_id="getHealth", responses=HealthSerializer))
class HealthView(APIView):
    """200 if the database answers, otherwise 503."""

    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"}, headers={"Cache-Control": "no-store"})
