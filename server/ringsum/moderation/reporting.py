"""Reports that members and guests send from the app."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from ringsum.accounts.models import User
from ringsum.accounts.rate_limits import RateLimit, consume_limits
from ringsum.accounts.services import ensure_not_suspended
from ringsum.core.errors import ApiError
from ringsum.events.selectors import select_public_events
from ringsum.feed.models import Post, PostStatus
from ringsum.housing.selectors import select_public_listings
from ringsum.moderation.hiding import withdraw_hidden_posts
from ringsum.moderation.models import (
    CaseStatus,
    CrashReport,
    ReportCase,
    ReportTarget,
    ReportTargetType,
)
from ringsum.moderation.selectors import get_main_reason

HIDING_REPORT_COUNT = 3
GUEST_REPORTS_PER_NETWORK = RateLimit("report.network", 10, timedelta(days=1))
REPORTS_PER_MEMBER = RateLimit("report.member", 30, timedelta(days=1))
# Sign-up does not verify the address, so one person can hold many accounts.
MEMBER_REPORTS_PER_NETWORK = RateLimit("report.member.network", 30, timedelta(days=1))
CRASH_REPORTS_PER_NETWORK = RateLimit("crash-report.network", 20, timedelta(days=1))


@transaction.atomic
def create_report(
    *,
    target_type: str,
    target_id: UUID,
    reason: str,
    network_address: str,
    details: str = "",
    reporter: User | None = None,
    install_id: UUID | None = None,
) -> None:
    """Add a report to the target's open case. A repeat by the same reporter changes nothing."""
    if reporter:
        ensure_not_suspended(reporter)
    target: ReportTarget = get_object_or_404(_select_targets(target_type), id=target_id)
    if isinstance(target, Post) and reporter and target.author_id == reporter.id:
        raise ApiError(_("You can’t report your own post."), code="own_post")

    case, _is_new_case = ReportCase.objects.select_for_update().get_or_create(
        target_type=target_type,
        status=CaseStatus.OPEN,
        defaults={"reported_text": target.text if isinstance(target, Post) else ""},
        **{target_type: target},
    )
    if case.reports.filter(reporter=reporter, install_id=install_id).exists():
        return
    if reporter:
        consume_limits(
            {MEMBER_REPORTS_PER_NETWORK: network_address, REPORTS_PER_MEMBER: reporter.id}
        )
    else:
        GUEST_REPORTS_PER_NETWORK.consume(network_address)
    case.reports.create(reason=reason, details=details, reporter=reporter, install_id=install_id)
    if isinstance(target, Post):
        _hide_post_at_threshold(target, case)


def create_crash_report(*, network_address: str, **values: object) -> None:
    CRASH_REPORTS_PER_NETWORK.consume(network_address)
    CrashReport.objects.create(**values)


def _select_targets(target_type: str) -> QuerySet[Any]:
    match target_type:
        case ReportTargetType.EVENT:
            return select_public_events()
        case ReportTargetType.HOUSING:
            return select_public_listings()
    # A hidden post can still be on a reporter's screen. The lock orders reports and edits.
    return Post.objects.filter(
        status__in=[PostStatus.VISIBLE, PostStatus.HIDDEN]
    ).select_for_update(no_key=True)


def _hide_post_at_threshold(post: Post, case: ReportCase) -> None:
    if post.status != PostStatus.VISIBLE or post.text == post.approved_text:
        return
    if case.reports.count() >= HIDING_REPORT_COUNT:
        post.status = PostStatus.HIDDEN
        post.review_reason = get_main_reason(case)
        post.save(update_fields=["status", "review_reason"])
        withdraw_hidden_posts([post.id])
