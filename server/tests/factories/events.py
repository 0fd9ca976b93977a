from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from ringsum.events.models import Event, EventCategory, Venue
from tests.factories.core import CityFactory, ContentEntryFactory


class VenueFactory(DjangoModelFactory):
    class Meta:
        model = Venue

    name = "Isarhalle"
    address = "Uferweg 3, 80469 München"
    city = factory.SubFactory(CityFactory)
    lat = 48.1291
    lon = 11.5802


class EventFactory(ContentEntryFactory):
    class Meta:
        model = Event

    title = "Jazz am Fluss"
    category = EventCategory.CONCERT
    venue = factory.SubFactory(VenueFactory)
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=1))
