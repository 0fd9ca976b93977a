import uuid
from datetime import timedelta
from typing import Any, ClassVar

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.core.validators import MinLengthValidator
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from ringsum.core.models import City

# How long after a sign-in by link the member may set a password without the current one.
PASSWORD_RESET_WINDOW = timedelta(minutes=30)


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        user = self.model(email=self.normalize_email(email), **fields)
        user.set_password(password)
        user.save(using=self._db)
        return user

    def create_superuser(self, email: str, password: str | None = None, **fields: Any) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True, **fields)


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(_("e-mail address"), unique=True)
    display_name = models.CharField(
        _("display name"), max_length=40, validators=[MinLengthValidator(2)]
    )
    home_city = models.ForeignKey(
        City, models.SET_NULL, null=True, blank=True, related_name="+", verbose_name=_("home city")
    )
    is_active = models.BooleanField(_("active"), default=True)
    is_staff = models.BooleanField(_("editor"), default=False)
    created_at = models.DateTimeField(_("created"), default=timezone.now, editable=False)
    email_verified_at = models.DateTimeField(_("address confirmed"), null=True, editable=False)
    terms_accepted_at = models.DateTimeField(_("terms accepted"), null=True, editable=False)
    suspended_at = models.DateTimeField(_("suspended since"), null=True, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"
    REQUIRED_FIELDS = ["display_name"]

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lower_case", condition=models.Q(email=Lower("email"))
            ),
        ]
        verbose_name = _("account")
        verbose_name_plural = _("accounts")

    def __str__(self) -> str:
        return self.display_name

    def get_full_name(self) -> str:
        """The admin shows this name in its sidebar and in the change history."""
        return self.display_name

    def clean(self) -> None:
        super().clean()
        self.email = UserManager.normalize_email(self.email)

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None

    @property
    def has_unverified_email(self) -> bool:
        """True after a sign-up in the app, until the first sign-in by link."""
        return self.terms_accepted_at is not None and self.email_verified_at is None

    @property
    def accepts_email_links(self) -> bool:
        """Access to a mailbox must not grant access to an editor's or a deactivated account."""
        return self.is_active and not self.is_staff and not self.is_superuser


class MemberSession(models.Model):
    """One sign-in in the app. Deleting the row revokes its token."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    is_from_link = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        default_permissions = ()

    def __str__(self) -> str:
        return str(self.id)

    @property
    def requires_current_password(self) -> bool:
        is_reset = self.is_from_link and timezone.now() < self.created_at + PASSWORD_RESET_WINDOW
        return self.user.has_usable_password() and not is_reset


class LinkPurpose(models.TextChoices):
    SIGN_IN = "sign_in"
    DELETE_ACCOUNT = "delete_account"


class EmailLink(models.Model):
    """A single-use link. `token_hash` and `expires_at` are set when the mail is sent."""

    email = models.EmailField(db_index=True)
    purpose = models.CharField(max_length=20, choices=LinkPurpose)
    language = models.CharField(max_length=2, choices=settings.LANGUAGES)
    token_hash = models.CharField(max_length=64, unique=True, null=True, blank=True)
    expires_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        default_permissions = ()

    def __str__(self) -> str:
        return f"{self.purpose} {self.pk}"


class RateLimitHit(models.Model):
    key = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    class Meta:
        default_permissions = ()
        indexes = [models.Index(name="rate_limit_hit_window", fields=["key", "expires_at"])]

    def __str__(self) -> str:
        return self.key
