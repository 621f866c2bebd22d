from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.accounts.authentication import get_user
from sokuri.accounts.models import Feedback
from sokuri.accounts.serializers import FeedbackSerializer
from sokuri.core.rate_limits import enforce_rate_limit
from sokuri.core.validation import validate_input

FEEDBACK_RATE = "20/d"
MAX_LISTED_COUNT = 100


class FeedbackView(APIView):
    @extend_schema(operation_id="list_feedback", responses=FeedbackSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists the user's latest 100 messages, newest first."""
        feedback = Feedback.objects.filter(user=get_user(request)).order_by("-created_at")[:MAX_LISTED_COUNT]
        return Response(FeedbackSerializer(feedback, many=True).data)

    @extend_schema(operation_id="send_feedback", request=FeedbackSerializer, responses={201: FeedbackSerializer})
    def post(self, request: Request) -> Response:
        user = get_user(request)
        values = validate_input(FeedbackSerializer, request.data)
        enforce_rate_limit(request, group="feedback", rate=FEEDBACK_RATE, key=str(user.id))
        feedback = Feedback.objects.create(user=user, **values)
        return Response(FeedbackSerializer(feedback).data, status=HTTPStatus.CREATED)
