from datetime import date, datetime

import pytest

from ringsum.core.days import BERLIN
from ringsum.events.models import Event
from ringsum.events.recurrence import Frequency, Recurrence, get_period_on_day, list_repeat_days


@pytest.mark.parametrize(
    ("frequency", "first_day", "last_day", "expected_days"),
    [
        ("daily", "2027-05-08", "2027-05-10", ["2027-05-09", "2027-05-10"]),
        ("weekly", "2027-05-08", "2027-05-22", ["2027-05-15", "2027-05-22"]),
        ("biweekly", "2027-05-08", "2027-06-04", ["2027-05-22"]),
        ("monthly_by_date", "2027-01-15", "2027-03-31", ["2027-02-15", "2027-03-15"]),
        ("monthly_by_date", "2027-01-31", "2027-03-31", ["2027-02-28", "2027-03-31"]),
        ("monthly_by_weekday", "2027-01-14", "2027-03-31", ["2027-02-11", "2027-03-11"]),
        ("monthly_by_last_weekday", "2027-02-26", "2027-04-30", ["2027-03-26", "2027-04-30"]),
    ],
)
def test_rule_yields_its_days(frequency, first_day, last_day, expected_days):
    recurrence = Recurrence(Frequency(frequency), date.fromisoformat(last_day))

    days = list_repeat_days(date.fromisoformat(first_day), recurrence)

    assert [day.isoformat() for day in days] == expected_days


@pytest.mark.parametrize(
    ("start", "end", "day", "expected_period"),
    [
        ("03-20T22:00", "03-21T05:00", "03-27", ("27 22:00+0100", "28 05:00+0200")),
        ("03-21T00:00", "03-22T00:00", "03-28", ("28 00:00+0100", "29 00:00+0200")),
        ("03-21T02:30", "03-21T03:00", "03-28", ("28 03:30+0200", "28 04:00+0200")),
        ("10-24T02:30", "10-24T04:00", "10-31", ("31 02:30+0200", "31 04:00+0100")),
    ],
)
def test_period_on_the_day_of_a_clock_change(start, end, day, expected_period):
    event = Event(
        starts_at=datetime.fromisoformat(f"2027-{start}").replace(tzinfo=BERLIN),
        ends_at=datetime.fromisoformat(f"2027-{end}").replace(tzinfo=BERLIN),
    )

    period = get_period_on_day(event, date.fromisoformat(f"2027-{day}"))

    assert tuple(f"{time.astimezone(BERLIN):%d %H:%M%z}" for time in period) == expected_period
