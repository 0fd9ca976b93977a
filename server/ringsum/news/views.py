from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView, RetrieveAPIView

from ringsum.core.request_parsing import parse_query
from ringsum.news.models import NewsArticle
from ringsum.news.selectors import select_listed_articles, select_public_articles
from ringsum.news.serializers import NewsArticleSerializer, NewsQuerySerializer


@extend_schema_view(get=extend_schema(operation_id="listNews", parameters=[NewsQuerySerializer]))
class ArticleListView(ListAPIView[NewsArticle]):
    """Published articles, newest first. A city's list includes state-wide articles."""

    serializer_class = NewsArticleSerializer

    def get_queryset(self) -> QuerySet[NewsArticle]:
        return select_listed_articles(**parse_query(self.request, NewsQuerySerializer))


@extend_schema_view(get=extend_schema(operation_id="getArticle"))
class ArticleDetailView(RetrieveAPIView[NewsArticle]):
    """One article, also if it is archived."""

    serializer_class = NewsArticleSerializer

    def get_queryset(self) -> QuerySet[NewsArticle]:
        return select_public_articles()
