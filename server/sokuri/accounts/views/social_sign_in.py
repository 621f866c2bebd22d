from django.conf import settings
from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from sokuri.accounts.serializers import NonceSerializer, ProviderSerializer, SessionSerializer, VerifyIdTokenSerializer
from sokuri.accounts.sessions import start_session
from sokuri.accounts.social_sign_in import get_providers, issue_nonce, redeem_id_token
from sokuri.accounts.views.sign_in import build_session_response
from sokuri.core.rate_limits import enforce_rate_limit
from sokuri.core.validation import validate_input
from sokuri.core.views import PublicView


class ProviderListView(PublicView):
    @extend_schema(operation_id="list_providers", responses=ProviderSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists the OpenID Connect providers. Social sign-in is off while the list is empty."""
        return Response(ProviderSerializer(get_providers(), many=True).data)


class NonceView(PublicView):
    @extend_schema(operation_id="create_nonce", request=None, responses=NonceSerializer)
    def post(self, request: Request) -> Response:
        """Issues the single-use nonce of an authorization request."""
        enforce_rate_limit(request, group="nonce_per_client", rate=settings.SIGN_IN_RATES["verify_per_client"])
        return Response(NonceSerializer({"nonce": issue_nonce()}).data)


class VerifyIdTokenView(PublicView):
    @extend_schema(operation_id="verify_id_token", request=VerifyIdTokenSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchanges a provider's ID token for a bearer token."""
        credentials = validate_input(VerifyIdTokenSerializer, request.data)
        enforce_rate_limit(request, group="verify_per_client", rate=settings.SIGN_IN_RATES["verify_per_client"])
        user = redeem_id_token(**credentials, language=get_language_from_request(request))
        return build_session_response(start_session(user), user)
