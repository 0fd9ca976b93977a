"""The log format of every production process, which keeps request data out of the logs."""

import logging
import re
import traceback
from collections.abc import Iterator
from typing import Any

import psycopg
from django.core.exceptions import ImproperlyConfigured
from redis.exceptions import RedisError

# The messages of these errors describe the environment. Any other message can quote user input,
# as in "invalid input syntax for type uuid: <value>".
ENVIRONMENT_ERRORS = (
    ImportError,
    ImproperlyConfigured,
    OSError,
    RedisError,
    psycopg.OperationalError,
)
PRIVATE_TEXT = re.compile(
    r"""
    (?<=\S)\?\S+                    # a query string
    | [^\s@]{1,254}@[^\s@]+         # an e-mail address, or the credentials in a URL
    | (?<=raised\ unexpected:\ ).+  # the exception's message in Celery's report of a failure
    | eyJ[\w-]+\.[\w-]+\.[\w-]+     # a JSON Web Token
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    """Masks PRIVATE_TEXT, and omits exception messages except those of ENVIRONMENT_ERRORS."""

    def format(self, record: logging.LogRecord) -> str:
        # Discards the unredacted traceback that another formatter may have cached.
        record.exc_text = None
        return super().format(record)

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        return _redact_text(super().formatMessage(record))

    def formatException(self, ei: Any) -> str:  # noqa: N802
        return "\nCaused by: ".join(map(_format_error, _iterate_causes(ei[1])))


def _redact_text(text: str) -> str:
    return PRIVATE_TEXT.sub("[redacted]", text)


def _iterate_causes(error: BaseException | None) -> Iterator[BaseException]:
    """Yield `error`, then its chained exceptions. Chains can have cycles."""
    visited_ids = set()
    while error is not None and id(error) not in visited_ids:
        visited_ids.add(id(error))
        yield error
        error = error.__cause__ if error.__suppress_context__ else error.__context__


def _format_error(error: BaseException) -> str:
    summary = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, ENVIRONMENT_ERRORS):
        summary += f": {_redact_text(str(error))}"
    return "".join([summary, "\n", *traceback.format_tb(error.__traceback__)]).rstrip()
