from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.accounts.authentication import get_user
from sokuri.core.rate_limits import enforce_rate_limit
from sokuri.core.validation import validate_input
from sokuri.moderation.cases import report_entry
from sokuri.moderation.serializers import ReportSerializer

REPORT_RATE = "30/h"


class ReportView(APIView):
    @extend_schema(operation_id="report_entry", request=ReportSerializer, responses={204: None})
    def post(self, request: Request, entry_id: UUID) -> Response:
        reporter = get_user(request)
        reason = validate_input(ReportSerializer, request.data)["reason"]
        enforce_rate_limit(request, group="reports", rate=REPORT_RATE, key=str(reporter.id))
        report_entry(reporter, entry_id, reason=reason)
        return Response(status=HTTPStatus.NO_CONTENT)
