"""Password sign-in and changes to an account."""

from typing import Any

from django.contrib.auth import authenticate, password_validation
from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from ringsum.accounts.errors import SessionExpiredError
from ringsum.accounts.models import EmailLink, MemberSession, User
from ringsum.accounts.rate_limits import (
    FAILED_PASSWORD_CHECKS_PER_MEMBER,
    SIGN_UPS_PER_NETWORK,
    limit_failed_logins,
    limit_failures,
)
from ringsum.core.errors import ApiError


def sign_up(*, email: str, password: str, display_name: str, network_address: str) -> MemberSession:
    user = User(email=email, display_name=display_name, terms_accepted_at=timezone.now())
    _validate_password(password, user, field_name="password")
    SIGN_UPS_PER_NETWORK.consume(network_address)
    user.set_password(password)
    try:
        with transaction.atomic():
            user.save()
            return user.sessions.create()
    except IntegrityError:
        error = ValidationError(_("This address already has an account."), code="email_taken")
        raise ValidationError({"email": error}) from None


def log_in(*, email: str, password: str, network_address: str) -> MemberSession:
    with limit_failed_logins(email=email, network_address=network_address):
        user = authenticate(username=email, password=password)
        if user is None:
            raise ApiError(
                _("The e-mail address or the password is wrong."), code="invalid_credentials"
            )
    return user.sessions.create()


def change_password(
    session: MemberSession, *, new_password: str, current_password: str | None
) -> MemberSession:
    """Set the password, revoke every session of the user, and return a new session."""
    if session.requires_current_password:
        _verify_current_password(session.user, current_password)
    _validate_password(new_password, session.user, field_name="new_password")
    with transaction.atomic():
        user = lock_user(session.user)
        # The address's owner may have signed in by link since this request was authenticated.
        if not user.sessions.filter(id=session.id).exists():
            raise SessionExpiredError
        replace_password(user, new_password)
        return user.sessions.create()


def replace_password(user: User, password: str | None) -> None:
    """Set `password`, or an unusable one for None, and revoke every session of `user`."""
    user.set_password(password)
    user.save(update_fields=["password"])
    user.sessions.all().delete()


def update_profile(user: User, **values: Any) -> None:
    for name, value in values.items():
        setattr(user, name, value)
    user.save(update_fields=list(values))


@transaction.atomic
def delete_account(user: User) -> None:
    """Delete `user` with all sessions, posts and photo files. Filed reports become anonymous."""
    EmailLink.objects.filter(email=user.email).delete()
    lock_user(user).delete()


def lock_user(user: User) -> User:
    """Return the current row of `user`, locked to serialize that user's writes."""
    try:
        return User.objects.select_for_update(no_key=True).get(id=user.id)
    except User.DoesNotExist:
        raise SessionExpiredError from None


def ensure_not_suspended(user: User) -> None:
    if user.is_suspended:
        raise ApiError(_("Your account is suspended."), code="account_suspended", status_code=403)


def _verify_current_password(user: User, password: str | None) -> None:
    if not password:
        error = ValidationError(_("Enter your current password."), code="required")
        raise ValidationError({"current_password": error})
    with limit_failures({FAILED_PASSWORD_CHECKS_PER_MEMBER: user.id}):
        if not user.check_password(password):
            error = ValidationError(_("The password is wrong."), code="wrong_password")
            raise ValidationError({"current_password": error})


def _validate_password(password: str, user: User, *, field_name: str) -> None:
    try:
        password_validation.validate_password(password, user)
    except ValidationError as error:
        raise ValidationError({field_name: error}) from None
