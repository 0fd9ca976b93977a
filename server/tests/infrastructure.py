"""Local servers and broker connections for the integration and fault tests."""

import os
import socket
from contextlib import contextmanager

import pytest
from celery import Celery
from django.conf import settings

from config.celery import app as celery_app

TEST_REDIS_URL = os.environ.get("TEST_REDIS_URL")
requires_redis = pytest.mark.skipif(not TEST_REDIS_URL, reason="TEST_REDIS_URL is not set")


@contextmanager
def reserve_closed_port():
    """Yield a loopback port that refuses connections, and that is free after the block."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@contextmanager
def use_broker(url):
    """Publish tasks to `url` instead of running them eagerly."""
    options = settings.CELERY_BROKER_TRANSPORT_OPTIONS
    with Celery(broker=url, broker_transport_options=options):
        try:
            yield
        finally:
            celery_app.set_current()


def build_redis_channel_layers(url, prefix="ringsum-test"):
    return {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [url], "prefix": prefix},
        }
    }
