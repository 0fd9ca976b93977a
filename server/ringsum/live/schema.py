from typing import Any, get_args

from drf_spectacular.plumbing import resolve_type_hint

from ringsum.live.messages import LiveMessage


def add_live_message(result: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
    """drf-spectacular postprocessing hook: add LiveMessage, which no HTTP operation refers to."""
    result["components"]["schemas"]["LiveMessage"] = {
        "description": "A JSON text frame that the server sends on the WebSocket /live.",
        "oneOf": [resolve_type_hint(message_type) for message_type in get_args(LiveMessage)],
    }
    return result
