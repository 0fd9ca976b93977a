from django.conf import settings
from django.http import HttpRequest
from django.http.response import HttpResponseBase
from django.views.decorators.http import require_safe
from django.views.static import serve


@require_safe
def serve_image(request: HttpRequest, path: str) -> HttpResponseBase:
    """Serve an image from MEDIA_ROOT where no reverse proxy or S3 store does."""
    response = serve(request, path, document_root=settings.MEDIA_ROOT)
    response["Cache-Control"] = settings.MEDIA_CACHE_CONTROL
    return response
