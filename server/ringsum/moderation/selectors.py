from collections import Counter

from ringsum.feed.models import ReportReason
from ringsum.moderation.models import CaseStatus, ReportCase


def count_open_reports() -> int:
    """Return the number of reported entries that await an editor's decision."""
    return ReportCase.objects.filter(status=CaseStatus.OPEN).count()


def get_main_reason(case: ReportCase) -> ReportReason:
    """Return the most frequent reason of `case`; in a tie, the one that was reported first."""
    reason_counts = Counter(report.reason for report in case.reports.all())
    return ReportReason(
        max(reason_counts, key=reason_counts.__getitem__, default=ReportReason.OTHER)
    )
