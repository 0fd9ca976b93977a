from typing import Any

from django import forms
from django.utils.html import format_html
from django.utils.translation import gettext_lazy as _
from unfold.forms import AuthenticationForm, UserChangeForm

from ringsum.accounts.errors import RateLimitError
from ringsum.accounts.models import UserManager
from ringsum.accounts.rate_limits import get_network_address, limit_failed_logins


class EditorLoginForm(AuthenticationForm):
    """The admin's login form, under the same limits as POST /auth/login."""

    def clean(self) -> dict[str, Any]:
        assert self.request is not None
        try:
            with limit_failed_logins(
                email=self.cleaned_data.get("username", ""),
                network_address=get_network_address(self.request),
            ):
                return super().clean()
        except RateLimitError as error:
            raise forms.ValidationError(str(error), code="rate_limited") from None


class UserAdminForm(UserChangeForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # django-unfold's own help text has no German translation.
        self.fields["password"].help_text = format_html(
            '<a href="../password/" class="text-link">{}</a>', _("Set a new password")
        )

    def clean_is_staff(self) -> bool:
        is_staff: bool = self.cleaned_data["is_staff"]
        if is_staff and not self.instance.is_staff and self.instance.has_unverified_email:
            raise forms.ValidationError(
                _(
                    "Anyone could have registered this address. Ask its owner to sign in to the "
                    "app with a link first."
                ),
                code="unverified_email",
            )
        return is_staff


class DeletionRequestForm(forms.Form):
    email = forms.EmailField(
        label=_("E-mail address"),
        label_suffix="",
        max_length=254,
        widget=forms.EmailInput(attrs={"autocomplete": "email"}),
    )

    def clean_email(self) -> str:
        return UserManager.normalize_email(self.cleaned_data["email"])
