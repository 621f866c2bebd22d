from typing import Any

from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.accounts.authentication import get_user
from sokuri.core.validation import validate_input
from sokuri.sync.envelopes import (
    MAX_BATCH_SIZE,
    PullQuerySerializer,
    PullResultSerializer,
    PushResultSerializer,
    PushSerializer,
    parse_changes,
)
from sokuri.sync.pull import pull_changes
from sokuri.sync.push import push_changes
from sokuri.sync.serializers import SyncedSerializer


def create_sync_view(record_serializer: type[SyncedSerializer[Any]]) -> type[APIView]:
    """Return the endpoint of one entity. Each entity has its own view class so that OpenAPI types its records."""
    model = record_serializer.get_model()

    def add_records_field(envelope: type[Any], **list_options: Any) -> Any:
        records_field = serializers.ListField(child=record_serializer(), **list_options)
        return type(model.__name__ + envelope.__name__, (envelope,), {"records": records_field})

    pull_result_serializer = add_records_field(PullResultSerializer)
    push_result_serializer = add_records_field(PushResultSerializer)
    push_serializer = add_records_field(PushSerializer, max_length=MAX_BATCH_SIZE)

    class SyncView(APIView):
        @extend_schema(
            operation_id=f"pull_{model.entity}", parameters=[PullQuerySerializer], responses=pull_result_serializer
        )
        @method_decorator(gzip_page)
        def get(self, request: Request) -> Response:
            """Returns one page of the changes after `since`."""
            since = int(validate_input(PullQuerySerializer, request.query_params)["since"])
            return Response(pull_result_serializer(pull_changes(get_user(request), model, since=since)).data)

        @extend_schema(operation_id=f"push_{model.entity}", request=push_serializer, responses=push_result_serializer)
        def put(self, request: Request) -> Response:
            """Applies the changes, and answers for each id with its stored state or a rejection."""
            # One serializer validates and renders the records, because building its fields is slow.
            serializer = record_serializer(context={"user": get_user(request)})
            result = push_changes(serializer, parse_changes(request.data))
            records = [serializer.to_representation(record) for record in result.records]
            return Response({**PushResultSerializer(result).data, "records": records})

    return SyncView
