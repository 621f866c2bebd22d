from django.db import models


class Product(models.Model):
    """A packaged product. Curated rows mirror data/catalog.csv; an operator imports the others from the MFDS file."""

    id = models.CharField(primary_key=True, max_length=40)
    # A name from data/ingredients.csv.
    ingredient = models.CharField(max_length=40)
    brand = models.CharField(max_length=60)
    name = models.CharField(max_length=200)
    package_size = models.CharField(max_length=40, blank=True)
    package_grams = models.FloatField(null=True)
    # Where the product is confirmed: "mfds:<food code>", or "kca" for the Korea Consumer Agency's price survey.
    source = models.CharField(max_length=60)
    # The row's index in data/catalog.csv, which lists better known products first. Null for an imported product.
    catalog_index = models.PositiveIntegerField(null=True)

    class Meta:
        indexes = [models.Index(fields=["ingredient", "brand"], include=["catalog_index"], name="product_by_brand")]
