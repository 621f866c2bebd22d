from django.db import models

from sokuri.recipes.models import Recipe
from sokuri.sync.models import SyncedModel


class Meal(models.TextChoices):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"


class PlanSlot(SyncedModel):
    entity = "plan-slots"

    date = models.DateField()
    meal = models.CharField(max_length=10, choices=Meal)
    recipe = models.ForeignKey(Recipe, on_delete=models.CASCADE)
    remind = models.BooleanField(default=False)

    class Meta(SyncedModel.Meta):
        constraints = [models.UniqueConstraint(fields=["user", "date", "meal"], name="one_recipe_per_slot")]
