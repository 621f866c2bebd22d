import re

import pytest
import yaml
from django.conf import settings

SCHEMA = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text("utf-8"))
OPERATIONS = [operation for methods in SCHEMA["paths"].values() for operation in methods.values()]
FIXED_LENGTH_FORMATS = {"date", "date-time", "uuid"}
BOUNDED_PATTERN = re.compile(r"\^\[[^]]+\]\{[0-9,]*[0-9]\}\$")


def list_input_schemas(operation):
    parameters = [(parameter["name"], parameter["schema"]) for parameter in operation.get("parameters", [])]
    bodies = [("body", media["schema"]) for media in operation.get("requestBody", {}).get("content", {}).values()]
    return parameters + bodies


def find_unlimited_fields(path, schema):
    """Yield the path of each string and array within `schema` that has no stated limit."""
    if "$ref" in schema:
        schema = SCHEMA["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if not has_limit(schema):
        yield path
    for name, property_schema in schema.get("properties", {}).items():
        yield from find_unlimited_fields(f"{path}.{name}", property_schema)
    for part in [*schema.get("allOf", []), *schema.get("oneOf", []), *filter(None, [schema.get("items")])]:
        yield from find_unlimited_fields(path, part)


def has_limit(schema):
    match schema:
        case {"type": "array"}:
            return "maxItems" in schema
        case {"type": "string", "format": "binary"}:
            return re.search(r"\d+ MB", schema.get("description", ""))
        case {"type": "string"}:
            return (
                schema.keys() & {"enum", "maxLength"}
                or schema.get("format") in FIXED_LENGTH_FORMATS
                or BOUNDED_PATTERN.fullmatch(schema.get("pattern", ""))
            )
        case {"type": "object"}:
            return "additionalProperties" not in schema
    return bool(schema)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation["operationId"])
def test_every_text_field_list_and_upload_states_its_limit(operation):
    inputs = list_input_schemas(operation)

    assert [path for name, schema in inputs for path in find_unlimited_fields(name, schema)] == []
