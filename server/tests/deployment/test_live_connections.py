import asyncio
import json
from collections import Counter
from contextlib import AsyncExitStack

from websockets.asyncio.client import connect

from tests.deployment.actions import create_post
from tests.deployment.network import HOST, WAIT_TIMEOUT_SECONDS


async def test_broadcast_reaches_1000_idle_connections(deployment, member):
    url = f"ws://{HOST}:{deployment.live_port}/live"
    async with AsyncExitStack() as stack:
        clients = [await stack.enter_async_context(connect(url, proxy=None)) for _ in range(1000)]

        post_id = create_post(member)

        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            messages = [json.loads(await client.recv()) for client in clients]
    assert Counter(message["id"] for message in messages) == {post_id: 1000}
