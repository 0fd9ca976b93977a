from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringsum.accounts.authentication import MemberView
from ringsum.accounts.rate_limits import get_network_address
from ringsum.core.request_parsing import parse_body
from ringsum.moderation.reporting import create_crash_report, create_report
from ringsum.moderation.serializers import CrashReportSerializer, ReportSerializer


class ReportView(MemberView):
    permission_classes = [AllowAny]

    @extend_schema(operation_id="createReport", request=ReportSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Report an event, a post or a listing. A repeated report succeeds and counts once."""
        body = parse_body(request, ReportSerializer)
        if bool(self.optional_member) == ("install_id" in body):
            raise ValidationError(
                {"install_id": "Send either a session token or installId."}, "token_or_install_id"
            )
        create_report(
            **body, reporter=self.optional_member, network_address=get_network_address(request)
        )
        return Response(status=204)


class CrashReportView(APIView):
    @extend_schema(
        operation_id="createCrashReport", request=CrashReportSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        create_crash_report(
            **parse_body(request, CrashReportSerializer),
            network_address=get_network_address(request),
        )
        return Response(status=204)
