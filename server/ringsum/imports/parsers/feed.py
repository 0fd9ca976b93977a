"""Reads RSS and Atom feeds."""

import re
from collections import Counter
from datetime import UTC, datetime, timedelta
from io import BytesIO
from typing import Any

from bs4 import BeautifulSoup
from django.utils import timezone
from django.utils.translation import gettext_noop
from feedparser.api import parse as parse_document

from ringsum.core.days import VALID_YEARS
from ringsum.imports.limits import MAX_TEASER_LENGTH, MAX_TITLE_LENGTH
from ringsum.imports.parsers.markup import convert_to_plain_text
from ringsum.imports.parsers.text import (
    build_key,
    clean_line,
    describe_error,
    is_web_url,
    truncate_text,
)
from ringsum.imports.problems import ImportRefusedError, Problem, check_record_count
from ringsum.imports.records import ArticleRecord, ParseResult

FeedItem = dict[str, Any]
MAX_CLOCK_SKEW = timedelta(days=1)
TRACKING_PIXEL_SIZES = {"0", "1"}
# feedparser reads these zones as UTC.
UTC_OFFSET_HOURS = {"CET": 1, "MEZ": 1, "CEST": 2, "MESZ": 2}
ZONE_ABBREVIATION = re.compile(rf":\d\d ({'|'.join(UTC_OFFSET_HOURS)})$")


def parse_feed(content: bytes, *, base_url: str = "") -> ParseResult[ArticleRecord]:
    """Return one record per article. Relative links are resolved against `base_url`."""
    check_record_count(content.count(b"</item>") + content.count(b"</entry>"))
    try:
        # A stream, because feedparser tries to open a bytes argument as a path.
        feed = parse_document(BytesIO(content), response_headers={"content-location": base_url})
    except (ValueError, OverflowError) as error:
        raise ImportRefusedError(
            gettext_noop("The feed is damaged (%(detail)s)."), detail=describe_error(error)
        ) from error
    if not feed.get("version"):
        raise ImportRefusedError(gettext_noop("This is not an RSS or Atom feed."))
    check_record_count(len(feed.entries))

    result: ParseResult[ArticleRecord] = ParseResult()
    items_by_identity: dict[tuple[str, str], FeedItem] = {}
    for item in feed.entries:
        title = read_text(item.get("title", ""))
        link = clean_line(item.get("link", "")).replace(" ", "%20")
        if title:
            items_by_identity.setdefault((title, link), item)
        else:
            result.problems.append(Problem(gettext_noop("The title is missing."), title=link[:200]))

    link_counts = Counter(link for _, link in items_by_identity)
    guid_counts = Counter(item.get("id") for item in items_by_identity.values())
    for (title, link), item in items_by_identity.items():
        # The link identifies an article: publishers change guids with headlines, or reuse one.
        unique_guid = item.get("id") if guid_counts[item.get("id")] == 1 else None
        has_unique_link = bool(link) and link_counts[link] == 1
        published_at = read_publication_time(item)
        result.records.append(
            ArticleRecord(
                key=build_key(link) if has_unique_link else build_key(link, unique_guid or title),
                # With the date, because some feeds number their items by position.
                fallback_key=build_key(unique_guid, published_at)
                if unique_guid and published_at
                else "",
                title=truncate_text(title, MAX_TITLE_LENGTH),
                teaser=truncate_text(read_text(item.get("summary", "")), MAX_TEASER_LENGTH),
                source_url=link if is_web_url(link) else "",
                published_at=published_at,
                image_urls=read_image_urls(item),
            )
        )
    return result


def read_text(markup: str) -> str:
    return clean_line(convert_to_plain_text(markup))


def read_publication_time(item: FeedItem) -> datetime | None:
    """Ignore placeholder dates, and future ones that would pin the article to the top of News."""
    # A plain dict, because feedparser warns when a missing "updated" is looked up.
    values = dict(item.items())
    for name in ("published", "updated"):
        parsed = values.get(f"{name}_parsed")
        if parsed and parsed.tm_year in VALID_YEARS:
            year, month, day, hour, minute, second = parsed[:6]
            instant = datetime(year, month, day, hour, minute, min(second, 59), tzinfo=UTC)
            if zone := ZONE_ABBREVIATION.search(values[name]):
                instant -= timedelta(hours=UTC_OFFSET_HOURS[zone[1]])
            if instant <= timezone.now() + MAX_CLOCK_SKEW:
                return instant
    return None


def read_image_urls(item: FeedItem) -> tuple[str, ...]:
    attachments = [
        *item.get("media_content", []),
        *item.get("enclosures", []),
        *item.get("media_thumbnail", []),
    ]
    urls = [
        attachment.get("url") or attachment.get("href", "")
        for attachment in attachments
        if (attachment.get("type") or attachment.get("medium") or "image").startswith("image")
    ]
    markup = item.get("summary", "") + "".join(part.value for part in item.get("content", []))
    if not urls and "<img" in markup:
        urls = [
            str(image.get("src", ""))
            for image in BeautifulSoup(markup, "html.parser").find_all("img")
            if not {str(image.get("width")), str(image.get("height"))} & TRACKING_PIXEL_SIZES
        ]
    return tuple(filter(is_web_url, urls))[:1]
