import factory
from factory.django import DjangoModelFactory

from ringsum.core.content import save_entries
from ringsum.core.models import City


class CityFactory(DjangoModelFactory):
    """Returns the existing city with this id, such as one from the data migration."""

    class Meta:
        model = City
        django_get_or_create = ["id"]

    id = "muenchen"
    name = factory.LazyAttribute(lambda city: city.id.replace("ue", "ü").title())
    lat = 48.1374
    lon = 11.5755


class ContentEntryFactory(DjangoModelFactory):
    """Saves through the write path, so derived fields and receivers behave as in production."""

    class Meta:
        abstract = True

    @classmethod
    def _create(cls, model_class, **fields):
        entry = model_class(**fields)
        save_entries([entry])
        return entry
