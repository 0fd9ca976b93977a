import json

from django.conf import settings
from django.contrib.auth.models import Group
from django.utils import timezone

from dev.demo.records import Record, build_id
from ringsum.accounts.models import User
from ringsum.editorial.permissions import EDITORS_GROUP_NAME

LOGINS_PATH = settings.BASE_DIR.parent / "dev" / "logins.json"


def seed_accounts() -> list[User]:
    """Create the missing accounts of dev/logins.json and return the members, in its order."""
    logins = json.loads(LOGINS_PATH.read_bytes())
    editor = _get_or_create_user(logins["editor"], display_name="Redaktion", is_staff=True)
    editor.groups.add(Group.objects.get(name=EDITORS_GROUP_NAME))
    return [
        _get_or_create_user(
            login, display_name=login["displayName"], home_city_id=login["homeCityId"]
        )
        for login in logins["members"]
    ]


def _get_or_create_user(login: Record, **fields: object) -> User:
    email = login["email"]
    return User.objects.filter(email=email).first() or User.objects.create_user(
        email,
        login["password"],
        id=build_id("user", email),
        # Otherwise the first sign-in by link would revoke the password.
        email_verified_at=timezone.now(),
        terms_accepted_at=timezone.now(),
        **fields,
    )
