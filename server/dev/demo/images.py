from collections import defaultdict
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context
from uuid import UUID

from django.core.files.storage import default_storage

from dev.demo.records import build_id
from dev.demo.rendering import build_svg, render_svg
from ringsum.media.models import Image
from ringsum.media.services import store_image


class ImageRegistry:
    """Returns image ids immediately, and renders the missing images in one parallel batch.

    Foreign keys are checked at commit, so call `store_missing_images` in the same transaction
    that saves the rows which refer to the ids.
    """

    def __init__(self) -> None:
        self._svg_by_id: dict[UUID, str] = {}

    def register_image(self, name: str, *, owner_id: UUID | None = None) -> UUID:
        """Return the id for "scene/palette". An `owner_id` gets a copy that nothing shares."""
        svg = build_svg(name)
        # Clients cache images as immutable, so an edited illustration needs a new id.
        image_id = build_id("image", owner_id, svg)
        self._svg_by_id[image_id] = svg
        return image_id

    def store_missing_images(self) -> None:
        stored_images = Image.objects.in_bulk(self._svg_by_id)
        missing_ids_by_svg = defaultdict(list)
        for image_id, svg in self._svg_by_id.items():
            if image_id not in stored_images or not _has_files(stored_images[image_id]):
                missing_ids_by_svg[svg].append(image_id)

        # Forked workers would inherit the open database connection.
        with ProcessPoolExecutor(mp_context=get_context("spawn")) as executor:
            encoded_images = executor.map(render_svg, missing_ids_by_svg)
            for encoded, image_ids in zip(encoded_images, missing_ids_by_svg.values(), strict=True):
                for image_id in image_ids:
                    store_image(encoded, image_id=image_id)


def _has_files(image: Image) -> bool:
    return all(default_storage.exists(str(file)) for file in (image.file, image.thumbnail))
