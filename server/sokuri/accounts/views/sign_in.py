from http import HTTPStatus

from django.conf import settings
from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.accounts.authentication import get_session, get_user
from sokuri.accounts.models import User
from sokuri.accounts.serializers import SendCodeSerializer, SessionSerializer, VerifyCodeSerializer
from sokuri.accounts.sessions import renew_session, start_session
from sokuri.accounts.sign_in_codes import redeem_sign_in_code, send_sign_in_code
from sokuri.core.rate_limits import enforce_rate_limit
from sokuri.core.validation import validate_input
from sokuri.core.views import PublicView


class SendCodeView(PublicView):
    @extend_schema(operation_id="send_code", request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mails a 6-digit code in the language of the Accept-Language header."""
        email = validate_input(SendCodeSerializer, request.data)["email"]
        rates = settings.SIGN_IN_RATES
        enforce_rate_limit(request, group="code_per_client", rate=rates["code_per_client"])
        enforce_rate_limit(request, group="code_per_address", rate=rates["code_per_address"], key=email)
        send_sign_in_code(email=email, language=get_language_from_request(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class VerifyCodeView(PublicView):
    @extend_schema(operation_id="verify_code", request=VerifyCodeSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchanges a code for a bearer token."""
        credentials = validate_input(VerifyCodeSerializer, request.data)
        enforce_rate_limit(request, group="verify_per_client", rate=settings.SIGN_IN_RATES["verify_per_client"])
        user = redeem_sign_in_code(**credentials, language=get_language_from_request(request))
        return build_session_response(start_session(user), user)


class SessionView(APIView):
    @extend_schema(operation_id="renew_session", request=None, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Issues a token with a new expiry for the same session."""
        return build_session_response(renew_session(get_session(request)), get_user(request))

    @extend_schema(operation_id="revoke_session", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Revokes every token of this device."""
        get_session(request).delete()
        return Response(status=HTTPStatus.NO_CONTENT)


def build_session_response(token: str, user: User) -> Response:
    return Response(SessionSerializer({"token": token, "profile": user}).data)
