from io import BytesIO

import factory
import PIL.Image

from ringsum.media.services import create_image


def build_image_file(size=(80, 60), image_format="JPEG", mode="RGB", color="blue", **options):
    file = BytesIO()
    PIL.Image.new(mode, size, color).save(file, image_format, **options)
    file.name = f"picture.{image_format.lower()}"
    file.seek(0)
    return file


class ImageFactory(factory.Factory):
    class Meta:
        model = create_image

    source = factory.LazyFunction(build_image_file)
