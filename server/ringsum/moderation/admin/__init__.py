from ringsum.moderation.admin import crash_reports, posts, queue

__all__ = ["crash_reports", "posts", "queue"]
