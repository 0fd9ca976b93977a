from uuid import uuid4

import pytest
from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator
from django.db import connections

from config.asgi import application
from tests.factories.core import CityFactory
from tests.infrastructure import TEST_REDIS_URL, build_redis_channel_layers, requires_redis
from tests.members import build_member_client

pytestmark = pytest.mark.django_db(transaction=True)


async def connect_client():
    client = WebsocketCommunicator(application, "/live")
    is_connected, _subprotocol = await client.connect(timeout=10)
    assert is_connected
    return client


@sync_to_async
def create_post():
    body = {"cityId": CityFactory().id, "text": "Servus"}
    post_id = build_member_client().post("/posts", body).json()["id"]
    connections.close_all()
    return post_id


async def receive_post_id(client):
    message = await client.receive_json_from(timeout=10)
    await client.disconnect()
    return message["id"]


async def test_thousand_idle_clients_all_receive_new_post():
    clients = [await connect_client() for _ in range(1000)]

    post_id = await create_post()

    assert [await receive_post_id(client) for client in clients] == [post_id] * 1000


async def test_frames_from_client_are_not_forwarded():
    client = await connect_client()

    await client.send_json_to({"type": "postRemoved", "ids": []})

    assert await client.receive_nothing() is True
    await client.disconnect()


@requires_redis
async def test_new_post_is_broadcast_through_channels_redis(settings):
    settings.CHANNEL_LAYERS = build_redis_channel_layers(TEST_REDIS_URL, prefix=f"test-{uuid4()}")
    client = await connect_client()

    post_id = await create_post()

    assert await receive_post_id(client) == post_id
    await get_channel_layer().flush()
