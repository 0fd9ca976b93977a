from datetime import timedelta
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import IsAuthenticatedOrReadOnly
from rest_framework.request import Request
from rest_framework.response import Response

from ringsum.accounts.authentication import MemberView
from ringsum.accounts.rate_limits import RateLimit
from ringsum.accounts.services import ensure_not_suspended
from ringsum.core.request_parsing import parse_body, parse_query, validate_data
from ringsum.feed import services
from ringsum.feed.models import Post
from ringsum.feed.selectors import select_posts, select_public_posts, select_readable_posts
from ringsum.feed.serializers import (
    IdempotencySerializer,
    PhotoUploadSerializer,
    PostContentSerializer,
    PostQuerySerializer,
    PostSerializer,
)
from ringsum.media.encoding import validate_file_size
from ringsum.media.serializers import PhotoSerializer

IDEMPOTENCY_HEADER = "Idempotency-Key"
MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOADS_PER_MEMBER = RateLimit("upload.member", 60, timedelta(hours=1))


class PhotoUploadView(MemberView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="uploadPhoto", request=PhotoUploadSerializer, responses={201: PhotoSerializer}
    )
    def post(self, request: Request) -> Response:
        """Store a JPEG or PNG. It is deleted unless a post uses it within 24 hours."""
        ensure_not_suspended(self.member)
        UPLOADS_PER_MEMBER.consume(self.member.id)
        try:
            _check_content_length(request)
            file = parse_body(request, PhotoUploadSerializer)["file"]
            image = services.upload_photo(self.member, file)
        except ValidationError as error:
            raise ValidationError({"file": error}) from None
        return Response(PhotoSerializer(image).data, status=201)


@extend_schema_view(get=extend_schema(operation_id="listPosts", parameters=[PostQuerySerializer]))
class PostListView(MemberView, ListAPIView[Post]):
    """Visible posts, newest first."""

    permission_classes = [IsAuthenticatedOrReadOnly]
    serializer_class = PostSerializer

    @property
    def default_response_headers(self) -> dict[str, str]:
        # The list is the same for everyone, so clients may store and revalidate it.
        return {**super().default_response_headers, "Cache-Control": "no-cache"}

    def get_queryset(self) -> QuerySet[Post]:
        return select_public_posts(**parse_query(self.request, PostQuerySerializer))

    @extend_schema(
        operation_id="createPost",
        parameters=[OpenApiParameter(IDEMPOTENCY_HEADER, location=OpenApiParameter.HEADER)],
        request=PostContentSerializer,
        responses={201: PostSerializer},
    )
    def post(self, request: Request) -> Response:
        """Create a post. A repeated Idempotency-Key updates the post that it created."""
        idempotency_key = request.headers.get(IDEMPOTENCY_HEADER, "")
        headers = validate_data(IdempotencySerializer(data={"idempotencyKey": idempotency_key}))
        post = services.create_post(
            self.member, **parse_body(request, PostContentSerializer), **headers
        )
        return Response(PostSerializer(post).data, status=201)


class PostDetailView(MemberView):
    permission_classes = [IsAuthenticatedOrReadOnly]

    @extend_schema(operation_id="getPost", responses=PostSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        post = get_object_or_404(select_readable_posts(self.optional_member), id=id)
        return Response(PostSerializer(post).data)

    @extend_schema(
        operation_id="updatePost", request=PostContentSerializer, responses=PostSerializer
    )
    def patch(self, request: Request, id: UUID) -> Response:
        post = services.update_post(self.member, id, **parse_body(request, PostContentSerializer))
        return Response(PostSerializer(post).data)

    @extend_schema(operation_id="deletePost", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_post(self.member, id)
        return Response(status=204)


@extend_schema_view(get=extend_schema(operation_id="listOwnPosts"))
class OwnPostListView(MemberView, ListAPIView[Post]):
    """The member's posts, hidden and removed ones included, newest first."""

    serializer_class = PostSerializer

    def get_queryset(self) -> QuerySet[Post]:
        return select_posts().filter(author=self.member)


def _check_content_length(request: Request) -> None:
    """Refuse an oversized upload before its body is read."""
    content_length = request.headers.get("Content-Length", "")
    if content_length.isdecimal():
        validate_file_size(int(content_length) - MULTIPART_OVERHEAD_BYTES)
