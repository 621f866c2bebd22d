"""The products that can be bought for an ingredient, ranked for a preferred brand."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from django.db.models import Case, Count, F, Min, OrderBy, QuerySet, When, Window
from django.db.models.functions import Abs, RowNumber

from sokuri.products.brand_matching import match_brand
from sokuri.products.brands import Brand, get_brand
from sokuri.products.ingredients import match_ingredient
from sokuri.products.models import Product

MAX_SUGGESTED_BRANDS = 8
MAX_RELATED_PRODUCTS = 10
MAX_OTHER_BRANDS = 6
MAX_PRODUCTS_PER_OTHER_BRAND = 2

Ordering = list[OrderBy]


class Relation(StrEnum):
    """How a product's brand relates to the named one. Members are in rank order."""

    BRAND = "brand"
    COMPANY = "company"
    OTHER = "other"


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
    products = Product.objects.filter(ingredient__in=[ingredient.name, *ingredient.kinds] if ingredient else [])
    brand_names = list_brand_names(products)
    named_brand = match_brand(brand, brand_names)
    relation_by_brand = {brand_name: get_relation(get_brand(brand_name), named_brand) for brand_name in brand_names}
    is_unavailable = bool(brand) and set(relation_by_brand.values()) <= {Relation.OTHER}
    return Alternatives(
        brand=named_brand.name if named_brand else None,
        suggested_brands=brand_names[:MAX_SUGGESTED_BRANDS],
        products=[] if is_unavailable else rank_products(products, relation_by_brand, grams),
    )


def list_brand_names(products: QuerySet[Product]) -> list[str]:
    """Return the brands of `products`: the curated ones in catalog order, then those with the most products."""
    brands = products.values("brand").annotate(first_index=Min("catalog_index"), product_count=Count("*"))
    return list(brands.order_by("first_index", "-product_count", "brand").values_list("brand", flat=True))


def get_relation(brand: Brand, named_brand: Brand | None) -> Relation:
    if named_brand is None or brand.company != named_brand.company:
        return Relation.OTHER
    return Relation.BRAND if named_brand.name in (brand.name, brand.parent_brand) else Relation.COMPANY


def rank_products(
    products: QuerySet[Product], relation_by_brand: Mapping[str, Relation], grams: float
) -> list[Alternative]:
    alternatives = []
    for relation in Relation:
        brand_names = [name for name, brand_relation in relation_by_brand.items() if brand_relation == relation]
        select_products = select_leading_products if relation == Relation.OTHER else select_best_products
        alternatives += [
            Alternative(product, relation, covers_need=product.package_grams is None or product.package_grams >= grams)
            for product in select_products(products, brand_names, create_ordering(grams))
        ]
    return alternatives


def select_best_products(products: QuerySet[Product], brand_names: list[str], ordering: Ordering) -> QuerySet[Product]:
    return products.filter(brand__in=brand_names).order_by(*ordering)[:MAX_RELATED_PRODUCTS]


def select_leading_products(
    products: QuerySet[Product], brand_names: list[str], ordering: Ordering
) -> QuerySet[Product]:
    """Return a few products from each of the best known brands, so that no brand fills the list."""
    return (
        products.filter(brand__in=brand_names[:MAX_OTHER_BRANDS])
        .annotate(rank_in_brand=Window(RowNumber(), partition_by="brand", order_by=ordering))
        .filter(rank_in_brand__lte=MAX_PRODUCTS_PER_OTHER_BRAND)
        .order_by(*ordering)
    )


def create_ordering(grams: float) -> Ordering:
    """Return the order of the products of one relation, for a need of `grams`.

    Packages that cover the need come first, from the smallest; then those of unknown size; then those that are too
    small, from the largest. Within each of the three, curated products precede imported ones, which may not be on sale.
    """
    catalog_order = [F("catalog_index").asc(), F("id").asc()]
    if grams == 0:
        return catalog_order
    coverage = Case(When(package_grams__gte=grams, then=0), When(package_grams__isnull=True, then=1), default=2)
    is_imported = Case(When(catalog_index__isnull=True, then=1), default=0)
    size_difference = Abs(F("package_grams") - grams)
    return [coverage.asc(), is_imported.asc(), size_difference.asc(), *catalog_order]
