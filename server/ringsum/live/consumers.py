from channels.generic.websocket import AsyncWebsocketConsumer

from ringsum.live.broadcast import GROUP_NAME


class LiveConsumer(AsyncWebsocketConsumer):
    """Forwards broadcasts to one anonymous client and ignores the client's frames."""

    groups = [GROUP_NAME]

    async def forward_text(self, event: dict[str, str]) -> None:
        await self.send(text_data=event["text"])  # type: ignore[no-untyped-call]
