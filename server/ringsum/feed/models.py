import uuid

from django.db import models
from django.utils import timezone
from django.utils.text import Truncator
from django.utils.translation import gettext_lazy as _

from ringsum.accounts.models import User
from ringsum.core.models import City
from ringsum.media.models import Image

MAX_TEXT_LENGTH = 1000
MAX_PHOTO_COUNT = 4
MAX_IDEMPOTENCY_KEY_LENGTH = 100


class PostStatus(models.TextChoices):
    VISIBLE = "visible", _("Visible")
    HIDDEN = "hidden", _("Hidden for review")
    REMOVED = "removed", _("Removed by an editor")
    # An emptied row that still counts towards the daily limit.
    DELETED = "deleted", _("Deleted by the author")


API_POST_STATUSES = [choice for choice in PostStatus.choices if choice[0] != PostStatus.DELETED]


class ReportReason(models.TextChoices):
    INCORRECT = "incorrect", _("Wrong information")
    OUTDATED = "outdated", _("Cancelled or no longer available")
    SPAM = "spam", _("Spam or advertising")
    SCAM = "scam", _("Scam")
    OFFENSIVE = "offensive", _("Offensive or discriminatory")
    ILLEGAL = "illegal", _("Illegal content")
    OTHER = "other", _("Something else")


class Post(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    author = models.ForeignKey(
        User, models.CASCADE, related_name="posts", db_index=False, verbose_name=_("author")
    )
    city = models.ForeignKey(City, models.PROTECT, related_name="+", verbose_name=_("city"))
    text = models.CharField(_("text"), max_length=MAX_TEXT_LENGTH)
    status = models.CharField(
        _("status"), max_length=10, choices=PostStatus, default=PostStatus.VISIBLE
    )
    review_reason = models.CharField(
        _("reason shown to the author"), max_length=10, choices=ReportReason, blank=True
    )
    # The text that an editor approved. While it equals `text`, reports do not hide the post.
    approved_text = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True, editable=False)
    idempotency_key = models.CharField(
        max_length=MAX_IDEMPOTENCY_KEY_LENGTH, blank=True, editable=False
    )
    created_at = models.DateTimeField(_("created"), default=timezone.now)
    edited_at = models.DateTimeField(_("edited"), null=True, blank=True)

    class Meta:
        ordering = ["-created_at", "-id"]
        indexes = [
            models.Index(name="post_recent", fields=["-created_at", "-id"]),
            models.Index(name="post_recent_by_city", fields=["city", "-created_at", "-id"]),
            models.Index(name="post_recent_by_author", fields=["author", "-created_at", "-id"]),
        ]
        constraints = [
            models.UniqueConstraint(
                name="post_unique_idempotency_key",
                fields=["author", "idempotency_key"],
                condition=~models.Q(idempotency_key=""),
            ),
            models.CheckConstraint(
                name="post_text_required",
                condition=~models.Q(text="") | models.Q(status=PostStatus.DELETED),
            ),
        ]
        verbose_name = _("post")
        verbose_name_plural = _("posts")

    def __str__(self) -> str:
        return Truncator(self.text).chars(60)

    @property
    def images(self) -> list[Image]:
        return [photo.image for photo in self.photos.all()]


class PostPhoto(models.Model):
    """A member's upload. `post` is null until it is attached. Deleting it deletes the files."""

    image = models.OneToOneField(Image, models.CASCADE, primary_key=True, related_name="+")
    uploader = models.ForeignKey(User, models.CASCADE, related_name="photos")
    post = models.ForeignKey(Post, models.CASCADE, null=True, related_name="photos")
    position = models.PositiveSmallIntegerField(default=0)
    # True from the hiding of the post until the files have new names.
    needs_new_url = models.BooleanField(default=False, db_default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        default_permissions = ()
        indexes = [
            models.Index(
                name="post_photo_needs_new_url",
                fields=["image"],
                condition=models.Q(needs_new_url=True),
            ),
        ]
        ordering = ["position"]

    def __str__(self) -> str:
        return str(self.image_id)
