from datetime import date

import factory

from ringsum.housing.models import HousingListing, HousingType
from tests.factories.core import CityFactory, ContentEntryFactory


class HousingListingFactory(ContentEntryFactory):
    class Meta:
        model = HousingListing

    type = HousingType.FLAT
    city = factory.SubFactory(CityFactory)
    district = "Sendling"
    rent_base = 750
    rent_extras = 150
    size_sqm = 45
    rooms = 2
    available_from = date(2027, 3, 1)
    provider_url = factory.Sequence(lambda index: f"https://example.org/flats/{index}")
