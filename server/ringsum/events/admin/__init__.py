from ringsum.events.admin.events import EventAdmin
from ringsum.events.admin.venues import VenueAdmin

__all__ = ["EventAdmin", "VenueAdmin"]
