"""The Editors group. Every `migrate` resets its permissions to EDITOR_ACTIONS."""

from typing import Any

from django.apps import apps as installed_apps
from django.apps.registry import Apps
from django.contrib.auth.management import create_permissions
from django.db import DEFAULT_DB_ALIAS
from django.db.models import Q

EDITORS_GROUP_NAME = "Editors"

ALL_ACTIONS = ("view", "add", "change", "delete")
EDITOR_ACTIONS = {
    "core.city": ("view", "add", "change"),
    "core.legalpage": ("view", "add", "change"),
    "events.event": ALL_ACTIONS,
    "events.venue": ALL_ACTIONS,
    "feed.post": ("view", "change"),
    "housing.housinglisting": ALL_ACTIONS,
    "imports.categorymapping": ALL_ACTIONS,
    "imports.importentry": ("view", "change"),
    "imports.importrun": ("view",),
    "imports.source": ALL_ACTIONS,
    "imports.upload": ("view", "add"),
    "imports.venuealias": ("view", "change", "delete"),
    "moderation.crashreport": ("view",),
    "moderation.reportcase": ("view", "change"),
    "news.newsarticle": ALL_ACTIONS,
}


def synchronize_editors_group(
    *, apps: Apps = installed_apps, using: str = DEFAULT_DB_ALIAS, **kwargs: Any
) -> None:
    try:
        group_model = apps.get_model("auth", "Group")
    except LookupError:
        return  # A partial migration has not created the auth tables.

    condition = Q()
    for label, actions in EDITOR_ACTIONS.items():
        app_label, model_name = label.split(".")
        # Django's own receiver may not have run for this app yet.
        app_config = installed_apps.get_app_config(app_label)
        create_permissions(app_config, verbosity=0, apps=apps, using=using)
        codenames = [f"{action}_{model_name}" for action in actions]
        condition |= Q(content_type__app_label=app_label, codename__in=codenames)

    group, _is_created = group_model.objects.using(using).get_or_create(name=EDITORS_GROUP_NAME)
    permission_model = apps.get_model("auth", "Permission")
    group.permissions.set(permission_model.objects.using(using).filter(condition))
