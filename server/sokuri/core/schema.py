"""OpenAPI generation."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers

from sokuri.core.errors import ErrorCode


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    detail = serializers.CharField()


class LocalTimeExtension(OpenApiSerializerFieldExtension):
    """OpenAPI's "time" format requires a UTC offset, which a time of day does not have."""

    target_class = "rest_framework.fields.TimeField"

    def map_serializer_field(self, auto_schema: AutoSchema, direction: str) -> dict[str, Any]:
        return {"type": "string", "pattern": r"^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$", "maxLength": 8}


class ErrorAwareSchema(AutoSchema):
    """Documents the error format on every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            reference = self.resolve_serializer(ApiErrorSerializer, "response").ref
            response = {"description": "An error", "content": {"application/json": {"schema": reference}}}
            operation["responses"].update({"4XX": response, "5XX": response})
        return operation


def require_response_properties(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark every property of a response as required: serializers always output them, even when input may omit them."""
    for name, schema in result["components"]["schemas"].items():
        if "properties" in schema and not name.endswith("Request"):
            schema["required"] = sorted(schema["properties"])
    return result
