"""Extends the catalog with the rows of the MFDS file that are retail packages of a known ingredient."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field
from enum import StrEnum

from django.db import transaction

from sokuri.foods.text import create_key
from sokuri.products.catalog import parse_ingredient_size, save_products
from sokuri.products.mfds.classification import classify_ingredient, identify_brand
from sokuri.products.mfds.reader import MfdsRow
from sokuri.products.models import Product

FOOD_CODE_PATTERN = re.compile(r"[A-Z][0-9-]{8,30}")
NON_RETAIL_PATTERN = re.compile("업소|식자재|급식|수출|가공용|전문점")
MIN_RETAIL_GRAMS = 15
MAX_RETAIL_GRAMS = 5000
MAX_BRAND_LENGTH = 60
MAX_NAME_LENGTH = 200


class SkipReason(StrEnum):
    INVALID_CODE = "식품코드 is missing or malformed"
    INVALID_NAME = f"식품명 is missing or longer than {MAX_NAME_LENGTH} characters"
    UNKNOWN_INGREDIENT = "no rule identifies the ingredient"
    INVALID_BRAND = f"유통업체명 and 제조사명 are missing or longer than {MAX_BRAND_LENGTH} characters"
    NOT_RETAIL = "not a retail package"
    DUPLICATE = "repeats a curated product or an earlier row"


@dataclass(frozen=True)
class SkippedRow:
    row: MfdsRow
    reason: SkipReason


@dataclass(frozen=True)
class ImportResult:
    products: list[Product] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)


def import_products(rows: Iterable[MfdsRow]) -> ImportResult:
    """Store the products of `rows` by food code. An earlier import of a row that is now skipped is deleted."""
    result = select_products(rows)
    skipped_codes = {skipped.row.code for skipped in result.skipped_rows} - {product.id for product in result.products}
    with transaction.atomic():
        imported_products = Product.objects.filter(catalog_index__isnull=True)
        imported_products.filter(id__in=skipped_codes & set(imported_products.values_list("id", flat=True))).delete()
        save_products(result.products)
    return result


def select_products(rows: Iterable[MfdsRow]) -> ImportResult:
    result = ImportResult()
    curated_products = Product.objects.filter(catalog_index__isnull=False)
    seen_keys = {key for product in curated_products for key in create_identity_keys(product)}
    for row in rows:
        product = convert_row(row)
        if isinstance(product, SkipReason):
            result.skipped_rows.append(SkippedRow(row, product))
        elif seen_keys.isdisjoint(identity_keys := create_identity_keys(product)):
            seen_keys.update(identity_keys)
            result.products.append(product)
        else:
            result.skipped_rows.append(SkippedRow(row, SkipReason.DUPLICATE))
    return result


def create_identity_keys(product: Product) -> tuple[str, str]:
    """Return the keys that a duplicate shares. The file repeats codes, and lists a product once for each plant."""
    return product.source, create_key("/".join([product.brand, product.name, product.package_size]))


def convert_row(row: MfdsRow) -> Product | SkipReason:
    if not FOOD_CODE_PATTERN.fullmatch(row.code):
        return SkipReason.INVALID_CODE
    if not 0 < len(row.name) <= MAX_NAME_LENGTH:
        return SkipReason.INVALID_NAME
    ingredient = classify_ingredient(row.name, row.category)
    if ingredient is None:
        return SkipReason.UNKNOWN_INGREDIENT
    brand, name = identify_brand(row.name, row.distributor or row.manufacturer)
    if not 0 < len(brand) <= MAX_BRAND_LENGTH:
        return SkipReason.INVALID_BRAND
    # Many rows repeat the nutrient basis, such as 100g, in place of a weight.
    size = parse_ingredient_size("" if row.weight == row.nutrient_basis else row.weight, ingredient)
    if NON_RETAIL_PATTERN.search(row.name) or (size.grams and not MIN_RETAIL_GRAMS <= size.grams <= MAX_RETAIL_GRAMS):
        return SkipReason.NOT_RETAIL
    return Product(
        id=row.code,
        ingredient=ingredient,
        brand=brand,
        name=name,
        package_size=size.text,
        package_grams=size.grams,
        source=f"mfds:{row.code}",
    )
