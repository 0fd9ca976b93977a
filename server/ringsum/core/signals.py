from django.dispatch import Signal

# Sent inside the writing transaction, after the rows are written. `sender` is the model. Each
# keyword argument is a list of UUIDs:
#   ids: every created, changed or deleted entry, drafts included
#   status_changed_ids: entries that were already public and have a new status
#   moved_ids: events that were already public and have a new time or venue
content_changed = Signal()
