import factory
from factory.django import DjangoModelFactory

from ringsum.feed.models import Post, PostPhoto
from tests.factories.accounts import UserFactory
from tests.factories.core import CityFactory
from tests.factories.media import ImageFactory


class PostFactory(DjangoModelFactory):
    class Meta:
        model = Post

    author = factory.SubFactory(UserFactory)
    city = factory.SubFactory(CityFactory)
    text = "Sunset at the Isar"


class PostPhotoFactory(DjangoModelFactory):
    """An upload. With `post`, it is attached and belongs to the post's author."""

    class Meta:
        model = PostPhoto

    image = factory.SubFactory(ImageFactory)
    post = None
    uploader = factory.LazyAttribute(
        lambda photo: photo.post.author if photo.post else UserFactory()
    )
