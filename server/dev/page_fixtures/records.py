"""Rows in the states that the demo content lacks. None of them appears in the app's lists."""

from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db.models import Model
from django.urls import reverse
from django.utils import timezone

from dev.demo.records import build_id
from ringsum.accounts.models import User
from ringsum.core.content import save_entries
from ringsum.events.models import Event, EventStatus, Venue
from ringsum.feed.models import Post, PostStatus, ReportReason
from ringsum.housing.models import HousingListing, ListingStatus
from ringsum.imports.models import ImportKind, ImportRun, RunStatus, Source, VenueAlias
from ringsum.imports.problems import FILE_SIZE_MESSAGE, Problem
from ringsum.imports.services.runs import fail_run
from ringsum.moderation.models import CrashReport, ReportCase

STACK_TRACE = """TypeError: Cannot read property 'title' of undefined
    at EventCard (address at index.android.bundle:1:1482211)
    at renderWithHooks (address at index.android.bundle:1:389102)"""


def create_records() -> dict[str, str]:
    """Create the missing rows, and return the route of each screenshot scenario by its name."""
    failed_run = _create_run("Stadtbibliothek", ImportKind.CALENDAR, "stadtbibliothek.ics")
    fail_run(failed_run, Problem(FILE_SIZE_MESSAGE, {"limit": 20}))
    pending_run = _create_run("Donau-Bote", ImportKind.FEED, "donau-bote.xml")
    cancelled_event = Event.objects.filter(status=EventStatus.CANCELLED).latest("starts_at")
    draft = Event.objects.filter(status=EventStatus.DRAFT).earliest("starts_at")
    return {
        "run-failed": _get_admin_route(failed_run),
        "run-pending": _get_admin_route(pending_run),
        "source-form": _get_admin_route(failed_run.source),
        "alias-form": _get_admin_route(_create_alias()),
        "crash-report": _get_admin_route(_create_crash_report()),
        "report-post": _get_admin_route(_create_post_case()),
        "event-delete": _get_admin_route(draft, "delete"),
        "event-cancelled": reverse("share:event", args=[cancelled_event.id]),
        "listing-let": reverse("share:listing", args=[_create_let_listing().id]),
    }


def _get_admin_route(instance: Model, view_name: str = "change") -> str:
    options = instance._meta
    url_name = f"admin:{options.app_label}_{options.model_name}_{view_name}"
    return reverse(url_name, args=[instance.pk])


def _create_run(source_name: str, kind: ImportKind, file_name: str) -> ImportRun:
    source, _ = Source.objects.get_or_create(
        url=f"https://example.org/{file_name}", defaults={"name": source_name, "kind": kind}
    )
    run, _ = source.runs.update_or_create(defaults={"status": RunStatus.PENDING})
    return run


def _create_alias() -> VenueAlias:
    venue = Venue.objects.earliest("name")
    alias, _ = VenueAlias.objects.get_or_create(
        location_key="grosser saal",
        defaults={"location_text": "Großer Saal", "city": venue.city, "venue": venue},
    )
    return alias


def _create_crash_report() -> CrashReport:
    crash_report, _ = CrashReport.objects.get_or_create(
        install_id=build_id("installation"),
        message=STACK_TRACE.splitlines()[0],
        defaults={"stack": STACK_TRACE, "app_version": "1.0.0", "platform": "android"},
    )
    return crash_report


def _create_post_case() -> ReportCase:
    author, _ = User.objects.get_or_create(
        email="kartenkiosk@example.org",
        defaults={"display_name": "Kartenkiosk", "password": make_password(None)},
    )
    post, _ = Post.objects.get_or_create(
        id=build_id("post", "reported"),
        defaults={
            "author": author,
            "city_id": "muenchen",
            "text": "Noch Karten für alle Konzerte übrig, schreibt mir einfach!",
            "status": PostStatus.HIDDEN,
        },
    )
    case, _ = ReportCase.objects.get_or_create(
        target_type="post", post=post, defaults={"reported_text": "Karten, nur gegen Vorkasse!"}
    )
    for index, details in enumerate(["Verlangt Geld im Voraus.", "", ""]):
        case.reports.get_or_create(
            install_id=build_id("installation", index),
            defaults={"reason": ReportReason.SPAM, "details": details},
        )
    return case


def _create_let_listing() -> HousingListing:
    listing = HousingListing.objects.earliest("rent_total")
    listing.id = build_id("listing", "let")
    listing.status = ListingStatus.LET
    listing.published_at = timezone.now() - timedelta(days=30)
    save_entries([listing])
    return listing
