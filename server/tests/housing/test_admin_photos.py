import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from ringsum.housing.services import set_listing_photos
from tests.admin_forms import edit_instance
from tests.factories.housing import HousingListingFactory
from tests.factories.media import ImageFactory, build_image_file
from tests.responses import get_admin_form_errors


@pytest.fixture
def listing(db):
    listing = HousingListingFactory()
    set_listing_photos({listing.id: [image.id for image in ImageFactory.create_batch(3)]})
    return listing


def test_new_photos_sort_last(editor_client, listing):
    previous_images = listing.images

    edit_instance(editor_client, listing, photo_uploads=[build_image_file(), build_image_file()])

    assert (listing.images[:3], len(listing.images)) == (previous_images, 5)


def test_photos_are_reordered_and_removed(editor_client, listing):
    first, _second, third = listing.images

    edit_instance(editor_client, listing, image_ids=[third.id, first.id])

    assert listing.images == [third, first]


def test_unreadable_photo_is_named(editor_client, listing):
    files = [build_image_file(), SimpleUploadedFile("plan.jpg", b"text")]

    errors = get_admin_form_errors(edit_instance(editor_client, listing, photo_uploads=files))

    assert errors["photo_uploads"][0].startswith("plan.jpg: The file is not a readable image")
