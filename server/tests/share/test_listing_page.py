from datetime import date
from decimal import Decimal

import pytest

from tests.factories.housing import HousingListingFactory
from tests.share.documents import get_facts, get_structured_data


def test_listing_page_shows_monthly_total_and_split_in_german(fetch_document):
    listing = HousingListingFactory(rent_base=1100, rooms=Decimal("2.5"), deposit=3300)

    assert get_facts(fetch_document(f"/share/housing/{listing.id}", language="de")) == {
        "Miete": ["1.250\xa0€ warm im Monat", "1.100\xa0€ kalt + 150\xa0€ Nebenkosten"],
        "Größe": ["45 m² · 2,5 Zimmer"],
        "Einzug": ["Sofort"],
        "Mietdauer": ["Unbefristet"],
        "Kaution": ["3.300\xa0€"],
    }


@pytest.mark.parametrize(
    ("min_months", "max_months", "expected"),
    [
        (2, 6, "2 to 6 months"),
        (3, 3, "3 months"),
        (1, None, "At least 1 month"),
        (None, 12, "Up to 12 months"),
    ],
)
def test_listing_page_shows_term(fetch_document, min_months, max_months, expected):
    listing = HousingListingFactory(min_months=min_months, max_months=max_months)

    assert get_facts(fetch_document(f"/share/housing/{listing.id}"))["Term"] == [expected]


def test_listing_page_shows_energy_data(fetch_document):
    listing = HousingListingFactory(
        energy_certificate_type="demand",
        energy_class="C",
        final_energy=92,
        primary_energy=110,
        construction_year=1998,
        energy_issued_on=date(2024, 5, 14),
    )

    assert get_facts(fetch_document(f"/share/housing/{listing.id}", language="de"))["Energie"] == [
        "Bedarfsausweis",
        "Klasse C, Endenergie 92 kWh/(m²·a), Primärenergie 110 kWh/(m²·a), Baujahr 1998,"
        " ausgestellt am 14. Mai 2024",
    ]


def test_structured_data_has_total_rent(fetch_document):
    data = get_structured_data(fetch_document(f"/share/housing/{HousingListingFactory().id}"))

    assert data["offers"]["priceSpecification"]["price"] == 900
