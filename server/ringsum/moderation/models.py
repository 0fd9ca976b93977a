from uuid import UUID

from django.db import models
from django.db.models import Q
from django.utils import timezone
from django.utils.text import Truncator
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from ringsum.accounts.models import User
from ringsum.events.models import Event
from ringsum.feed.models import MAX_TEXT_LENGTH, Post, ReportReason
from ringsum.housing.models import HousingListing

MAX_DETAILS_LENGTH = 500

ReportTarget = Event | Post | HousingListing


class ReportTargetType(models.TextChoices):
    EVENT = "event", _("Event")
    POST = "post", _("Post")
    HOUSING = "housing", _("Listing")


class CaseStatus(models.TextChoices):
    OPEN = "open", pgettext_lazy("report status", "Open")
    KEPT = "kept", _("Content kept")
    REMOVED = "removed", _("Post removed")
    SUSPENDED = "suspended", _("Author suspended")


class ReportCase(models.Model):
    """One target's reports until an editor decides. `target_type` names the non-null key."""

    target_type = models.CharField(_("type"), max_length=10, choices=ReportTargetType)
    event = models.ForeignKey(Event, models.CASCADE, null=True, related_name="+")
    post = models.ForeignKey(Post, models.CASCADE, null=True, related_name="report_cases")
    housing = models.ForeignKey(HousingListing, models.CASCADE, null=True, related_name="+")
    # A post's text at the first report, since its author can edit it afterwards.
    reported_text = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    status = models.CharField(
        _("status"), max_length=10, choices=CaseStatus, default=CaseStatus.OPEN
    )
    created_at = models.DateTimeField(_("first reported"), default=timezone.now)
    closed_at = models.DateTimeField(_("decided"), null=True)
    closed_by = models.ForeignKey(
        User, models.SET_NULL, null=True, related_name="+", verbose_name=_("decided by")
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="report_case_has_one_target",
                condition=Q(target_type="event", event__isnull=False, post=None, housing=None)
                | Q(target_type="post", event=None, post__isnull=False, housing=None)
                | Q(target_type="housing", event=None, post=None, housing__isnull=False),
            ),
            *(
                models.UniqueConstraint(
                    name=f"report_case_one_open_per_{field_name}",
                    fields=[field_name],
                    condition=Q(status=CaseStatus.OPEN),
                )
                for field_name in ReportTargetType.values
            ),
        ]
        verbose_name = _("report")
        verbose_name_plural = _("reports")

    def __str__(self) -> str:
        return str(self.target)

    @property
    def target(self) -> ReportTarget:
        target: ReportTarget = getattr(self, self.target_type)
        return target

    @property
    def target_id(self) -> UUID:
        target_id: UUID = getattr(self, f"{self.target_type}_id")
        return target_id


class Report(models.Model):
    """One report, by a member or an installation. Both are null after an account's deletion."""

    case = models.ForeignKey(ReportCase, models.CASCADE, related_name="reports")
    reason = models.CharField(max_length=10, choices=ReportReason)
    details = models.CharField(max_length=MAX_DETAILS_LENGTH, blank=True)
    reporter = models.ForeignKey(User, models.SET_NULL, null=True, related_name="reports")
    install_id = models.UUIDField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        default_permissions = ()
        ordering = ["created_at", "id"]
        constraints = [
            models.UniqueConstraint(name="report_unique_member", fields=["case", "reporter"]),
            models.UniqueConstraint(name="report_unique_guest", fields=["case", "install_id"]),
            models.CheckConstraint(
                name="report_never_links_member_and_installation",
                condition=Q(reporter=None) | Q(install_id=None),
            ),
        ]

    def __str__(self) -> str:
        return self.get_reason_display()


class CrashReport(models.Model):
    install_id = models.UUIDField(_("installation"))
    message = models.TextField(_("error message"))
    stack = models.TextField(_("stack trace"), blank=True)
    app_version = models.CharField(_("app version"), max_length=40, blank=True)
    platform = models.CharField(_("platform"), max_length=40, blank=True)
    created_at = models.DateTimeField(_("received"), default=timezone.now, db_index=True)

    class Meta:
        verbose_name = _("crash report")
        verbose_name_plural = _("crash reports")

    def __str__(self) -> str:
        return Truncator(self.message).chars(80)
