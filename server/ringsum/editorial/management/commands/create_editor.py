from argparse import ArgumentParser
from getpass import getpass
from typing import Any

from django.contrib.auth.models import Group
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError
from django.db import transaction
from django.utils import timezone

from ringsum.accounts.models import User
from ringsum.editorial.permissions import EDITORS_GROUP_NAME


class Command(BaseCommand):
    help = "Create an account in the Editors group. Prompts for the password."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email")
        parser.add_argument("display_name")

    def handle(self, *, email: str, display_name: str, **options: Any) -> None:
        editor = User(
            email=User.objects.normalize_email(email),
            display_name=display_name,
            is_staff=True,
            email_verified_at=timezone.now(),
        )
        try:
            editor.full_clean(exclude=["password", "terms_accepted_at", "suspended_at"])
            editor.set_password(read_password(editor))
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error
        with transaction.atomic():
            editor.save()
            editor.groups.add(Group.objects.get(name=EDITORS_GROUP_NAME))
        self.stdout.write(f"Created the editor {editor.email}.")


def read_password(editor: User) -> str:
    password = getpass()
    validate_password(password, editor)
    if getpass("Password (again): ") != password:
        raise CommandError("The passwords do not match.")
    return password
