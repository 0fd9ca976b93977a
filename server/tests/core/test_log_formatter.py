import logging
from smtplib import SMTPRecipientsRefused

import pytest

from config.log_formatter import RedactingFormatter


def format_record(message, error=None):
    exc_info = (type(error), error, error.__traceback__) if error else None
    record = logging.LogRecord("test", logging.ERROR, __file__, 1, message, (), exc_info)
    return RedactingFormatter().format(record)


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("GET /search?query=jazz failed", "GET /search[redacted] failed"),
        ("Cannot reach resi@example.org today", "Cannot reach [redacted] today"),
        ("Cannot reach redis://:secret@localhost/0", "Cannot reach [redacted]"),
        ("Bearer eyJhbGciOi.eyJzaWQiOi.c2ln-_", "Bearer [redacted]"),
        ("Task a[1] raised unexpected: KeyError('a b')", "Task a[1] raised unexpected: [redacted]"),
        ("Is the server running? Retrying.", "Is the server running? Retrying."),
    ],
)
def test_private_text_in_message_is_masked(message, expected):
    assert format_record(message) == expected


def test_exception_chain_has_types_without_messages():
    error = ValueError("jazz")
    error.__cause__ = KeyError("jazz")

    assert format_record("Failed", error) == (
        "Failed\nbuiltins.ValueError\nCaused by: builtins.KeyError"
    )


def test_exception_has_its_stack_frames():
    with pytest.raises(ZeroDivisionError) as raised:
        _ = 1 / 0

    assert "in test_exception_has_its_stack_frames" in format_record("Failed", raised.value)


def test_environment_error_keeps_its_masked_message():
    error = SMTPRecipientsRefused("No such user resi@example.org")

    assert format_record("Failed", error) == (
        "Failed\nsmtplib.SMTPRecipientsRefused: No such user [redacted]"
    )
