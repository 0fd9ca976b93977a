"""Exceptions that all apps share."""

import math
from datetime import datetime

from django.db import InterfaceError, OperationalError
from django.utils import timezone
from rest_framework import exceptions

DATABASE_ERRORS = (OperationalError, InterfaceError)


class ApiError(exceptions.APIException):
    """An error of the whole request. `code` is stable, and the app translates it."""

    def __init__(
        self, message: str, *, code: str, status_code: int = 400, retry_at: datetime | None = None
    ) -> None:
        super().__init__(message, code)
        self.status_code = status_code
        self.retry_at = retry_at
        if retry_at is not None:
            # DRF's handler turns `wait` into the Retry-After header.
            self.wait = max(1, math.ceil((retry_at - timezone.now()).total_seconds()))


class StorageUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__("The file storage is unavailable.", code="unavailable", status_code=503)
