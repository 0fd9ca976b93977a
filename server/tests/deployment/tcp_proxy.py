"""A TCP proxy on loopback that simulates outages of PostgreSQL and Redis."""

import asyncio
from contextlib import contextmanager, suppress
from threading import Thread

from tests.deployment.network import HOST, find_free_port


class TcpProxy:
    """Forwards to the streams that the coroutine function `open_upstream` returns."""

    def __init__(self, open_upstream):
        self.port = find_free_port()
        self._open_upstream = open_upstream
        self._writers = set()
        self._is_stalled = False
        self._loop = asyncio.new_event_loop()
        self._thread = Thread(target=self._loop.run_forever, daemon=True)

    def __enter__(self):
        self._thread.start()
        self._run_coroutine(self._start_server())
        return self

    def __exit__(self, *exception_info):
        self._run_coroutine(self._stop_server())
        self._loop.call_soon_threadsafe(self._loop.stop)
        self._thread.join()
        self._loop.close()

    @contextmanager
    def refuse_connections(self):
        """Reset the open connections and refuse new ones, like a stopped server."""
        self._run_coroutine(self._stop_server())
        try:
            yield
        finally:
            self._run_coroutine(self._start_server())

    @contextmanager
    def stall_connections(self):
        """Accept connections and forward nothing, like a frozen server that then restarts."""
        self._is_stalled = True
        try:
            yield
        finally:
            with self.refuse_connections():
                self._is_stalled = False

    def _run_coroutine(self, coroutine):
        asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()

    async def _start_server(self):
        self._server = await asyncio.start_server(self._handle_client, HOST, self.port)

    async def _stop_server(self):
        self._server.close()
        while tasks := asyncio.all_tasks() - {asyncio.current_task()}:
            while self._writers:
                self._writers.pop().transport.abort()
            await asyncio.wait(tasks, timeout=0.05)

    async def _handle_client(self, client_reader, client_writer):
        upstream_reader, upstream_writer = await self._open_upstream()
        self._writers |= {client_writer, upstream_writer}
        await asyncio.gather(
            self._forward_bytes(client_reader, upstream_writer),
            self._forward_bytes(upstream_reader, client_writer),
        )

    async def _forward_bytes(self, reader, writer):
        with suppress(OSError):
            while chunk := await reader.read(65536):
                if not self._is_stalled:
                    writer.write(chunk)
                    await writer.drain()
        writer.close()
