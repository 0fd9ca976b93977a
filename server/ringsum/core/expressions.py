"""Query expressions for the lists that are built without model instances."""

from collections.abc import Sequence
from uuid import UUID

from django.db.models import BooleanField, F, FloatField, Func, Value


class UnixTime(Func):
    """Seconds since 1970. Django's loader for timestamps is pure Python and five times slower."""

    template = "date_part('epoch', %(expressions)s)"
    output_field = FloatField()


class IdIn(Func):
    """Equals `id__in=ids`, but passes one parameter, which compiles faster than one for each id."""

    template = "%(expressions)s::uuid[])"
    arg_joiner = " = ANY("
    output_field = BooleanField()

    def __init__(self, ids: Sequence[UUID]) -> None:
        super().__init__(F("id"), Value(f"{{{','.join(map(str, ids))}}}"))
