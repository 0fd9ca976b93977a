from django.test import Client

from ringsum.accounts.models import User

SUPERUSER_EMAIL = "administration@example.org"


def create_sessions() -> dict[str, str | None]:
    """Return a session key for each admin role. The superuser has no password."""
    superuser = User.objects.filter(email=SUPERUSER_EMAIL).first() or User.objects.create_user(
        SUPERUSER_EMAIL, None, display_name="Administration", is_staff=True, is_superuser=True
    )
    return {"editor": _create_session(get_editor()), "superuser": _create_session(superuser)}


def get_editor() -> User:
    return User.objects.filter(is_staff=True, is_superuser=False).earliest("created_at")


def _create_session(user: User) -> str | None:
    client = Client()
    client.force_login(user)
    return client.session.session_key
