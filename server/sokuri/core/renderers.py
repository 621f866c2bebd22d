from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer


class JsonRenderer(JSONRenderer):
    """Renders like CamelCaseJSONRenderer, but converts each distinct key only once."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        content: bytes = super().render(camelize_keys(data), *args, **kwargs)
        return content


def camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {camelize_key(key): camelize_keys(value) for key, value in data.items()}
    if isinstance(data, list):
        return [camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def camelize_key(key: str) -> str:
    (camel_case_key,) = camelize({key: None})
    return str(camel_case_key)
