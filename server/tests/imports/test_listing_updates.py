from datetime import timedelta

import pytest

from tests.imports.builders import LISTING_CELLS, build_csv, import_file

pytestmark = pytest.mark.usefixtures("cities")


def test_listing_that_is_available_now_is_unchanged_on_the_next_day(time_machine):
    content = build_csv(LISTING_CELLS, {"Frei ab": "sofort"})
    import_file("housing", content)
    time_machine.shift(timedelta(days=1))

    assert import_file("housing", content).counts == {"unchanged": 1}
