from datetime import UTC, date, datetime

import pytest

from ringsum.core.days import get_berlin_date, get_day_end, get_day_start


@pytest.mark.parametrize(
    ("day", "expected_start", "expected_end"),
    [
        (date(2027, 3, 28), "2027-03-27T23:00:00+00:00", "2027-03-28T22:00:00+00:00"),
        (date(2027, 10, 31), "2027-10-30T22:00:00+00:00", "2027-10-31T23:00:00+00:00"),
    ],
)
def test_day_bounds_follow_clock_changes(day, expected_start, expected_end):
    assert get_day_start(day).astimezone(UTC).isoformat() == expected_start
    assert get_day_end(day).astimezone(UTC).isoformat() == expected_end


def test_thursday_at_one_in_summer_is_thursday_although_utc_is_wednesday():
    assert get_berlin_date(datetime(2027, 6, 30, 23, tzinfo=UTC)) == date(2027, 7, 1)
