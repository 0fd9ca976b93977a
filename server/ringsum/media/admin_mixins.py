from typing import Any

from django.contrib import admin
from django.utils.html import format_html
from django.utils.translation import gettext_lazy as _

from ringsum.media.models import Image

IMAGE_FIELDSET: Any = (_("Image"), {"fields": ["show_preview", "image_upload", "remove_image"]})


def render_thumbnail(image: Image | None, *, height: int) -> str:
    if image is None:
        return format_html('<span class="ringsum-no-image" style="height: {}px"></span>', height)
    return format_html(
        '<img src="{}" alt="" loading="lazy" class="rounded-default"'
        ' style="height: {}px; aspect-ratio: 3 / 2; max-width: none; object-fit: cover">',
        image.thumbnail_url,
        height,
    )


class ImagePreviewMixin:
    """Read-only admin columns for a model with an `image` attribute."""

    @admin.display(description="")
    def show_thumbnail(self, instance: Any) -> str:
        return render_thumbnail(instance.image, height=40)

    @admin.display(description=_("preview"))
    def show_preview(self, instance: Any) -> str:
        return render_thumbnail(instance.image, height=120)
