from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from ringsum.imports.models import (
    EVENT_KINDS,
    EntryState,
    ImportEntry,
    ImportRun,
    RemoteImage,
    RunStatus,
    Upload,
)
from ringsum.imports.reports import Report
from ringsum.imports.selectors import list_due_sources
from ringsum.imports.services.images import import_images, list_pending_image_urls
from ringsum.imports.services.runs import (
    INTERRUPTED_PROBLEM,
    create_download_run,
    execute_run,
    fail_run,
    preview_upload,
)

TIME_LIMIT_SECONDS = 15 * 60
STALE_AGE = timedelta(minutes=30)
IMAGE_BATCH_SIZE = 20
RUN_RETENTION = timedelta(days=30)
UPLOAD_RETENTION = timedelta(days=2)
ENTRY_RETENTION = timedelta(days=365)


@shared_task(soft_time_limit=TIME_LIMIT_SECONDS)
def compute_preview(upload_id: int) -> None:
    uploads = Upload.objects.filter(id=upload_id)
    report = Report(error=INTERRUPTED_PROBLEM)
    try:
        report = preview_upload(uploads.get())
    finally:
        uploads.update(preview=report.to_json())


@shared_task(soft_time_limit=TIME_LIMIT_SECONDS)
def run_import(run_id: int) -> None:
    run = ImportRun.objects.filter(id=run_id, status=RunStatus.PENDING).first()
    if run is None:
        return
    execute_run(run)
    if run.status == RunStatus.SUCCEEDED:
        urls = list_pending_image_urls(run.source)
        for index in range(0, len(urls), IMAGE_BATCH_SIZE):
            download_images.delay(run.id, urls[index : index + IMAGE_BATCH_SIZE])


@shared_task(soft_time_limit=TIME_LIMIT_SECONDS)
def download_images(run_id: int, urls: list[str]) -> None:
    if run := ImportRun.objects.filter(id=run_id).first():
        import_images(run, urls)


@shared_task
def poll_due_sources() -> None:
    """Fail the work that a killed worker left pending, then queue every source that is due."""
    stale_time = timezone.now() - STALE_AGE
    for run in ImportRun.objects.filter(status=RunStatus.PENDING, started_at__lt=stale_time):
        fail_run(run, INTERRUPTED_PROBLEM)
    Upload.objects.filter(preview__isnull=True, created_at__lt=stale_time).update(
        preview=Report(error=INTERRUPTED_PROBLEM).to_json()
    )
    for source in list_due_sources():
        run, is_created = create_download_run(source)
        if is_created:
            run_import.delay(run.id)


@shared_task
def purge_import_history() -> None:
    now = timezone.now()
    Upload.objects.filter(created_at__lt=now - UPLOAD_RETENTION).delete()
    ImportRun.objects.filter(started_at__lt=now - RUN_RETENTION).delete()
    # Articles can stay upstream indefinitely, so their outcome is never forgotten.
    ImportEntry.objects.filter(
        Q(source__kind__in=EVENT_KINDS) | ~Q(state__in=[EntryState.IMPORTED, EntryState.CLOSED]),
        expires_at__lt=now - ENTRY_RETENTION,
    ).delete()
    url_lists = ImportEntry.objects.exclude(image_urls=[]).values_list("image_urls", flat=True)
    used_urls = {url for url_list in url_lists.iterator() for url in url_list}
    # Forgetting a failure makes the next import try that address again.
    RemoteImage.objects.filter(Q(image=None) | ~Q(url__in=used_urls)).delete()
