"""The content of a share page, in the one shape that share/entry.html renders."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple
from urllib.parse import urljoin

from django.conf import settings
from django.templatetags.static import static
from django.urls import reverse

from ringsum.core.models import ContentEntry
from ringsum.media.models import Image


class Fact(NamedTuple):
    label: str
    value: str
    detail: str = ""


class Link(NamedTuple):
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class SharePage:
    url: str
    app_path: str
    title: str
    # The line below the title in a messenger's link preview.
    summary: str
    badge: str
    images: Sequence[Image]
    facts: Sequence[Fact]
    links: Sequence[Link]
    # schema.org properties other than name, url and image.
    schema: dict[str, Any]
    # An EventCategory value, which colours the badge and the cover.
    category: str = ""
    text: str = ""
    notice: str = ""

    @property
    def preview_image_url(self) -> str:
        image_url = self.images[0].url if self.images else static("share/preview.png")
        return urljoin(settings.PUBLIC_URL, image_url)


def build_share_url(route_name: str, entry: ContentEntry) -> str:
    return settings.PUBLIC_URL + reverse(route_name, args=[entry.id])


def filter_https_links(*links: Link) -> list[Link]:
    return [link for link in links if link.url.lower().startswith("https://")]
