"""The HTML pages behind the links in mails. Only a POST consumes a token."""

from urllib.parse import urlencode

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_http_methods, require_safe

from ringsum.accounts import links
from ringsum.accounts.errors import InvalidLinkError
from ringsum.accounts.forms import DeletionRequestForm
from ringsum.accounts.link_tokens import LINK_LIFETIME_MINUTES, select_valid_links
from ringsum.accounts.models import LinkPurpose
from ringsum.accounts.rate_limits import get_network_address
from ringsum.core.errors import ApiError


@never_cache
@require_safe
def open_magic_link(request: HttpRequest) -> HttpResponse:
    token = request.GET.get("token", "")
    if not select_valid_links(token, LinkPurpose.SIGN_IN).exists():
        return _render_invalid_link(request, LinkPurpose.SIGN_IN)
    app_url = f"ringsum://magic-link?{urlencode({'token': token})}"
    return render(request, "accounts/magic_link.html", {"app_url": app_url})


@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def request_account_deletion(request: HttpRequest) -> HttpResponse:
    form = DeletionRequestForm(request.POST if request.method == "POST" else None)
    status_code = 200
    if form.is_valid():
        try:
            links.request_link(
                email=form.cleaned_data["email"],
                purpose=LinkPurpose.DELETE_ACCOUNT,
                network_address=get_network_address(request),
            )
        except ApiError as error:
            form.add_error("email", str(error))
            status_code = error.status_code
        else:
            context = {"minutes": LINK_LIFETIME_MINUTES}
            return render(request, "accounts/deletion_requested.html", context)
    return render(request, "accounts/deletion_request.html", {"form": form}, status=status_code)


@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def confirm_account_deletion(request: HttpRequest) -> HttpResponse:
    token = request.GET.get("token", "")
    if request.method == "POST":
        try:
            links.redeem_deletion_link(token)
        except InvalidLinkError:
            return _render_invalid_link(request, LinkPurpose.DELETE_ACCOUNT)
        return render(request, "accounts/deletion_complete.html")
    if not select_valid_links(token, LinkPurpose.DELETE_ACCOUNT).exists():
        return _render_invalid_link(request, LinkPurpose.DELETE_ACCOUNT)
    return render(request, "accounts/deletion_confirm.html")


def _render_invalid_link(request: HttpRequest, purpose: LinkPurpose) -> HttpResponse:
    context = {"is_sign_in": purpose == LinkPurpose.SIGN_IN, "minutes": LINK_LIFETIME_MINUTES}
    return render(request, "accounts/invalid_link.html", context, status=410)
