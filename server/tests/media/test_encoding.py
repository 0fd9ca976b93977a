from io import BytesIO

import pytest
from django.core.exceptions import ValidationError
from PIL import ExifTags, Image, ImageCms

from ringsum.media.encoding import encode_image
from tests.factories.media import build_image_file

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def decode_jpeg(content):
    return Image.open(BytesIO(content), formats=["JPEG"])


def test_rotated_photo_with_gps_is_upright_and_without_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 8.0, 14.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    photo = build_image_file((80, 60), exif=exif, comment="home", xmp=b"<x/>", icc_profile=profile)

    encoded = encode_image(photo)

    for content in (encoded.full_jpeg, encoded.thumbnail_jpeg):
        image = decode_jpeg(content)
        assert image.size == (60, 80)
        assert [marker for marker, _ in image.applist] == ["APP0"]


def test_large_image_is_downscaled_to_full_and_list_size():
    encoded = encode_image(build_image_file((4096, 2048)))

    assert (encoded.width, encoded.height) == (2048, 1024)
    assert decode_jpeg(encoded.thumbnail_jpeg).size == (640, 320)


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_pixel"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("PNG", "I;16", 32768, (128, 128, 128)),
        ("PNG", "P", (0, 0, 0), (0, 0, 0)),
        ("JPEG", "CMYK", (0, 0, 0, 255), (0, 0, 0)),
    ],
)
def test_color_modes_are_converted_to_rgb(image_format, mode, color, expected_pixel):
    encoded = encode_image(build_image_file(image_format=image_format, mode=mode, color=color))

    assert decode_jpeg(encoded.full_jpeg).getpixel((0, 0)) == expected_pixel


def test_photo_with_an_unreadable_color_profile_is_accepted():
    assert encode_image(build_image_file(icc_profile=b"damaged")).width == 80


@pytest.mark.parametrize(
    ("build_file", "expected_code"),
    [
        (lambda: BytesIO(HEIC_HEADER), "invalid_image"),
        (lambda: build_image_file(image_format="GIF"), "invalid_image"),
        (lambda: BytesIO(build_image_file((800, 600)).read(1000)), "invalid_image"),
        (lambda: BytesIO(bytes(10 * 1024 * 1024 + 1)), "file_too_large"),
        (lambda: build_image_file((8000, 7000), "PNG", mode="1", color=0), "too_many_pixels"),
    ],
    ids=["heic", "gif", "truncated", "over 10 MB", "56 megapixels"],
)
def test_unacceptable_file_is_rejected_with_its_cause(build_file, expected_code):
    with pytest.raises(ValidationError) as error:
        encode_image(build_file())

    assert error.value.code == expected_code
