from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.foods.serializers import LexiconSerializer


class LexiconView(APIView):
    @extend_schema(operation_id="get_lexicon", responses=LexiconSerializer)
    def get(self, request: Request) -> Response:
        """Returns the food names and units, which the app caches for offline use."""
        return Response(LexiconSerializer({"foods": [], "units": [], "preparation_words": []}).data)
