"""The messages that /live sends. They carry ids only; clients fetch the content over HTTP."""

from typing import Literal, TypedDict


class PostCreatedMessage(TypedDict):
    type: Literal["postCreated"]
    id: str
    cityId: str
    authorId: str


class PostRemovedMessage(TypedDict):
    type: Literal["postRemoved"]
    ids: list[str]


class EventChangedMessage(TypedDict):
    type: Literal["eventChanged"]
    # None after a bulk change: any event may have changed.
    ids: list[str] | None


LiveMessage = PostCreatedMessage | PostRemovedMessage | EventChangedMessage
