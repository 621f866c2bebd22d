from typing import Any

from rest_framework import serializers

from sokuri.moderation.models import ReportReason


class ReportSerializer(serializers.Serializer[Any]):
    reason = serializers.ChoiceField(ReportReason.choices)
