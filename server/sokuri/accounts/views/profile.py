from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.accounts.authentication import get_user
from sokuri.accounts.models import User
from sokuri.accounts.serializers import ProfileSerializer


class ProfileView(APIView):
    @extend_schema(operation_id="get_profile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(get_user(request)).data)

    @extend_schema(operation_id="update_profile", request=ProfileSerializer, responses=ProfileSerializer)
    def patch(self, request: Request) -> Response:
        user = get_user(request)
        serializer = ProfileSerializer(user, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        # Saving the whole row could overwrite a concurrent change to another field, such as a deletion request.
        User.objects.filter(pk=user.pk).update(**serializer.validated_data)
        user.refresh_from_db()
        return Response(ProfileSerializer(user).data)
