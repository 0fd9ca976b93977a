"""A per-process cache of gzipped JSON responses, valid until the content version changes."""

import gzip
import hashlib
from collections.abc import Callable
from typing import NamedTuple
from uuid import UUID

import deflate
import orjson
from django.core.cache import caches
from django.http import HttpRequest, HttpResponse, HttpResponseNotModified
from django.http.response import HttpResponseBase
from django.utils.http import parse_etags

from ringsum.core.error_responses import build_unavailable_response
from ringsum.core.errors import DATABASE_ERRORS
from ringsum.core.version import get_content_version

Handler = Callable[[HttpRequest], HttpResponseBase]


class CachedBody(NamedTuple):
    version: UUID | None
    etag: str
    gzipped_json: bytes


def render_cached_json(request: HttpRequest, build_payload: Callable[[], object]) -> HttpResponse:
    """Render `build_payload()` and store it for `serve_cached_responses`.

    The payload must depend only on the URL and public content: not on the time, the host, the
    language or the user.
    """
    # Read before the payload, so that a concurrent write can only make the entry look outdated.
    version = get_content_version()
    json = orjson.dumps(build_payload())
    body = CachedBody(
        version=version,
        etag=f'W/"{hashlib.sha256(json).hexdigest()[:32]}"',
        # At level 9, libdeflate is faster than zlib at level 6, and its output is smaller.
        gzipped_json=bytes(deflate.gzip_compress(json, 9)),
    )
    caches["responses"].set(_get_cache_key(request), body)
    return _build_response(request, body)


def serve_cached_responses(get_response: Handler) -> Handler:
    """Middleware that answers with a body stored by `render_cached_json` if it is current."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        body = caches["responses"].get(_get_cache_key(request)) if request.method == "GET" else None
        try:
            if body is not None and body.version == get_content_version():
                return _build_response(request, body)
        except DATABASE_ERRORS:
            return build_unavailable_response()
        return get_response(request)

    return handle_request


def _get_cache_key(request: HttpRequest) -> str:
    return hashlib.sha256(request.get_full_path().encode()).hexdigest()


def _build_response(request: HttpRequest, body: CachedBody) -> HttpResponse:
    headers = {"ETag": body.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if body.etag in parse_etags(request.META.get("HTTP_IF_NONE_MATCH", "")):
        return HttpResponseNotModified(headers=headers)
    if "gzip" in request.META.get("HTTP_ACCEPT_ENCODING", ""):
        content = body.gzipped_json
        headers["Content-Encoding"] = "gzip"
    else:
        content = gzip.decompress(body.gzipped_json)
    headers["Content-Length"] = str(len(content))
    return HttpResponse(content, content_type="application/json", headers=headers)
