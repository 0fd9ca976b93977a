"""Validation and re-encoding of untrusted image bytes."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from PIL import ExifTags, Image, ImageCms, ImageOps

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_MEGAPIXELS = 50
FULL_SIZE = (2048, 2048)
THUMBNAIL_SIZE = (640, 640)
JPEG_QUALITY = 82

PHOTO_FORMATS = ("JPEG", "PNG")
EDITORIAL_FORMATS = (*PHOTO_FORMATS, "WEBP", "GIF")


@dataclass(frozen=True)
class EncodedImage:
    full_jpeg: bytes
    thumbnail_jpeg: bytes
    width: int
    height: int


def encode_image(source: IO[bytes], *, formats: Sequence[str] = PHOTO_FORMATS) -> EncodedImage:
    """Return `source` as upright sRGB JPEGs without metadata.

    Raises ValidationError with the code file_too_large, too_many_pixels or invalid_image.
    """
    content = source.read(MAX_FILE_BYTES + 1)
    validate_file_size(len(content))
    try:
        full = _decode_image(content, formats)
    except Image.DecompressionBombError:
        raise ValidationError(
            _("The image has more than %(limit)d megapixels.") % {"limit": MAX_MEGAPIXELS},
            code="too_many_pixels",
        ) from None
    except (OSError, SyntaxError, ValueError):
        raise ValidationError(
            _("The file is not a readable image (%(formats)s).") % {"formats": ", ".join(formats)},
            code="invalid_image",
        ) from None
    thumbnail = full.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return EncodedImage(_encode_jpeg(full), _encode_jpeg(thumbnail), full.width, full.height)


def validate_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise ValidationError(
            _("The image is larger than %(limit)d MB.") % {"limit": MAX_FILE_MEGABYTES},
            code="file_too_large",
        )


def _decode_image(content: bytes, formats: Sequence[str]) -> Image.Image:
    with Image.open(BytesIO(content), formats=list(formats)) as original:
        if original.width * original.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"size {original.size} exceeds MAX_MEGAPIXELS")
        # Lets the JPEG decoder downscale, which bounds memory for large photos.
        original.draft(None, FULL_SIZE)
        orientation = _read_orientation(original)
        image = _convert_to_rgba(original)
    image.thumbnail(FULL_SIZE)
    # A new canvas has no metadata, and turns transparent pixels white.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    # Transposing `original` would rewrite all its EXIF tags, which raises on a malformed one.
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(canvas, in_place=True)
    return canvas


def _read_orientation(image: Image.Image) -> object:
    try:
        return image.getexif().get(ExifTags.Base.Orientation)
    except IndexError:  # Pillow raises it if the tag's value lies outside the EXIF block.
        return None


def _convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow clips 16-bit values in a conversion instead of scaling them.
        image = image.point(lambda value: value / 256)
    elif (profile := image.info.get("icc_profile")) and image.mode in {"RGB", "RGBA"}:
        # Like browsers, treat the pixels as sRGB if the profile is unreadable.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(
                image, BytesIO(profile), ImageCms.createProfile("sRGB"), inPlace=True
            )
    return image.convert("RGBA")


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True, progressive=True)
    return output.getvalue()
