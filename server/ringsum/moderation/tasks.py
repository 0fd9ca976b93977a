from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from ringsum.moderation.models import CrashReport, ReportCase

CLOSED_CASE_RETENTION = timedelta(days=180)
CRASH_REPORT_RETENTION = timedelta(days=90)


@shared_task
def purge_expired_records() -> None:
    now = timezone.now()
    ReportCase.objects.filter(closed_at__lt=now - CLOSED_CASE_RETENTION).delete()
    CrashReport.objects.filter(created_at__lt=now - CRASH_REPORT_RETENTION).delete()
