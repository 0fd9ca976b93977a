from datetime import timedelta

import pytest
from kombu.exceptions import OperationalError

from ringsum.events.models import Event
from ringsum.housing.models import ListingPhoto
from ringsum.imports import tasks
from ringsum.imports.models import ImportEntry, ImportRun, RemoteImage, Source, Upload
from ringsum.imports.reports import Report
from ringsum.imports.selectors import get_failure_cause, list_failing_sources
from ringsum.imports.services.scheduling import confirm_upload, request_fetch
from ringsum.news.models import NewsArticle
from tests.factories.media import build_image_file
from tests.imports.builders import (
    LISTING_CELLS,
    build_calendar,
    build_csv,
    build_feed,
    build_item,
    build_upload,
    build_vevent,
    import_calendar,
)

READING = build_vevent()
FILM = build_vevent(uid="film", summary="Film")


@pytest.fixture
def source(web_server, venue):
    url = web_server.serve("/source", build_calendar(READING, FILM), headers={"ETag": '"v1"'})
    return Source.objects.create(kind="calendar", name="Halle", url=url, default_city=venue.city)


@pytest.fixture
def poll_after(time_machine):
    def poll_sources(**delay):
        time_machine.shift(timedelta(**delay))
        tasks.poll_due_sources()
        return ImportRun.objects.first()

    return poll_sources


def get_statuses():
    return dict(Event.objects.values_list("title", "status"))


def test_source_is_polled_only_when_due(source, web_server, poll_after):
    poll_after(minutes=0)
    poll_after(minutes=30)
    poll_after(minutes=30)

    assert len(web_server.request_headers) == 2


def test_paused_source_is_not_polled(source, poll_after):
    Source.objects.update(is_active=False)

    assert poll_after(hours=1) is None


def test_second_poll_is_conditional(source, web_server, poll_after):
    poll_after(hours=0)
    web_server.serve("/source", status=304)

    run = poll_after(hours=1)

    assert web_server.request_headers[-1]["If-None-Match"] == '"v1"'
    assert run.status == "not_modified"


def test_poll_after_a_day_is_unconditional(source, web_server, poll_after):
    poll_after(hours=0)

    poll_after(hours=25)

    assert web_server.request_headers[-1]["If-None-Match"] is None


def test_event_that_leaves_the_calendar_is_cancelled(source, web_server, poll_after):
    poll_after(hours=0)
    web_server.serve("/source", build_calendar(READING))

    poll_after(hours=1)

    assert get_statuses() == {"Lesung": "published", "Film": "cancelled"}


def test_event_that_returns_is_published_again(source, web_server, poll_after):
    for vevents in ([READING, FILM], [READING], [READING, FILM]):
        web_server.serve("/source", build_calendar(*vevents))
        poll_after(hours=1)

    assert get_statuses() == {"Lesung": "published", "Film": "published"}


@pytest.mark.parametrize(
    ("body", "status"),
    [
        (b"", 200),
        (build_calendar(), 200),
        (build_calendar(READING, FILM)[:-60], 200),
        (build_calendar(READING, build_vevent(uid="film", dtstart="soon")), 200),
        (b"<html>Wartung</html>", 200),
        (b"", 503),
    ],
    ids=["empty", "no-events", "truncated", "malformed-event", "html", "server-error"],
)
def test_empty_or_failed_download_cancels_nothing(source, web_server, poll_after, body, status):
    poll_after(hours=0)
    web_server.serve("/source", body, status=status)

    poll_after(hours=1)

    assert get_statuses() == {"Lesung": "published", "Film": "published"}


def test_failing_source_is_listed_with_its_cause(source, web_server, poll_after):
    web_server.serve("/source", status=404)

    poll_after(hours=0)

    cause = get_failure_cause(list_failing_sources().get())
    assert cause == "The server answered with error 404. Check the address."


def test_recovered_source_is_not_listed_as_failing(source, web_server, poll_after):
    for status in (404, 200):
        web_server.serve("/source", build_calendar(READING), status=status)
        poll_after(hours=1)

    assert list_failing_sources().count() == 0


@pytest.mark.parametrize(
    ("labels", "expected_category"),
    [("Kino,Kleine Leute", "family"), ("Kino", "cinema"), ("Unbekannt", "nightlife")],
)
def test_category_comes_from_mapping_then_label_then_default(
    source, web_server, poll_after, labels, expected_category
):
    Source.objects.update(default_category="nightlife")
    source.category_mappings.create(label="kleine leute", category="family")
    web_server.serve("/source", build_calendar(build_vevent(categories=labels)))

    poll_after(hours=0)

    assert Event.objects.get().category == expected_category


def test_image_is_downloaded_once_and_reencoded(source, web_server, poll_after):
    url = web_server.serve("/poster.png", build_image_file(image_format="PNG").read())
    web_server.serve("/source", build_calendar(build_vevent(f"ATTACH;FMTTYPE=image/png:{url}")))

    poll_after(hours=0)
    poll_after(hours=1)

    assert Event.objects.get().image.file.read(3) == b"\xff\xd8\xff"
    assert len(web_server.request_headers) == 3


def test_broken_image_is_reported_and_the_event_is_published(source, web_server, poll_after):
    url = web_server.serve("/poster.png", b"<html></html>")
    web_server.serve("/source", build_calendar(build_vevent(image=url)))

    run = poll_after(hours=0)

    assert [problem.title for problem in Report.from_json(run.report).image_problems] == [url]
    assert get_statuses() == {"Lesung": "published"}


@pytest.mark.parametrize("may_use_images", [True, False])
def test_article_has_an_image_only_with_permission(source, web_server, poll_after, may_use_images):
    Source.objects.update(kind="feed", may_use_teasers=True, may_use_images=may_use_images)
    url = web_server.serve("/photo.jpg", build_image_file().read())
    item = build_item(description=f'<![CDATA[Text <img src="{url}">]]>')
    web_server.serve("/source", build_feed(item))

    poll_after(hours=0)

    assert (NewsArticle.objects.get().image is not None) is may_use_images


def test_listing_gets_its_photos_in_order(web_server, cities):
    urls = [
        web_server.serve(f"/{width}.jpg", build_image_file(size=(width, 10)).read())
        for width in (30, 20)
    ]
    upload = build_upload("housing", build_csv(LISTING_CELLS, {"Bilder": " ".join(urls)}))
    upload.save()

    tasks.run_import(confirm_upload(upload).id)

    assert [photo.image.width for photo in ListingPhoto.objects.all()] == [30, 20]


def test_unreachable_broker_fails_the_run(source, monkeypatch, django_capture_on_commit_callbacks):
    def refuse_connection(run_id):
        raise OperationalError

    monkeypatch.setattr(tasks.run_import, "delay", refuse_connection)

    with django_capture_on_commit_callbacks(execute=True):
        request_fetch(source)

    assert get_failure_cause(Source.objects.get()).startswith("The background service is not")


def test_purge_deletes_old_history_and_keeps_events(venue, time_machine):
    import_calendar(READING)
    RemoteImage.objects.create(url="https://example.org/failed.jpg")
    time_machine.shift(timedelta(days=450))

    tasks.purge_import_history()

    models = (Upload, ImportRun, ImportEntry, RemoteImage, Event)
    assert [model.objects.count() for model in models] == [0, 0, 0, 0, 1]
