from datetime import timedelta
from io import BytesIO

import PIL.Image
import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import ExifTags
from rest_framework.test import APIClient

from ringsum.feed.models import PostPhoto
from ringsum.feed.tasks import purge_expired_records
from ringsum.feed.views import UPLOADS_PER_MEMBER
from tests.factories.accounts import UserFactory
from tests.factories.feed import PostFactory, PostPhotoFactory
from tests.factories.media import build_image_file
from tests.members import build_member_client
from tests.responses import get_error, get_field_error_codes
from tests.storage import list_media_files
from tests.transactions import run_commit_hooks

pytestmark = pytest.mark.django_db


def upload_photo(file, user=None):
    return build_member_client(user).post("/media", {"file": file}, format="multipart")


def download_image(url):
    return PIL.Image.open(BytesIO(b"".join(APIClient().get(url).streaming_content)))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_upload_stores_full_and_list_size(image_format):
    photo = upload_photo(build_image_file((2560, 1280), image_format)).json()

    assert download_image(photo["url"]).size == (2048, 1024)
    assert download_image(photo["thumbnailUrl"]).size == (640, 320)


def test_upload_is_rotated_upright_and_loses_metadata():
    exif = PIL.Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {1: "N", 2: (48.0, 8.0, 14.0)}

    image = download_image(upload_photo(build_image_file((80, 60), exif=exif)).json()["url"])

    assert (image.size, dict(image.getexif())) == ((60, 80), {})


def test_upload_with_malformed_exif_tag_is_rotated_upright():
    exif = PIL.Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Renumbers the text tag Make to XResolution, which must be a rational number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")

    photo = upload_photo(build_image_file((80, 60), exif=malformed_exif, dpi=(72, 72))).json()

    assert (photo["width"], photo["height"]) == (60, 80)


@pytest.mark.filterwarnings("ignore:.*tag 274:UserWarning:PIL.TiffImagePlugin")
def test_upload_with_unreadable_orientation_is_not_rotated():
    exif = PIL.Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    # Changes the tag's type from SHORT to RATIONAL, whose value would lie outside the block.
    malformed_exif = exif.tobytes().replace(b"\x01\x12\x00\x03", b"\x01\x12\x00\x05")

    photo = upload_photo(build_image_file((80, 60), exif=malformed_exif, dpi=(72, 72))).json()

    assert (photo["width"], photo["height"]) == (80, 60)


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"<svg/>", "invalid_image"),
        (lambda: build_image_file(image_format="GIF").read(), "invalid_image"),
        (lambda: build_image_file((8000, 8000), "PNG", "1", 0).read(), "too_many_pixels"),
        (lambda: bytes(10 * 1024 * 1024 + 1), "file_too_large"),
        (lambda: bytes(11 * 1024 * 1024), "file_too_large"),
        (lambda: b"", "empty"),
    ],
)
def test_upload_checks_bytes_and_not_name(build_content, expected_code):
    response = upload_photo(SimpleUploadedFile("photo.jpg", build_content(), "image/jpeg"))

    assert get_field_error_codes(response) == {"file": expected_code}
    assert list_media_files() == []


def test_upload_gets_503_while_storage_is_unavailable(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "not-a-directory"
    settings.MEDIA_ROOT.touch()

    assert get_error(upload_photo(build_image_file())) == (503, "unavailable")


def test_uploads_are_limited_to_60_an_hour():
    user = UserFactory()
    for _ in range(59):
        UPLOADS_PER_MEMBER.consume(user.id)

    assert [upload_photo(build_image_file(), user).status_code for _ in range(2)] == [201, 429]


def test_suspended_member_cannot_upload():
    response = upload_photo(build_image_file(), UserFactory(suspended_at=timezone.now()))

    assert get_error(response) == (403, "account_suspended")


def test_purge_deletes_only_old_unattached_uploads():
    expired_at = timezone.now() - timedelta(hours=25)
    PostPhotoFactory(created_at=expired_at)
    kept_photos = {PostPhotoFactory(), PostPhotoFactory(created_at=expired_at, post=PostFactory())}

    with run_commit_hooks():
        purge_expired_records()

    assert set(PostPhoto.objects.all()) == kept_photos
    assert len(list_media_files()) == 4
