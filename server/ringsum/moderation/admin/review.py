from typing import Any, cast

from django.contrib import messages
from django.core.exceptions import PermissionDenied
from django.db.models import Model
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.utils.translation import gettext as _
from unfold.admin import ModelAdmin

from ringsum.accounts.models import User
from ringsum.core.admin.entries import STATUS_VARIANTS
from ringsum.core.formatting import format_euros
from ringsum.feed.models import Post, PostStatus, ReportReason
from ringsum.moderation import decisions
from ringsum.moderation.forms import PostDecisionForm
from ringsum.moderation.models import CaseStatus, ReportCase
from ringsum.moderation.selectors import get_main_reason

POST_STATUS_VARIANTS: dict[str, str] = {
    PostStatus.VISIBLE: "success",
    PostStatus.HIDDEN: "warning",
    PostStatus.REMOVED: "danger",
}


class ReviewAdmin(ModelAdmin):
    """Replaces the change form with a page that shows the content, its reports and decisions."""

    list_per_page = 50

    def get_review_subject(self, instance: Any) -> tuple[Post | None, ReportCase | None]:
        raise NotImplementedError

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    def change_view(
        self, request: HttpRequest, object_id: str, form_url: str = "", extra_context: Any = None
    ) -> HttpResponse:
        can_decide = self.has_change_permission(request)
        if not (can_decide if request.method == "POST" else self.has_view_permission(request)):
            raise PermissionDenied
        instance = self.get_object(request, object_id)
        if instance is None:
            self.message_user(request, _("This content has been deleted."), messages.WARNING)
            return self._redirect_to_list()
        post, case = self.get_review_subject(instance)
        if request.method == "POST":
            return self._apply_decision(request, post, case)

        reason = get_main_reason(case) if case else ReportReason.OTHER
        context = {
            **self.admin_site.each_context(request),
            "opts": self.opts,
            "original": instance,
            "title": str(instance),
            "post": post,
            "post_status_variant": post and POST_STATUS_VARIANTS.get(post.status),
            "case": case,
            "entry_status_variant": case and STATUS_VARIANTS.get(case.target.status),
            "rent": case and case.housing and format_euros(case.housing.rent_total),
            "form": post and PostDecisionForm(post=post, reason=reason),
            "can_decide": can_decide and (case is None or case.status == CaseStatus.OPEN),
        }
        return TemplateResponse(request, "moderation/review.html", context)

    def _apply_decision(
        self, request: HttpRequest, post: Post | None, case: ReportCase | None
    ) -> HttpResponse:
        editor = cast(User, request.user)
        if case and case.status != CaseStatus.OPEN:
            self.message_user(request, _("These reports are already decided."), messages.WARNING)
            return redirect(request.path)
        if post:
            form = PostDecisionForm(request.POST, post=post)
            if not form.is_valid():
                for errors in form.errors.values():
                    self.message_user(request, str(errors[0]), messages.ERROR)
                return redirect(request.path)
            _decide_post(post, editor, form.cleaned_data["decision"], form.cleaned_data["reason"])
        elif case:
            cases = ReportCase.objects.filter(id=case.id)
            decisions.close_cases(cases, status=CaseStatus.KEPT, editor=editor)
        self.message_user(request, _("Your decision is saved."), messages.SUCCESS)
        return self._redirect_to_list()

    def _redirect_to_list(self) -> HttpResponse:
        return redirect(f"admin:{self.opts.app_label}_{self.opts.model_name}_changelist")


def _decide_post(post: Post, editor: User, decision: str, reason: str) -> None:
    if decision == CaseStatus.KEPT:
        decisions.restore_post(post, editor=editor)
    else:
        suspend_author = decision == CaseStatus.SUSPENDED
        decisions.remove_post(post, reason=reason, editor=editor, suspend_author=suspend_author)
