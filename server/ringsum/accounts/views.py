from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringsum.accounts import links, services
from ringsum.accounts.authentication import MemberView
from ringsum.accounts.export import AccountExportSerializer, export_account
from ringsum.accounts.models import LinkPurpose
from ringsum.accounts.rate_limits import get_network_address
from ringsum.accounts.serializers import (
    LinkSessionSerializer,
    LogInSerializer,
    MagicLinkSerializer,
    PasswordChangeSerializer,
    ProfileSerializer,
    ProfileUpdateSerializer,
    RedeemMagicLinkSerializer,
    SessionSerializer,
    SignUpSerializer,
)
from ringsum.core.errors import ApiError
from ringsum.core.request_parsing import parse_body


class SignUpView(APIView):
    @extend_schema(
        operation_id="signUp", request=SignUpSerializer, responses={201: SessionSerializer}
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, SignUpSerializer)
        session = services.sign_up(
            email=body["email"],
            password=body["password"],
            display_name=body["display_name"],
            network_address=get_network_address(request),
        )
        return Response(SessionSerializer(session).data, status=201)


class LogInView(APIView):
    @extend_schema(operation_id="logIn", request=LogInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        session = services.log_in(
            **parse_body(request, LogInSerializer), network_address=get_network_address(request)
        )
        return Response(SessionSerializer(session).data)


class LogOutView(MemberView):
    @extend_schema(operation_id="logOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        self.session.delete()
        return Response(status=204)


class MagicLinkView(APIView):
    @extend_schema(
        operation_id="requestMagicLink", request=MagicLinkSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Send a sign-in link in the language of Accept-Language. All addresses get one reply."""
        links.request_link(
            **parse_body(request, MagicLinkSerializer),
            purpose=LinkPurpose.SIGN_IN,
            network_address=get_network_address(request),
        )
        return Response(status=204)


class RedeemMagicLinkView(APIView):
    @extend_schema(
        operation_id="redeemMagicLink",
        request=RedeemMagicLinkSerializer,
        responses=LinkSessionSerializer,
    )
    def post(self, request: Request) -> Response:
        """Sign in. A new address gets 409 `profile_required`, which leaves the token valid."""
        sign_in = links.redeem_sign_in_link(**parse_body(request, RedeemMagicLinkSerializer))
        context = {"was_password_cleared": sign_in.was_password_cleared}
        return Response(LinkSessionSerializer(sign_in.session, context=context).data)


class ProfileView(MemberView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(self.session).data)

    @extend_schema(
        operation_id="updateProfile", request=ProfileUpdateSerializer, responses=ProfileSerializer
    )
    def patch(self, request: Request) -> Response:
        services.update_profile(self.member, **parse_body(request, ProfileUpdateSerializer))
        return Response(ProfileSerializer(self.session).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        if self.member.is_staff:
            raise ApiError(
                _("An editor’s account can only be deleted in the admin."),
                code="editor_account",
                status_code=403,
            )
        services.delete_account(self.member)
        return Response(status=204)


class PasswordView(MemberView):
    @extend_schema(
        operation_id="changePassword", request=PasswordChangeSerializer, responses=SessionSerializer
    )
    def put(self, request: Request) -> Response:
        """Set the password. Every token is revoked, and the reply carries a new one."""
        session = services.change_password(
            self.session, **parse_body(request, PasswordChangeSerializer)
        )
        return Response(SessionSerializer(session).data)


class ExportView(MemberView):
    @extend_schema(operation_id="exportAccount", responses=AccountExportSerializer)
    def get(self, request: Request) -> Response:
        return Response(export_account(self.member))
