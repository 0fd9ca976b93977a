"""Queues previews and runs for the workers."""

import logging
from collections.abc import Callable
from functools import partial
from typing import TYPE_CHECKING
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext_noop
from kombu.exceptions import OperationalError

from ringsum.imports import tasks
from ringsum.imports.models import ImportRun, Source, Upload
from ringsum.imports.problems import Problem
from ringsum.imports.reports import Report
from ringsum.imports.services.runs import create_download_run, fail_run, find_sender

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)

BROKER_PROBLEM = Problem(
    gettext_noop("The background service is not reachable. Try again in a few minutes.")
)


def request_fetch(source: Source, *, user_id: UUID | None = None) -> ImportRun:
    """Queue a download of `source`, unless one is pending."""
    run, is_created = create_download_run(source, user_id=user_id)
    if is_created:
        enqueue_on_commit(tasks.run_import, run.id, partial(fail_run, run))
    return run


def request_preview(upload: Upload) -> None:
    def store_error(problem: Problem) -> None:
        Upload.objects.filter(id=upload.id).update(preview=Report(error=problem).to_json())

    enqueue_on_commit(tasks.compute_preview, upload.id, store_error)


@transaction.atomic
def confirm_upload(upload: Upload, *, user_id: UUID | None = None) -> ImportRun:
    """Queue the import of `upload`. A repeated confirmation returns the first run."""
    upload = Upload.objects.select_for_update().defer("content").get(id=upload.id)
    if upload.run is None:
        source = find_sender(upload)
        if source.pk is None:
            source.save()
        upload.run = ImportRun(source=source, file_name=upload.file_name, started_by_id=user_id)
        upload.run.save()
        upload.save(update_fields=["run"])
        enqueue_on_commit(tasks.run_import, upload.run.id, partial(fail_run, upload.run))
    return upload.run


def enqueue_on_commit(
    task: "Task[[int], None]", object_id: int, handle_failure: Callable[[Problem], None]
) -> None:
    def enqueue_task() -> None:
        try:
            task.delay(object_id)
        except OperationalError:
            logger.exception("Cannot enqueue %s for object_id=%s", task.name, object_id)
            handle_failure(BROKER_PROBLEM)

    transaction.on_commit(enqueue_task)
