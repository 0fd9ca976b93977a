from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from ringsum.imports.models.sources import ImportOptions, Source


class Action(models.TextChoices):
    """What an import does with one record."""

    CREATED = "created", _("New")
    UPDATED = "updated", _("Updated")
    CANCELLED = "cancelled", _("Cancelled")
    WAITING = "waiting", _("To review")
    UNCHANGED = "unchanged", _("Unchanged")
    SKIPPED = "skipped", _("Skipped")


class RunStatus(models.TextChoices):
    PENDING = "pending", _("In progress")
    SUCCEEDED = "succeeded", _("Imported")
    NOT_MODIFIED = "not_modified", _("Nothing new")
    FAILED = "failed", _("Failed")


class ImportRun(models.Model):
    source = models.ForeignKey(
        Source, models.CASCADE, related_name="runs", verbose_name=_("source")
    )
    # Blank for a download.
    file_name = models.CharField(_("file"), max_length=255, blank=True)
    started_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    started_at = models.DateTimeField(_("started"), default=timezone.now)
    status = models.CharField(
        _("status"), max_length=12, choices=RunStatus, default=RunStatus.PENDING
    )
    # A serialized `ringsum.imports.reports.Report`.
    report = models.JSONField(default=dict)

    class Meta:
        ordering = ["-started_at", "-id"]
        constraints = [
            models.UniqueConstraint(
                name="run_one_pending_download",
                fields=["source"],
                condition=Q(status=RunStatus.PENDING, file_name=""),
            )
        ]
        indexes = [models.Index(name="run_newest", fields=["source", "-started_at"])]
        verbose_name = _("import run")
        verbose_name_plural = _("import runs")

    def __str__(self) -> str:
        return self.file_name or self.source.name


class Upload(ImportOptions):
    """A file between its preview and its import. Kept in the database, which workers share."""

    sender_name = models.CharField(
        _("who is the file from?"),
        max_length=120,
        help_text=_(
            "Use the same name next time, so that entries are updated. "
            "For news, readers see this name as the source."
        ),
    )
    file_name = models.CharField(max_length=255)
    content = models.BinaryField()
    created_at = models.DateTimeField(default=timezone.now)
    # A serialized `ringsum.imports.reports.Report`, or null while the preview is computed.
    preview = models.JSONField(null=True)
    run = models.OneToOneField(ImportRun, models.CASCADE, null=True, related_name="upload")

    class Meta:
        verbose_name = _("file import")
        verbose_name_plural = _("Import a file")

    def __str__(self) -> str:
        return self.file_name
