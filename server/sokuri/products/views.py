from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.core.validation import validate_input
from sokuri.products.alternatives import find_alternatives
from sokuri.products.serializers import AlternativesQuerySerializer, AlternativesSerializer


class AlternativesView(APIView):
    @extend_schema(
        operation_id="find_alternatives", parameters=[AlternativesQuerySerializer], responses=AlternativesSerializer
    )
    def get(self, request: Request) -> Response:
        """Returns the catalog's products for an ingredient: the named brand's, its company's, then the others."""
        query = validate_input(AlternativesQuerySerializer, request.query_params)
        return Response(AlternativesSerializer(find_alternatives(**query)).data)
