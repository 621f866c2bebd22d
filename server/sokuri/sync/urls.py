from django.urls import path
from django.utils.module_loading import autodiscover_modules

from sokuri.sync.registry import serializer_by_entity
from sokuri.sync.views import create_sync_view

autodiscover_modules("sync")

urlpatterns = [
    path(f"sync/{entity}", create_sync_view(serializer_class).as_view())
    for entity, serializer_class in serializer_by_entity.items()
]
