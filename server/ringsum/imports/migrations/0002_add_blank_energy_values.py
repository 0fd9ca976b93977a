"""Without an applied value, an import takes a listing's blank energy field for an editor's."""

from typing import Any

from django.db import migrations

BLANK_VALUES = {
    "energy_certificate_type": "",
    "energy_issued_on": None,
    "final_energy": None,
    "primary_energy": None,
    "heating_source": "",
    "construction_year": None,
    "energy_class": "",
}


def add_blank_energy_values(apps: Any, schema_editor: Any) -> None:
    manager = apps.get_model("imports", "ImportEntry").objects
    entries = list(manager.filter(source__kind="housing"))
    for entry in entries:
        entry.upstream_values = BLANK_VALUES | entry.upstream_values
        entry.applied_values = BLANK_VALUES | entry.applied_values
    manager.bulk_update(entries, ["upstream_values", "applied_values"], batch_size=1000)


class Migration(migrations.Migration):
    dependencies = [("imports", "0001_initial")]

    operations = [migrations.RunPython(add_blank_energy_values, migrations.RunPython.noop)]
