from django.db import models

from sokuri.sync.models import SyncedModel


class FridgeCategory(models.TextChoices):
    PRODUCE = "produce"
    MEAT = "meat"
    DAIRY = "dairy"
    SAUCE = "sauce"
    OTHER = "other"


class FridgeItem(SyncedModel):
    entity = "fridge-items"

    name = models.CharField(max_length=100)
    category = models.CharField(max_length=10, choices=FridgeCategory)
    quantity = models.FloatField()
    unit = models.CharField(max_length=30, blank=True)
    expires_on = models.DateField(null=True)
