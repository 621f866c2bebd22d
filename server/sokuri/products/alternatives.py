"""The products that can replace an ingredient, ranked for a preferred brand."""

from dataclasses import dataclass
from enum import StrEnum


class Relation(StrEnum):
    """How a product's brand relates to the named one. Members are in rank order."""

    BRAND = "brand"
    COMPANY = "company"
    OTHER = "other"


@dataclass(frozen=True)
class Alternative:
    id: str
    brand: str
    name: str
    package_size: str
    relation: Relation
    covers_need: bool


@dataclass(frozen=True)
class Alternatives:
    brand: str | None
    suggested_brands: list[str]
    products: list[Alternative]


def find_alternatives(*, name: str, brand: str, grams: float) -> Alternatives:
    return Alternatives(None, [], [])
