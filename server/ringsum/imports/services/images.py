"""Downloads the images of imported entries. It runs after the import, outside its transaction."""

from dataclasses import replace
from io import BytesIO

from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext_noop

from ringsum.imports.downloads import download_file
from ringsum.imports.models import EntryState, ImportRun, RemoteImage, Source
from ringsum.imports.problems import ImportRefusedError, Problem
from ringsum.imports.reports import MAX_REPORT_PROBLEM_COUNT, Report
from ringsum.imports.sync.plan import synchronize_entries
from ringsum.media.encoding import EDITORIAL_FORMATS, MAX_FILE_MEGABYTES
from ringsum.media.services import create_image


def list_pending_image_urls(source: Source) -> list[str]:
    entries = (
        source.entries.exclude(expires_at__lte=timezone.now())
        .exclude(state__in=[EntryState.SKIPPED, EntryState.CLOSED])
        .exclude(image_urls=[])
        .order_by("dated_at")
    )
    url_lists = entries.values_list("image_urls", flat=True)
    urls = dict.fromkeys(url for url_list in url_lists for url in url_list)
    known_urls = set(RemoteImage.objects.filter(url__in=urls).values_list("url", flat=True))
    return [url for url in urls if url not in known_urls]


def import_images(run: ImportRun, urls: list[str]) -> None:
    """Store `urls` and attach them. A failure is noted on `run`, and its entry stays published."""
    problems = [problem for url in urls if (problem := store_remote_image(url))]
    synchronize_entries(run.source.entries.filter(image_urls__overlap=urls))
    if problems:
        with transaction.atomic():
            run = ImportRun.objects.select_for_update().get(id=run.id)
            report = Report.from_json(run.report)
            image_problems = [*report.image_problems, *problems][:MAX_REPORT_PROBLEM_COUNT]
            run.report = replace(report, image_problems=image_problems).to_json()
            run.save(update_fields=["report"])


def store_remote_image(url: str) -> Problem | None:
    if RemoteImage.objects.filter(url=url).exists():
        return None
    image = problem = None
    try:
        image = create_image(BytesIO(download_file(url).content), formats=EDITORIAL_FORMATS)
    except ImportRefusedError as error:
        problem = replace(error.problem, title=url)
    except ValidationError:
        message = gettext_noop("This is not a JPEG, PNG, WebP or GIF image of up to %(limit)s MB.")
        problem = Problem(message, {"limit": MAX_FILE_MEGABYTES}, title=url)
    RemoteImage.objects.get_or_create(url=url, defaults={"image": image})
    return problem
