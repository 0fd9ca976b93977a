"""Shortens Django's format, which wraps in the columns of a list."""

DATETIME_FORMAT = "d.m.Y H:i"
