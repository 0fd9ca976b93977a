from django.urls import path

from ringsum.live.consumers import LiveConsumer

websocket_urlpatterns = [path("live", LiveConsumer.as_asgi())]  # type: ignore[no-untyped-call]
