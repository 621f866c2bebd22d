from typing import Any

from rest_framework import serializers

from sokuri.accounts.models import Feedback, User
from sokuri.accounts.sign_in_codes import CODE_LENGTH
from sokuri.core.validation import TextField
from sokuri.foods.text import normalize_characters


class ProfileSerializer(serializers.ModelSerializer[User]):
    display_name = TextField(max_length=30)

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "display_name",
            "preferred_retailer",
            "notify_recs",
            "notify_meals",
            "breakfast_time",
            "lunch_time",
            "dinner_time",
            "created_at",
        ]
        read_only_fields = ["id", "email", "created_at"]


class EmailAddressField(serializers.EmailField):
    """Gives one value for all spellings of a mailbox, so that they share one account and one rate limit."""

    def to_internal_value(self, data: Any) -> str:
        email = normalize_characters(super().to_internal_value(data)).strip().lower()
        local_part, separator, domain = email.rpartition("@")
        try:
            # The mail backend encodes the domain as IDNA, which maps several spellings to one and refuses others.
            return local_part + separator + domain.encode("idna").decode("idna")
        except UnicodeError:
            self.fail("invalid")


class SendCodeSerializer(serializers.Serializer[Any]):
    email = EmailAddressField(max_length=254)


class VerifyCodeSerializer(SendCodeSerializer):
    code = serializers.RegexField(r"^[0-9]+$", min_length=CODE_LENGTH, max_length=CODE_LENGTH)


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    profile = ProfileSerializer()


class ProviderSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    name = serializers.CharField()
    issuer = serializers.CharField()
    client_id = serializers.CharField()
    redirect_url = serializers.CharField()


class NonceSerializer(serializers.Serializer[Any]):
    nonce = serializers.CharField()


class VerifyIdTokenSerializer(serializers.Serializer[Any]):
    provider_id = serializers.CharField(max_length=50)
    id_token = serializers.CharField(max_length=8192)


class FeedbackSerializer(serializers.ModelSerializer[Feedback]):
    text = TextField(max_length=2000)

    class Meta:
        model = Feedback
        fields = ["id", "category", "text", "created_at"]
        read_only_fields = ["id", "created_at"]
