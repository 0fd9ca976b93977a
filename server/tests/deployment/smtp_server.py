from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.deployment.network import HOST, WAIT_TIMEOUT_SECONDS, find_free_port, wait_until
from tests.members import parse_link_token


class FakeSmtpServer:
    """Keeps the last mail of each recipient, and rejects those in `unknown_recipients`."""

    def __init__(self):
        self.port = find_free_port()
        self.unknown_recipients = set()
        self._messages = {}

    def __enter__(self):
        self._controller = Controller(
            self, hostname=HOST, port=self.port, ready_timeout=WAIT_TIMEOUT_SECONDS
        )
        self._controller.start()
        return self

    def __exit__(self, *exception_info):
        self._controller.stop()

    @contextmanager
    def refuse_connections(self):
        self.__exit__()
        try:
            yield
        finally:
            self.__enter__()

    def wait_for_token(self, email):
        message = wait_until(lambda: self._messages.pop(email, None), f"a mail to {email}")
        return parse_link_token(message.get_body(["plain"]).get_content())

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.unknown_recipients:
            return f"550 No such user: {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        self._messages[envelope.rcpt_tos[0]] = message
        return "250 OK"
