"""Each app registers its entities in a `sync` module, which the URL configuration discovers."""

from typing import Any, TypeVar

from sokuri.sync.serializers import SyncedSerializer

SerializerClassT = TypeVar("SerializerClassT", bound=type[SyncedSerializer[Any]])

serializer_by_entity: dict[str, type[SyncedSerializer[Any]]] = {}


def register_entity(serializer_class: SerializerClassT) -> SerializerClassT:
    serializer_by_entity[serializer_class.get_model().entity] = serializer_class
    return serializer_class
