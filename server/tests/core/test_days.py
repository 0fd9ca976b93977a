from datetime import UTC, date, datetime, timedelta

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from ringsum.core.days import get_berlin_date, get_day_end, get_day_start
from ringsum.core.serializers import MAX_DATE, MIN_DATE

property_settings = settings(max_examples=300)
days = st.dates(MIN_DATE, MAX_DATE)


def get_utc_bounds(day):
    return get_day_start(day).astimezone(UTC), get_day_end(day).astimezone(UTC)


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


@property_settings
@given(days)
@example(date(2027, 3, 28))
@example(date(2027, 10, 31))
def test_day_includes_its_start_and_excludes_its_end(day):
    start, end = get_utc_bounds(day)
    instants = [start - timedelta.resolution, start, end - timedelta.resolution, end]

    assert [(get_berlin_date(instant) - day).days for instant in instants] == [-1, 0, 0, 1]


@property_settings
@given(days, st.timedeltas(timedelta(0), timedelta(days=1)), st.timezones())
def test_instant_in_any_time_zone_is_within_the_bounds_of_its_date(day, offset, time_zone):
    instant = datetime(day.year, day.month, day.day, tzinfo=UTC) + offset

    start, end = get_utc_bounds(get_berlin_date(instant.astimezone(time_zone)))

    assert start <= instant < end


@property_settings
@given(st.integers(MIN_DATE.year, MAX_DATE.year), st.sampled_from([3, 10]), st.integers(18, 31))
def test_only_the_last_sundays_of_march_and_october_differ_from_24_hours(year, month, day_number):
    day = date(year, month, day_number)
    is_last_sunday = day.isoweekday() == 7 and day_number > 24
    start, end = get_utc_bounds(day)

    assert end - start == timedelta(hours={3: 23, 10: 25}[month] if is_last_sunday else 24)
