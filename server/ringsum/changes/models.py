from django.db import models

from ringsum.events.models import Event


class ItemType(models.TextChoices):
    EVENT = "event"
    NEWS = "news"
    HOUSING = "housing"


class ContentChange(models.Model):
    """The latest change to a public entry's status, time or venue."""

    item_id = models.UUIDField(primary_key=True)
    item_type = models.CharField(max_length=10, choices=ItemType)
    status = models.CharField(max_length=10)
    event = models.OneToOneField(Event, models.CASCADE, null=True, related_name="+")
    changed_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(name="content_change_oldest", fields=["changed_at", "item_id"])]

    def __str__(self) -> str:
        return f"{self.item_type} {self.item_id}"
