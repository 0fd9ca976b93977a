import json
import re
from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.http import content_disposition_header
from django.utils.safestring import SafeString, mark_safe
from django.utils.text import slugify
from django.utils.translation import get_language_from_request
from django.utils.translation import gettext as _
from django.views.decorators.http import require_safe

from ringsum.core.selectors import find_legal_page
from ringsum.events.models import EventStatus
from ringsum.events.selectors import select_public_events
from ringsum.housing.models import ListingStatus
from ringsum.housing.selectors import select_public_listings
from ringsum.news.models import ArticleStatus
from ringsum.news.selectors import select_public_articles
from ringsum.share.article_page import build_article_page
from ringsum.share.calendar_file import build_calendar_file
from ringsum.share.event_page import build_event_page
from ringsum.share.listing_page import build_listing_page
from ringsum.share.page import SharePage

LEGAL_HEADING_PATTERN = re.compile(r"^## (.*)$", re.MULTILINE)


@require_safe
def show_event(request: HttpRequest, entry_id: UUID) -> HttpResponse:
    event = select_public_events().filter(id=entry_id).first()
    if event is None:
        return show_not_found(request)
    if event.status == EventStatus.ARCHIVED:
        return _render_withdrawn(request, _("This event is no longer available"))
    return _render_entry(request, build_event_page(event))


@require_safe
def download_calendar_file(request: HttpRequest, entry_id: UUID) -> HttpResponse:
    event = select_public_events().exclude(status=EventStatus.ARCHIVED).filter(id=entry_id).first()
    if event is None:
        return show_event(request, entry_id)
    file_name = f"{slugify(event.title) or 'ringsum'}.ics"
    return HttpResponse(
        build_calendar_file(event),
        content_type="text/calendar; charset=utf-8",
        headers={"Content-Disposition": content_disposition_header(True, file_name)},
    )


@require_safe
def show_article(request: HttpRequest, entry_id: UUID) -> HttpResponse:
    article = select_public_articles().filter(id=entry_id).first()
    if article is None:
        return show_not_found(request)
    if article.status == ArticleStatus.ARCHIVED:
        return _render_withdrawn(request, _("This article is no longer available"))
    return _render_entry(request, build_article_page(article))


@require_safe
def show_listing(request: HttpRequest, entry_id: UUID) -> HttpResponse:
    listing = select_public_listings().filter(id=entry_id).first()
    if listing is None:
        return show_not_found(request)
    if listing.current_status != ListingStatus.ACTIVE:
        return _render_withdrawn(request, _("This listing is no longer available"))
    return _render_entry(request, build_listing_page(listing))


@require_safe
def show_legal_page(request: HttpRequest, slug: str) -> HttpResponse:
    page = find_legal_page(slug=slug, language=get_language_from_request(request))
    if page is None:
        return show_not_found(request)
    # The split alternates text and heading. The first text has no heading.
    parts = ["", *(part.strip() for part in LEGAL_HEADING_PATTERN.split(page.body))]
    sections = list(zip(parts[::2], parts[1::2], strict=True))
    return render(request, "share/legal.html", {"page": page, "sections": sections})


@require_safe
def show_not_found(request: HttpRequest) -> HttpResponse:
    return _render_page(request, "404.html", {}, HTTPStatus.NOT_FOUND)


def _render_withdrawn(request: HttpRequest, heading: str) -> HttpResponse:
    context = {"heading": heading, "explanation": _("The app shows what is current near you.")}
    response = _render_page(request, "share/unavailable.html", context, HTTPStatus.GONE)
    # Browsers may cache a 410 indefinitely, but an editor can reinstate the entry.
    response["Cache-Control"] = "no-cache"
    return response


def _render_entry(request: HttpRequest, page: SharePage) -> HttpResponse:
    context = {"page": page, "structured_data": _encode_structured_data(page)}
    return _render_page(request, "share/entry.html", context, HTTPStatus.OK)


def _render_page(
    request: HttpRequest, template_name: str, context: dict[str, Any], status: HTTPStatus
) -> HttpResponse:
    store_urls = {
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
    }
    return render(request, template_name, context | store_urls, status=status)


def _encode_structured_data(page: SharePage) -> SafeString:
    data = {
        "@context": "https://schema.org",
        "name": page.title,
        "url": page.url,
        "image": page.preview_image_url,
        **page.schema,
    }
    # Only "<" can end a script element. Django's json_script cannot set the JSON-LD type.
    return mark_safe(json.dumps(data, cls=DjangoJSONEncoder).replace("<", "\\u003C"))
