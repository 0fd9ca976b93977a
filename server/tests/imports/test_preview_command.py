import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from tests.imports.builders import LISTING_CELLS, build_csv

pytestmark = pytest.mark.usefixtures("cities")


def test_preview_command_prints_api_field_names(tmp_path):
    (tmp_path / "flats.csv").write_bytes(build_csv(LISTING_CELLS))
    output = StringIO()

    call_command("preview_import", "housing", tmp_path / "flats.csv", stdout=output)

    [record] = json.loads(output.getvalue())
    assert (record["cityId"], record["rentTotal"], record["deposit"]) == ("muenchen", 1050, None)


def test_preview_command_nests_the_energy_certificate_as_the_api_does(tmp_path):
    cells = {"Energieausweis": "Bedarfsausweis", "Energieklasse": "C"}
    (tmp_path / "flats.csv").write_bytes(build_csv(LISTING_CELLS, cells))
    output = StringIO()

    call_command("preview_import", "housing", tmp_path / "flats.csv", stdout=output)

    assert json.loads(output.getvalue())[0]["energyCertificate"] == {
        "type": "demand",
        "issuedOn": None,
        "finalEnergy": None,
        "primaryEnergy": None,
        "heatingSource": None,
        "constructionYear": None,
        "energyClass": "C",
    }


def test_preview_command_fails_with_the_invalid_cells(tmp_path):
    (tmp_path / "flats.csv").write_bytes(build_csv(LISTING_CELLS, {"Zimmer": ""}))

    with pytest.raises(CommandError, match="Row 2, column “Zimmer”: A value is required"):
        call_command("preview_import", "housing", tmp_path / "flats.csv", stdout=StringIO())
