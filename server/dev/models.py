from django.db import models


class DemoMarker(models.Model):
    """A row here marks the database as one that `seed_demo` may overwrite."""

    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Demo database since {self.created_at:%Y-%m-%d}"
