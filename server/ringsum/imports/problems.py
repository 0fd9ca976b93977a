"""Messages about a file or a download, stored untranslated so each editor reads their language."""

from dataclasses import dataclass, field

from django.utils.translation import gettext, gettext_noop

from ringsum.imports.limits import MAX_FILE_BYTES, MAX_FILE_MEGABYTES, MAX_RECORD_COUNT

FILE_SIZE_MESSAGE = gettext_noop(
    "The file is larger than %(limit)s MB. Split it into smaller files."
)
END_BEFORE_START_MESSAGE = gettext_noop("The end is before the start.")


@dataclass(frozen=True, slots=True)
class Problem:
    message_id: str
    params: dict[str, str | int] = field(default_factory=dict)
    row: int | None = None
    column: str = ""
    title: str = ""

    @property
    def cause(self) -> str:
        return gettext(self.message_id) % self.params

    def __str__(self) -> str:
        row = gettext("Row %(number)s") % {"number": self.row} if self.row else ""
        column = gettext("column “%(name)s”") % {"name": self.column} if self.column else ""
        position = ", ".join(filter(None, [row, column])) or self.title
        return f"{position}: {self.cause}" if position else self.cause


class ProblemError(Exception):
    """Base of errors whose `message_id` is marked with `gettext_noop` and shown to editors."""

    def __init__(self, message_id: str, **params: str | int) -> None:
        super().__init__(message_id % params)
        self.problem = Problem(message_id, params)


class ImportRefusedError(ProblemError):
    """The whole file or download is unusable."""


class InvalidValueError(ProblemError):
    """One record is unusable; the other records are not affected."""


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise ImportRefusedError(FILE_SIZE_MESSAGE, limit=MAX_FILE_MEGABYTES)


def check_record_count(record_count: int) -> None:
    if record_count > MAX_RECORD_COUNT:
        raise ImportRefusedError(
            gettext_noop("The file has more than %(limit)s entries. Split it into smaller files."),
            limit=MAX_RECORD_COUNT,
        )
