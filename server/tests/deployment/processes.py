"""Runs the Procfile's commands."""

import os
import signal
import subprocess
from contextlib import contextmanager, suppress

from django.conf import settings

from tests.deployment.network import WAIT_TIMEOUT_SECONDS, wait_until


def read_procfile():
    lines = (settings.BASE_DIR / "Procfile").read_text().splitlines()
    return dict(line.split(": ", 1) for line in lines)


def run_command(command, environment):
    subprocess.run(command, shell=True, cwd=settings.BASE_DIR, env=environment, check=True)


class ProcessLog:
    """The output of one process since the last `skip_to_end`."""

    def __init__(self, path):
        self.path = path
        self._offset = 0

    def read_text(self):
        return self.path.read_text()[self._offset :]

    def skip_to_end(self):
        self._offset = len(self.path.read_text())

    def wait_for_text(self, text):
        wait_until(lambda: text in self.read_text(), f"{text!r} in {self.path}")


@contextmanager
def start_process(command, environment, log):
    with log.path.open("a") as log_file:
        process = subprocess.Popen(
            f"exec {command}",
            shell=True,
            cwd=settings.BASE_DIR,
            env=environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        # The process group includes the forked workers.
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait(WAIT_TIMEOUT_SECONDS)
