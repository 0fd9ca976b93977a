import asyncio
import logging
from functools import partial

import orjson
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis.exceptions import RedisError

from ringsum.live.messages import LiveMessage

logger = logging.getLogger(__name__)

GROUP_NAME = "live"
SEND_TIMEOUT_SECONDS = 1


def broadcast_on_commit(message: LiveMessage) -> None:
    """Send `message` to every /live client after the current transaction commits.

    Delivery is best effort: an unreachable channel layer never fails the write.
    """
    transaction.on_commit(partial(_broadcast_message, message))


def _broadcast_message(message: LiveMessage) -> None:
    try:
        async_to_sync(_send_to_group)(orjson.dumps(message).decode())
    except (RedisError, OSError) as error:
        logger.warning("Dropped live message %s: %s", message["type"], type(error).__name__)


async def _send_to_group(text: str) -> None:
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        await get_channel_layer().group_send(GROUP_NAME, {"type": "forward.text", "text": text})
