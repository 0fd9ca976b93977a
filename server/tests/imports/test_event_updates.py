from decimal import Decimal

import pytest

from ringsum.core.content import update_entries
from ringsum.core.days import BERLIN
from ringsum.core.version import get_content_version
from ringsum.events.models import Event
from ringsum.imports.models import ImportEntry, Source
from tests.imports.builders import (
    EVENT_CELLS,
    build_csv,
    build_vevent,
    import_calendar,
    import_file,
    preview_file,
)

pytestmark = pytest.mark.usefixtures("venue")

SERIES = build_vevent(rrule="FREQ=WEEKLY;COUNT=3")


def list_values(name):
    return list(Event.objects.order_by("starts_at").values_list(name, flat=True))


def list_starts():
    return [f"{start.astimezone(BERLIN):%d.%m. %H:%M}" for start in list_values("starts_at")]


def test_reimport_writes_nothing(django_assert_max_num_queries):
    import_calendar(SERIES)
    version = get_content_version()

    with django_assert_max_num_queries(40) as captured:
        report = import_calendar(SERIES)

    assert report.counts == {"unchanged": 3}
    assert get_content_version() == version
    assert [query for query in captured if 'INTO "imports_importentry"' in query["sql"]] == []


def test_query_count_does_not_grow_with_the_event_count(django_assert_max_num_queries):
    vevents = [build_vevent(uid=index, summary=f"Lesung {index}") for index in range(200)]

    with django_assert_max_num_queries(60):
        report = import_calendar(*vevents)

    assert report.counts == {"created": 200}


def test_moved_occurrence_appears_once_under_the_same_event_id():
    import_calendar(SERIES)
    ids = list_values("id")

    import_calendar(
        SERIES, build_vevent(recurrence_id="20270417T190000", dtstart="20270418T110000")
    )

    assert list_starts() == ["10.04. 19:00", "18.04. 11:00", "24.04. 19:00"]
    assert list_values("id") == ids


def test_cancelled_occurrence_cancels_only_its_event():
    import_calendar(SERIES)
    start = "20270417T190000"

    import_calendar(SERIES, build_vevent(recurrence_id=start, dtstart=start, status="CANCELLED"))

    assert list_values("status") == ["published", "cancelled", "published"]


def test_excluded_date_cancels_its_event():
    import_calendar(SERIES)

    import_calendar(build_vevent(rrule="FREQ=WEEKLY;COUNT=3", exdate="20270424T190000"))

    assert list_values("status") == ["published", "published", "cancelled"]


def test_series_at_a_new_time_keeps_its_events():
    import_calendar(SERIES)

    report = import_calendar(build_vevent(rrule="FREQ=WEEKLY;COUNT=3", dtstart="20270410T200000"))

    assert report.counts == {"updated": 3}


def test_occurrences_share_one_series_id():
    import_calendar(SERIES)

    assert len(set(list_values("series_id")) - {None}) == 1


def test_regenerated_uid_keeps_the_event():
    import_calendar(build_vevent(uid="first"))

    assert import_calendar(build_vevent(uid="second")).counts == {"unchanged": 1}


def test_upload_does_not_cancel_events_of_an_earlier_file():
    import_calendar(build_vevent())

    import_calendar(build_vevent(uid="other", summary="Kino"))

    assert list_values("status") == ["published", "published"]


def test_upstream_edit_keeps_the_editors_title_and_updates_the_rest():
    import_calendar(build_vevent(description="Alt"))
    update_entries(Event.objects.all(), title="Lesung mit Musik")

    import_calendar(build_vevent(summary="LESUNG", description="Neu"))

    assert (list_values("title"), list_values("description")) == (["Lesung mit Musik"], ["Neu"])


def test_editors_title_survives_upstream_adopting_and_then_changing_it():
    import_calendar(build_vevent())
    update_entries(Event.objects.all(), title="Krimiabend")
    import_calendar(build_vevent(summary="Krimiabend"))

    import_calendar(build_vevent(summary="Abend"))

    assert list_values("title") == ["Krimiabend"]


def test_line_breaks_from_an_admin_form_are_not_an_edit():
    import_calendar(build_vevent(description="Eins\\nZwei"))
    update_entries(Event.objects.all(), description="Eins\r\nZwei")

    import_calendar(build_vevent(description="Drei"))

    assert list_values("description") == ["Drei"]


def test_editors_price_is_not_replaced_by_the_free_flag():
    import_calendar(build_vevent())
    update_entries(Event.objects.all(), price_min=Decimal(5))

    import_calendar(build_vevent(), is_free=True)

    assert (list_values("is_free"), list_values("price_min")) == ([False], [Decimal(5)])


def test_archived_event_stays_archived():
    import_calendar(build_vevent())
    update_entries(Event.objects.all(), status="archived")

    import_calendar(build_vevent(summary="Krimiabend"))

    assert list_values("status") == ["archived"]


def test_row_with_id_updates_its_event_after_any_change():
    import_file("events", build_csv(EVENT_CELLS, {"ID": "7"}))

    import_file("events", build_csv(EVENT_CELLS, {"ID": "7", "Beginn": "11.04.2027 20:00"}))

    assert list_starts() == ["11.04. 20:00"]


def test_equal_ids_of_two_senders_stay_apart():
    import_file("events", build_csv(EVENT_CELLS, {"ID": "7"}))

    import_file("events", build_csv(EVENT_CELLS, {"ID": "7", "Titel": "Kino"}), sender_name="Kino")

    assert sorted(list_values("title")) == ["Kino", "Lesung"]


def test_preview_tells_new_rows_from_updates():
    import_file("events", build_csv(EVENT_CELLS))
    content = build_csv(EVENT_CELLS | {"Preis": "9"}, {}, {"Titel": "Kino"})

    rows = preview_file("events", content).rows

    assert [(row.number, row.action, row.changed_names) for row in rows] == [
        (2, "updated", ["price_min"]),
        (3, "created", []),
    ]


def test_preview_saves_nothing():
    preview_file("events", build_csv(EVENT_CELLS))

    assert [model.objects.count() for model in (Event, ImportEntry, Source)] == [0, 0, 0]


def test_ended_event_is_skipped():
    report = import_file("events", build_csv(EVENT_CELLS, {"Beginn": "10.02.2027 19:00"}))

    assert report.counts == {"skipped": 1}
