from ringsum.imports.admin.aliases import VenueAliasAdmin
from ringsum.imports.admin.review import ReviewQueueAdmin
from ringsum.imports.admin.runs import ImportRunAdmin
from ringsum.imports.admin.sources import SourceAdmin
from ringsum.imports.admin.uploads import UploadAdmin

__all__ = ["ImportRunAdmin", "ReviewQueueAdmin", "SourceAdmin", "UploadAdmin", "VenueAliasAdmin"]
