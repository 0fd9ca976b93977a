from datetime import date
from decimal import Decimal
from importlib import import_module

import pytest
from django.apps import apps

from ringsum.core.content import update_entries
from ringsum.housing.models import HousingListing
from ringsum.imports.models import ImportEntry
from ringsum.imports.selectors import list_duplicate_entries
from ringsum.imports.services.review import resolve_duplicate
from tests.imports.builders import LISTING_CELLS, build_csv, import_file, parse_listing

pytestmark = pytest.mark.usefixtures("cities")

ENERGY_CELLS = {
    "Energieausweis": "Verbrauchsausweis",
    "Ausstellungsdatum": "03.06.2021",
    "Endenergie": "28,5 kWh/(m²·a)",
    "Primärenergie": "41",
    "Energieträger": "Fernwärme",
    "Baujahr": "2019",
    "Energieklasse": "a+",
}
EXPECTED_VALUES = {
    "energy_certificate_type": "consumption",
    "energy_issued_on": date(2021, 6, 3),
    "final_energy": Decimal("28.5"),
    "primary_energy": Decimal(41),
    "heating_source": "Fernwärme",
    "construction_year": 2019,
    "energy_class": "A+",
}


def import_listing(cells, **options):
    return import_file("housing", build_csv(LISTING_CELLS, cells), **options)


def get_energy_values():
    return HousingListing.objects.values(*EXPECTED_VALUES).get()


def test_listing_gets_its_energy_certificate():
    import_listing(ENERGY_CELLS)

    assert get_energy_values() == EXPECTED_VALUES


def test_reimport_changes_nothing():
    import_listing(ENERGY_CELLS)

    assert import_listing(ENERGY_CELLS).counts == {"unchanged": 1}


@pytest.mark.parametrize(
    "header",
    ["Endenergie in kWh/(m²·a)", "Endenergiebedarf (kWh/(m²a))", "Final energy [kWh/m2a]"],
)
def test_unit_in_the_header_is_ignored(header):
    [record] = parse_listing({"Energieausweis": "Bedarf", header: "95"}).records

    assert record.final_energy == 95


@pytest.mark.parametrize(
    ("column", "text", "cause"),
    [
        ("Energieausweis", "ja", "“ja” is unknown. Use one of: Bedarfsausweis"),
        ("Energieausweis", "", "Energy data needs the type of certificate"),
        ("Energieklasse", "A++", "“A++” is unknown. Use one of: A+, A, B"),
        ("Baujahr", "72", "“72” is not between 1000 and 2100."),
        ("Endenergie", "12.500 kWh", "“12.500” is not between 0 and 2000."),
    ],
)
def test_invalid_cell_names_column_and_cause(column, text, cause):
    [problem] = parse_listing(ENERGY_CELLS | {column: text}).problems

    assert str(problem).startswith(f"Row 2, column “{column}”: {cause}")


def test_energy_class_without_a_certificate_column_is_reported():
    [problem] = parse_listing({"Energieklasse": "B"}).problems

    assert problem.column == "Energieausweis"


def test_construction_year_without_a_certificate_column_is_ignored():
    result = parse_listing({"Baujahr": "1972"})

    assert (len(result.records), result.ignored_columns) == (1, ["Baujahr"])


def test_editors_certificate_is_not_mixed_with_upstream_values():
    import_listing({})
    update_entries(HousingListing.objects.all(), energy_certificate_type="exempt")

    import_listing(ENERGY_CELLS)

    values = get_energy_values()
    assert (values["energy_certificate_type"], values["energy_class"]) == ("exempt", "")


@pytest.mark.parametrize(
    ("existing_cells", "expected_values"),
    [({}, ("consumption", "A+")), ({"Energieausweis": "Bedarf"}, ("demand", ""))],
)
def test_merge_copies_the_certificate_only_to_a_listing_without_one(
    existing_cells, expected_values
):
    import_listing(existing_cells)
    import_listing(ENERGY_CELLS, sender_name="Portal")

    resolve_duplicate(list_duplicate_entries().get(), "merged")

    values = get_energy_values()
    assert (values["energy_certificate_type"], values["energy_class"]) == expected_values


def test_entry_without_applied_energy_values_is_updated_after_the_migration():
    import_listing({})
    entry = ImportEntry.objects.get()
    for name in EXPECTED_VALUES:
        del entry.applied_values[name]
    entry.save()
    migration = import_module("ringsum.imports.migrations.0002_add_blank_energy_values")

    migration.add_blank_energy_values(apps, None)
    import_listing(ENERGY_CELLS)

    assert get_energy_values() == EXPECTED_VALUES
