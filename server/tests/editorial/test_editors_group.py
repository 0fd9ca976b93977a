import pytest
from django.contrib.auth.models import Group, Permission
from django.core.management import CommandError, call_command

from ringsum.accounts.models import User
from ringsum.editorial.management.commands import create_editor
from ringsum.editorial.permissions import EDITOR_ACTIONS

pytestmark = pytest.mark.django_db

PASSWORD = "a long test passphrase"


def test_migrate_resets_the_group_to_exactly_the_listed_permissions():
    group = Group.objects.get(name="Editors")
    group.permissions.set(Permission.objects.filter(codename="change_user"))

    call_command("migrate", verbosity=0)

    assert set(group.permissions.values_list("codename", flat=True)) == {
        f"{action}_{label.split('.')[1]}"
        for label, actions in EDITOR_ACTIONS.items()
        for action in actions
    }


def test_editor_can_open_every_page_of_the_sidebar(editor_client):
    sections = editor_client.get("/admin/").context["sidebar_navigation"]
    links = [item["link"] for section in sections for item in section["items"]]

    assert [editor_client.get(link, follow=True).status_code for link in links] == [200] * 15


@pytest.mark.parametrize("path", ["accounts/user/", "auth/group/", "core/city/passau/delete/"])
def test_editor_cannot_administer(editor_client, path):
    assert editor_client.get(f"/admin/{path}").status_code == 403


def test_create_editor_adds_a_member_of_the_group(monkeypatch):
    monkeypatch.setattr(create_editor, "getpass", lambda *prompt: PASSWORD)

    call_command("create_editor", "Resi@Example.org", "Resi")

    editor = User.objects.get(email="resi@example.org", is_staff=True, is_superuser=False)
    assert editor.check_password(PASSWORD)
    assert editor.has_perm("events.add_event")


def test_create_editor_rejects_a_weak_password(monkeypatch):
    monkeypatch.setattr(create_editor, "getpass", lambda *prompt: "abc")

    with pytest.raises(CommandError, match="too short"):
        call_command("create_editor", "resi@example.org", "Resi")


def test_system_checks_need_no_tables(django_assert_num_queries):
    # `migrate` runs the checks before it creates the first table.
    with django_assert_num_queries(0):
        call_command("check")
