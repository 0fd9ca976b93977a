import os
import signal
import subprocess
import sys
from datetime import timedelta

import pytest
from django.conf import settings
from django.db import connection

from ringsum.core.signals import content_changed
from ringsum.events.models import Event
from ringsum.imports import tasks
from ringsum.imports.models import ImportEntry, ImportRun, Source
from ringsum.imports.services.runs import execute_run
from tests.imports.builders import build_calendar, build_upload, build_vevent

# The signal is sent after the entries and the events are written, and before the commit.
KILLED_WORKER_SCRIPT = """
import os, signal, sys
import django
from django.conf import settings

settings.DATABASES["default"]["NAME"] = sys.argv[1]
django.setup()

from ringsum.core.signals import content_changed
from ringsum.imports.tasks import run_import

content_changed.connect(lambda **kwargs: os.kill(os.getpid(), signal.SIGKILL), weak=False)
run_import(int(sys.argv[2]))
"""


@pytest.fixture
def pending_run(venue):
    # The worker process has the real clock, for which this series also has upcoming dates.
    content = build_calendar(build_vevent(dtstart="20240101T190000", rrule="FREQ=MONTHLY"))
    source = Source.objects.create(kind="calendar", name="Kulturamt")
    run = ImportRun.objects.create(source=source, file_name="file")
    build_upload("calendar", content, run=run).save()
    return run


def kill_worker_during(run):
    arguments = [KILLED_WORKER_SCRIPT, connection.settings_dict["NAME"], str(run.id)]
    environment = os.environ | {"DJANGO_SETTINGS_MODULE": "dev.settings"}
    worker = subprocess.run(
        [sys.executable, "-c", *arguments], cwd=settings.BASE_DIR, env=environment, timeout=120
    )
    assert worker.returncode == -signal.SIGKILL


def test_failure_after_writing_leaves_no_data(pending_run):
    def raise_error(**kwargs):
        raise RuntimeError("disk full")

    content_changed.connect(raise_error)
    try:
        with pytest.raises(RuntimeError):
            execute_run(pending_run)
    finally:
        content_changed.disconnect(raise_error)

    assert (Event.objects.count(), ImportEntry.objects.count()) == (0, 0)
    assert ImportRun.objects.get().status == "failed"


@pytest.mark.django_db(transaction=True)
def test_killed_worker_leaves_no_data(pending_run):
    kill_worker_during(pending_run)

    assert (Event.objects.count(), ImportEntry.objects.count()) == (0, 0)
    assert ImportRun.objects.get().status == "pending"


@pytest.mark.django_db(transaction=True)
def test_redelivered_task_completes_the_import_of_a_killed_worker(pending_run):
    kill_worker_during(pending_run)

    tasks.run_import(pending_run.id)

    assert Event.objects.count() == 12


def test_abandoned_run_is_marked_as_failed(pending_run, time_machine):
    time_machine.shift(timedelta(minutes=31))

    tasks.poll_due_sources()

    assert ImportRun.objects.get().status == "failed"
