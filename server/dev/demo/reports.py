from dev.demo.records import build_id, load_records
from ringsum.moderation.models import ReportCase


def seed_reports() -> None:
    """Open one case per record, unless its target has been reported before."""
    for record in load_records("reports"):
        target = {f"{record['type']}_id": build_id(*record["key"])}
        if ReportCase.objects.filter(**target).exists():
            continue
        case = ReportCase.objects.create(target_type=record["type"], **target)
        case.reports.create(
            reason=record["reason"], details=record["details"], install_id=build_id("installation")
        )
