"""Previews and executes imports."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext_noop

from ringsum.imports.downloads import Download, download_file
from ringsum.imports.models import (
    EntryState,
    ImportEntry,
    ImportKind,
    ImportOptions,
    ImportRun,
    RunStatus,
    Source,
    Upload,
)
from ringsum.imports.parsers.files import parse_file
from ringsum.imports.problems import ImportRefusedError, Problem
from ringsum.imports.records import ParseResult, Record
from ringsum.imports.reports import Report, build_report
from ringsum.imports.sync.entries import match_records
from ringsum.imports.sync.plan import (
    Plan,
    acquire_import_lock,
    build_plan,
    synchronize_entries,
    write_plan,
)

# An unchanged calendar is still imported daily, because its recurrence window moves.
MAX_VALIDATOR_AGE = timedelta(days=1)
INTERRUPTED_PROBLEM = Problem(gettext_noop("The import was interrupted. Try again."))


def create_download_run(source: Source, *, user_id: UUID | None = None) -> tuple[ImportRun, bool]:
    """Return the pending download run of `source`, and whether this call created it."""
    return ImportRun.objects.get_or_create(
        source=source, status=RunStatus.PENDING, file_name="", defaults={"started_by_id": user_id}
    )


def find_sender(upload: Upload) -> Source:
    """Return the source that scopes the keys of `upload`. It is unsaved for a new sender."""
    senders = Source.objects.filter(url="", kind=upload.kind, name__iexact=upload.sender_name)
    return senders.first() or Source(kind=upload.kind, name=upload.sender_name, is_active=False)


def parse_content(
    options: ImportOptions, content: bytes, base_url: str = ""
) -> ParseResult[Record]:
    return parse_file(
        options.kind, content, default_city_id=options.default_city_id, base_url=base_url
    )


def preview_upload(upload: Upload) -> Report:
    """Return what importing `upload` would do. Writes nothing."""
    try:
        parsed = parse_content(upload, bytes(upload.content))
    except ImportRefusedError as error:
        return Report(error=error.problem)
    _, report = plan_import(find_sender(upload), upload, parsed, is_preview=True)
    return report


def plan_import(
    source: Source, options: ImportOptions, parsed: ParseResult[Record], *, is_preview: bool
) -> tuple[Plan, Report]:
    matches = match_records(source, options, parsed)
    plan = build_plan(source, [entry for entry, _ in matches], lock=not is_preview)
    row_numbers = [row_number for _, row_number in matches]
    return plan, build_report(parsed, plan.changes, row_numbers, include_unchanged=is_preview)


def execute_run(run: ImportRun) -> None:
    """Import everything or nothing. An unexpected error is recorded on `run` and raised."""
    try:
        if run.file_name:
            upload = Upload.objects.get(run=run)
            apply_records(run, upload, parse_content(upload, bytes(upload.content)))
        else:
            import_download(run)
    except ImportRefusedError as error:
        fail_run(run, error.problem)
    except Exception:
        fail_run(run, INTERRUPTED_PROBLEM)
        raise


def import_download(run: ImportRun) -> None:
    source = run.source
    oldest_valid_time = timezone.now() - MAX_VALIDATOR_AGE
    if source.last_imported_at and source.last_imported_at > oldest_valid_time:
        download = download_file(source.url, etag=source.etag, last_modified=source.last_modified)
    else:
        download = download_file(source.url)
    if download.is_modified:
        apply_records(run, source, parse_content(source, download.content, download.url), download)
    else:
        finish_run(run, RunStatus.NOT_MODIFIED, Report())


@transaction.atomic
def apply_records(
    run: ImportRun,
    options: ImportOptions,
    parsed: ParseResult[Record],
    download: Download | None = None,
) -> None:
    acquire_import_lock()
    plan, report = plan_import(run.source, options, parsed, is_preview=False)
    if download:
        Source.objects.filter(id=run.source_id).update(
            etag=download.etag,
            last_modified=download.last_modified,
            last_imported_at=timezone.now(),
        )
    finish_run(run, RunStatus.SUCCEEDED, report)
    write_plan(plan)
    if options.kind == ImportKind.VENUES:
        synchronize_entries(ImportEntry.objects.filter(state=EntryState.NEEDS_VENUE))


def fail_run(run: ImportRun, problem: Problem) -> None:
    finish_run(run, RunStatus.FAILED, Report(error=problem))


@transaction.atomic
def finish_run(run: ImportRun, status: RunStatus, report: Report) -> None:
    run.status, run.report = status, report.to_json()
    run.save(update_fields=["status", "report"])
    Source.objects.filter(id=run.source_id).update(
        last_polled_at=run.started_at, last_error=run.report["error"]
    )
