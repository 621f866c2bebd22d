"""Loads the curated catalog, data/catalog.csv, into the database."""

from collections.abc import Iterable, Mapping
from hashlib import sha256

from django.db import transaction

from sokuri.foods.table import get_foods
from sokuri.products.data_files import read_product_data
from sokuri.products.ingredients import get_ingredients
from sokuri.products.models import Product
from sokuri.products.package_sizes import PackageSize, parse_package_size

CONTENT_FIELDS = ["ingredient", "brand", "name", "package_size", "package_grams", "source", "catalog_index"]
BATCH_SIZE = 2000
ID_LENGTH = 16


@transaction.atomic
def load_catalog() -> int:
    """Make the curated rows equal to the catalog file, and return their count. Imported rows are untouched."""
    products = [create_curated_product(row, index) for index, row in enumerate(read_product_data("catalog.csv"))]
    Product.objects.filter(catalog_index__isnull=False).exclude(id__in=[product.id for product in products]).delete()
    save_products(products)
    return len(products)


def create_curated_product(row: Mapping[str, str], catalog_index: int) -> Product:
    size = parse_ingredient_size(row["package_size"], row["ingredient"])
    identity = "/".join([row["brand"], row["name"], size.text])
    return Product(
        id=sha256(identity.encode()).hexdigest()[:ID_LENGTH],
        ingredient=row["ingredient"],
        brand=row["brand"],
        name=row["name"],
        package_size=size.text,
        package_grams=size.grams,
        source=row["source"],
        catalog_index=catalog_index,
    )


def parse_ingredient_size(label: str, ingredient_name: str) -> PackageSize:
    return parse_package_size(label, get_foods()[get_ingredients()[ingredient_name].food_id])


def save_products(products: Iterable[Product]) -> None:
    """Insert `products`, replacing the stored ones that have the same ids."""
    Product.objects.bulk_create(
        products, batch_size=BATCH_SIZE, update_conflicts=True, unique_fields=["id"], update_fields=CONTENT_FIELDS
    )
