from functools import cache

from django.http import HttpResponse
from django.utils.cache import patch_vary_headers
from django.utils.text import compress_string
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from sokuri.core.renderers import JsonRenderer
from sokuri.foods.modifiers import PREPARATION_WORDS
from sokuri.foods.serializers import LexiconSerializer
from sokuri.foods.table import get_foods
from sokuri.foods.units import get_units


class LexiconView(APIView):
    @extend_schema(operation_id="get_lexicon", responses=LexiconSerializer)
    def get(self, request: Request) -> HttpResponse:
        """Returns the food names and units, which the app caches for offline use."""
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            response = HttpResponse(compress_lexicon(), "application/json", headers={"Content-Encoding": "gzip"})
        else:
            response = HttpResponse(render_lexicon(), "application/json")
        patch_vary_headers(response, ["Accept-Encoding"])
        return response


@cache
def render_lexicon() -> bytes:
    lexicon = {"foods": get_foods().values(), "units": get_units().values(), "preparation_words": PREPARATION_WORDS}
    return JsonRenderer().render(LexiconSerializer(lexicon).data)


@cache
def compress_lexicon() -> bytes:
    return compress_string(render_lexicon())
