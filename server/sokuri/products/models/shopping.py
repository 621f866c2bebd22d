from django.db import models
from django.utils import timezone

from sokuri.accounts.models import Retailer
from sokuri.sync.models import SyncedModel


class BrandPref(SyncedModel):
    entity = "brand-prefs"

    # The food id, or the normalized name of an ingredient that has no food, so that synonyms share a preference.
    ingredient_key = models.CharField(max_length=100)
    ingredient_name = models.CharField(max_length=100)
    brand = models.CharField(max_length=60)
    # Empty if the user chose the brand without a product.
    product_name = models.CharField(max_length=200, blank=True)
    package_size = models.CharField(max_length=40, blank=True)

    class Meta(SyncedModel.Meta):
        constraints = [models.UniqueConstraint(fields=["user", "ingredient_key"], name="one_brand_per_ingredient")]


class CartHandoff(SyncedModel):
    entity = "cart-handoffs"

    retailer = models.CharField(max_length=20, choices=Retailer)
    # The search queries that the user opened.
    items = models.JSONField(default=list)
    created_at = models.DateTimeField(default=timezone.now)
