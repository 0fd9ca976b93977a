import re
from datetime import date, datetime

import pytest

from ringsum.core.content import update_entries
from ringsum.core.days import BERLIN
from ringsum.events.models import Event
from ringsum.events.series import repeat_event
from tests.admin_forms import edit_instance, get_admin_url, read_form_data
from tests.factories.events import EventFactory
from tests.factories.media import ImageFactory


def build_instant(text):
    return datetime.fromisoformat(text).replace(tzinfo=BERLIN)


def list_values(name):
    return list(Event.objects.order_by("starts_at").values_list(name, flat=True))


def list_starts():
    return [f"{start.astimezone(BERLIN):%a %d.%m. %H:%M}" for start in list_values("starts_at")]


def repeat_in_admin(client, event, **rule):
    url = get_admin_url(event, "repeat")
    previewed_days = client.get(url, rule).context["days"]
    return client.post(url, {"days": previewed_days, **rule})


@pytest.fixture
def weekly_events(db):
    """Four Saturdays at 19:00, from 13 March. The clocks change before the last one."""
    event = EventFactory(starts_at=build_instant("2027-03-13T19:00"))
    days = [date(2027, 3, 20), date(2027, 3, 27), date(2027, 4, 3)]
    repeat_event(event.id, days, is_daily_series=False)
    return list(Event.objects.order_by("starts_at"))


@pytest.mark.parametrize(
    ("start", "last_day", "expected_starts"),
    [
        ("2027-03-25T19:00", "2027-04-01", ["Thu 25.03. 19:00", "Thu 01.04. 19:00"]),
        ("2027-10-28T19:00", "2027-11-04", ["Thu 28.10. 19:00", "Thu 04.11. 19:00"]),
    ],
)
def test_weekly_event_keeps_its_time_across_a_clock_change(
    editor_client, start, last_day, expected_starts
):
    event = EventFactory(starts_at=build_instant(start))

    repeat_in_admin(editor_client, event, frequency="weekly", last_day=last_day)

    assert list_starts() == expected_starts


@pytest.mark.parametrize(
    ("start", "expected_weeks"),
    [
        ("2027-03-01T19:00", ["first"]),
        ("2027-03-25T19:00", ["fourth", "last"]),
        ("2027-03-29T19:00", ["last"]),
    ],
)
def test_monthly_choices_name_the_week(editor_client, start, expected_weeks):
    event = EventFactory(starts_at=build_instant(start))

    response = editor_client.get(get_admin_url(event, "repeat"))

    assert re.findall(r"Monthly on the (\w+)", response.text) == expected_weeks


def test_weekly_event_at_one_in_a_summer_night_stays_on_thursdays(editor_client):
    event = EventFactory(starts_at=build_instant("2027-07-01T01:00"))

    repeat_in_admin(editor_client, event, frequency="weekly", last_day="2027-07-15")

    assert list_starts() == ["Thu 01.07. 01:00", "Thu 08.07. 01:00", "Thu 15.07. 01:00"]


def test_daily_rule_gives_an_exhibition_its_opening_hours(editor_client):
    event = EventFactory(
        starts_at=build_instant("2027-05-08T10:00"), ends_at=build_instant("2027-05-08T18:00")
    )

    repeat_in_admin(
        editor_client, event, frequency="daily", weekdays=[1, 5, 6], last_day="2027-05-12"
    )

    assert list_starts() == ["Sat 08.05. 10:00", "Sun 09.05. 10:00", "Tue 11.05. 10:00"]
    assert list_values("is_long_running") == [True, True, True]


def test_preview_saves_nothing(editor_client):
    event = EventFactory(starts_at=build_instant("2027-05-08T10:00"))

    response = editor_client.get(get_admin_url(event, "repeat"))

    assert (len(response.context["days"]), Event.objects.count()) == (13, 1)


def test_unchecked_day_is_left_out(editor_client):
    event = EventFactory(starts_at=build_instant("2027-05-08T10:00"))

    repeat_in_admin(
        editor_client, event, frequency="weekly", last_day="2027-05-22", days=["2027-05-22"]
    )

    assert list_starts() == ["Sat 08.05. 10:00", "Sat 22.05. 10:00"]


def test_repeating_a_series_adds_only_the_missing_days(editor_client, weekly_events):
    repeat_in_admin(editor_client, weekly_events[0], frequency="weekly", last_day="2027-04-10")

    assert list_values("series_id") == [weekly_events[0].series_id] * 5


@pytest.mark.parametrize(
    ("end", "rule", "expected_message"),
    [
        ("05-08", {"last_day": "2028-05-09"}, "no later than 8 May 2028."),
        ("05-08", {"last_day": "2027-05-10"}, "No date falls into this period."),
        ("05-08", {"frequency": "daily"}, "Choose at least one weekday."),
        ("08-31", {}, "The event would still be running when its next date begins."),
    ],
)
def test_unusable_rule_is_explained(editor_client, end, rule, expected_message):
    event = EventFactory(
        starts_at=build_instant("2027-05-08T10:00"), ends_at=build_instant(f"2027-{end}T18:00")
    )

    response = repeat_in_admin(
        editor_client, event, **{"frequency": "weekly", "last_day": "2027-06-30", **rule}
    )

    assert expected_message in response.text


def test_edit_changes_only_one_date_by_default(editor_client, weekly_events):
    edit_instance(editor_client, weekly_events[1], category="family")

    assert list_values("category") == ["concert", "family", "concert", "concert"]


def test_edit_moves_all_following_dates(editor_client, weekly_events):
    edit_instance(
        editor_client,
        weekly_events[1],
        extent="following",
        starts_at_0="2027-03-21",
        starts_at_1="20:30",
    )

    assert list_starts() == [
        "Sat 13.03. 19:00",
        "Sun 21.03. 20:30",
        "Sun 28.03. 20:30",
        "Sun 04.04. 20:30",
    ]


def test_edit_of_following_dates_keeps_their_own_changes(editor_client, weekly_events):
    last_event = Event.objects.filter(id=weekly_events[3].id)
    update_entries(last_event, title="Finale", status="cancelled", price_min=20)

    edit_instance(editor_client, weekly_events[1], extent="following", is_free="on")

    assert last_event.values_list("title", "status", "is_free", "price_min").get() == (
        "Finale",
        "cancelled",
        True,
        None,
    )


@pytest.mark.parametrize(
    ("extent", "expected_statuses"),
    [
        ("single", ["published", "cancelled", "published", "published"]),
        ("following", ["published", "cancelled", "cancelled", "cancelled"]),
    ],
)
def test_cancel_applies_to_the_chosen_dates(
    editor_client, weekly_events, extent, expected_statuses
):
    editor_client.post(get_admin_url(weekly_events[1], "cancel"), {"extent": extent})

    assert list_values("status") == expected_statuses


def test_duplicate_copies_the_content_but_not_the_series(editor_client, weekly_events):
    image = ImageFactory()
    update_entries(Event.objects.all(), image=image, is_daily_series=True)
    response = editor_client.get(get_admin_url(weekly_events[0], "duplicate"), follow=True)

    form_data = read_form_data(response) | {"starts_at_0": "2027-06-01"}
    editor_client.post(response.redirect_chain[0][0], form_data)

    copy = Event.objects.get(series_id=None, is_daily_series=False)
    assert (copy.title, copy.image, list_starts()[-1]) == (
        "Jazz am Fluss",
        image,
        "Tue 01.06. 19:00",
    )
