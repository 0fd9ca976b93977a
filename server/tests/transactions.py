"""Commit hooks and concurrent transactions."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from django.test import TestCase


def run_commit_hooks():
    return TestCase.captureOnCommitCallbacks(execute=True)


def send_concurrently(send_request, request_count=6):
    """Call `send_request(index)` in parallel threads and return the sorted status codes."""
    barrier = Barrier(request_count)

    def send_in_thread(index):
        barrier.wait()
        try:
            return send_request(index).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(request_count) as executor:
        return sorted(executor.map(send_in_thread, range(request_count)))
