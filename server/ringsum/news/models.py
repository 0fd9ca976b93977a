from django.db import models
from django.db.models import Q
from django.utils.translation import gettext_lazy as _

from ringsum.core.models import DRAFT, MAX_URL_LENGTH, City, ContentEntry
from ringsum.media.models import Image


class ArticleStatus(models.TextChoices):
    DRAFT = DRAFT, _("Draft")
    PUBLISHED = "published", _("Published")
    ARCHIVED = "archived", _("Archived")


PUBLIC_ARTICLE_STATUSES = [status for status in ArticleStatus.values if status != DRAFT]


class NewsArticle(ContentEntry):
    status = models.CharField(
        _("status"), max_length=10, choices=ArticleStatus, default=ArticleStatus.PUBLISHED
    )
    title = models.CharField(_("title"), max_length=300)
    teaser = models.TextField(_("teaser"), blank=True)
    source_name = models.CharField(_("source"), max_length=120)
    source_url = models.URLField(_("link to the source"), max_length=MAX_URL_LENGTH)
    city = models.ForeignKey(
        City,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="articles",
        verbose_name=_("city"),
        help_text=_("Leave empty for news that concerns all of Bavaria."),
    )
    published_at = models.DateTimeField(_("published"), null=True, blank=True)
    image = models.ForeignKey(
        Image, models.PROTECT, null=True, blank=True, related_name="+", verbose_name=_("image")
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="article_public_has_teaser",
                condition=Q(status=DRAFT) | ~Q(teaser=""),
                violation_error_message=_("Only a draft can be saved without a teaser."),
            ),
            models.CheckConstraint(
                name="article_public_has_date",
                condition=Q(status=DRAFT) | Q(published_at__isnull=False),
                violation_error_message=_("Only a draft can be saved without a date."),
            ),
            models.CheckConstraint(
                name="article_status_is_known", condition=Q(status__in=ArticleStatus.values)
            ),
        ]
        indexes = [models.Index(name="article_newest", fields=["published_at", "id"])]
        verbose_name = _("article")
        verbose_name_plural = _("articles")

    def __str__(self) -> str:
        return self.title
