from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminSelectWidget

from ringsum.feed.models import Post, ReportReason
from ringsum.moderation.models import CaseStatus


class PostDecisionForm(forms.Form):
    decision = forms.ChoiceField(
        choices=[choice for choice in CaseStatus.choices if choice[0] != CaseStatus.OPEN]
    )
    reason = forms.ChoiceField(
        label=_("Reason that the author sees after a removal"),
        choices=ReportReason.choices,
        widget=UnfoldAdminSelectWidget,
    )
    revision = forms.CharField(widget=forms.HiddenInput)

    def __init__(self, data: Any = None, *, post: Post, reason: str = ReportReason.OTHER) -> None:
        self.current_revision = (post.edited_at or post.created_at).isoformat()
        super().__init__(data, initial={"reason": reason, "revision": self.current_revision})

    def clean_revision(self) -> str:
        if self.cleaned_data["revision"] != self.current_revision:
            raise forms.ValidationError(_("The author has just edited this post. Review it again."))
        return self.current_revision
