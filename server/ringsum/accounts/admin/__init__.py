from ringsum.accounts.admin.groups import GroupAdmin
from ringsum.accounts.admin.users import UserAdmin

__all__ = ["GroupAdmin", "UserAdmin"]
