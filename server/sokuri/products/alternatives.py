"""The products that can be bought for an ingredient, ranked for a preferred brand."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from enum import IntEnum, StrEnum, auto

from django.db.models import Count, F, Min

from sokuri.core.compiled_queries import CompiledQuery, IsAnyOf, Parameter
from sokuri.products.brand_matching import match_brand
from sokuri.products.brands import Brand, get_brand
from sokuri.products.ingredients import match_ingredient
from sokuri.products.models import Product

MAX_SUGGESTED_BRANDS = 8
MAX_PRODUCTS_PER_RELATION = 12
MAX_OTHER_BRANDS = 6
MAX_PRODUCTS_PER_OTHER_BRAND = 2

PRODUCTS = Product.objects.filter(IsAnyOf(F("ingredient"), Parameter("ingredient_names")))
# The curated brands in catalog order, then those with the most products.
BRAND_NAMES = CompiledQuery(
    PRODUCTS.values("brand")
    .annotate(first_index=Min("catalog_index"), product_count=Count("*"))
    .order_by("first_index", "-product_count", "brand")
)
BRAND_PRODUCTS = CompiledQuery(PRODUCTS.filter(IsAnyOf(F("brand"), Parameter("brand_names"))))


class Relation(StrEnum):
    """How a product's brand relates to the named one. Members are in rank order."""

    BRAND = "brand"
    COMPANY = "company"
    OTHER = "other"


class Coverage(IntEnum):
    """Whether one package holds the quantity needed. Members are in rank order."""

    SUFFICIENT = auto()
    UNKNOWN = auto()
    TOO_SMALL = auto()


@dataclass(frozen=True)
class Alternative:
    product: Product
    relation: Relation
    covers_need: bool


@dataclass(frozen=True)
class Alternatives:
    brand: str | None
    suggested_brands: list[str]
    products: list[Alternative]


def find_alternatives(*, name: str, brand: str, grams: float) -> Alternatives:
    """Return the products for the ingredient `name`. `brand` may be empty, and `grams` is 0 if the need is unknown."""
    ingredient = match_ingredient(name)
    ingredient_names = [ingredient.name, *ingredient.kinds] if ingredient else []
    brand_names = BRAND_NAMES.fetch_column(ingredient_names=ingredient_names)
    named_brand = match_brand(brand, brand_names)
    relation_by_brand = {brand_name: get_relation(brand_name, named_brand) for brand_name in brand_names}
    is_unavailable = bool(brand) and set(relation_by_brand.values()) <= {Relation.OTHER}
    alternatives = [] if is_unavailable else rank_products(ingredient_names, relation_by_brand, grams)
    return Alternatives(
        brand=named_brand.name if named_brand else None,
        suggested_brands=brand_names[:MAX_SUGGESTED_BRANDS],
        products=alternatives if brand else sort_by_brand(alternatives, brand_names),
    )


def get_relation(brand_name: str, named_brand: Brand | None) -> Relation:
    brand = get_brand(brand_name)
    if named_brand is None or brand.company != named_brand.company:
        return Relation.OTHER
    return Relation.BRAND if named_brand.name in (brand.name, brand.parent_brand) else Relation.COMPANY


def rank_products(
    ingredient_names: list[str], relation_by_brand: Mapping[str, Relation], grams: float
) -> list[Alternative]:
    """Return the best products of the related brands, then a few from each of the best known other brands."""
    related_brands = [name for name, relation in relation_by_brand.items() if relation != Relation.OTHER]
    other_brands = [name for name, relation in relation_by_brand.items() if relation == Relation.OTHER]
    candidates = BRAND_PRODUCTS.fetch_models(
        ingredient_names=ingredient_names, brand_names=related_brands + other_brands[:MAX_OTHER_BRANDS]
    )
    groups: dict[Relation, list[Alternative]] = {relation: [] for relation in Relation}
    count_by_brand: Counter[str] = Counter()
    for product in sorted(candidates, key=lambda candidate: create_sort_key(candidate, grams)):
        relation = relation_by_brand[product.brand]
        count_by_brand[product.brand] += 1
        if relation != Relation.OTHER or count_by_brand[product.brand] <= MAX_PRODUCTS_PER_OTHER_BRAND:
            groups[relation].append(Alternative(product, relation, get_coverage(product, grams) != Coverage.TOO_SMALL))
    return [alternative for group in groups.values() for alternative in group[:MAX_PRODUCTS_PER_RELATION]]


def sort_by_brand(alternatives: list[Alternative], brand_names: list[str]) -> list[Alternative]:
    """Order by the index in `brand_names`, with the packages that are too small last."""
    return sorted(alternatives, key=lambda item: (not item.covers_need, brand_names.index(item.product.brand)))


def create_sort_key(product: Product, grams: float) -> tuple[Coverage, bool, float, int, str]:
    """Order by coverage, then curated before imported (which may not be on sale), then by closeness to the need."""
    size_difference = abs(product.package_grams - grams) if product.package_grams and grams else 0
    is_imported = product.catalog_index is None
    return get_coverage(product, grams), is_imported, size_difference, product.catalog_index or 0, product.id


def get_coverage(product: Product, grams: float) -> Coverage:
    if product.package_grams is None:
        return Coverage.UNKNOWN if grams else Coverage.SUFFICIENT
    return Coverage.SUFFICIENT if product.package_grams >= grams else Coverage.TOO_SMALL
