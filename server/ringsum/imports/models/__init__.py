from ringsum.imports.models.entries import (
    WAITING_STATES,
    DuplicateDecision,
    EntryState,
    ImportEntry,
    RemoteImage,
    VenueAlias,
)
from ringsum.imports.models.runs import Action, ImportRun, RunStatus, Upload
from ringsum.imports.models.sources import (
    EVENT_KINDS,
    POLLED_KINDS,
    CategoryMapping,
    ImportKind,
    ImportOptions,
    Source,
)

__all__ = [
    "EVENT_KINDS",
    "POLLED_KINDS",
    "WAITING_STATES",
    "Action",
    "CategoryMapping",
    "DuplicateDecision",
    "EntryState",
    "ImportEntry",
    "ImportKind",
    "ImportOptions",
    "ImportRun",
    "RemoteImage",
    "RunStatus",
    "Source",
    "Upload",
    "VenueAlias",
]
