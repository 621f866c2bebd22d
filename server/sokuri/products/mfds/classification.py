"""Decides the ingredient and the brand of an MFDS row. A skipped row is better than a wrong ingredient."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

from sokuri.foods.data_files import split_cell
from sokuri.foods.text import create_key
from sokuri.products.brands import create_brand_key, get_brands, split_brand_words
from sokuri.products.data_files import read_product_data
from sokuri.products.ingredients import contains_any

# What may follow the noun that ends a name: (500g), 1kg, 골드, 오리지널.
NAME_SUFFIX_PATTERN = re.compile(r"(?:\(?[\d.,]{1,9}(?:kg|g|ml|l)\)?|골드|프리미엄|플러스|오리지[널날]|클래식){1,4}$")
# A plant's name as a word of its own (가나식품 논산공장), or its number after the business's name (가나식품제2공장).
PLANT_NAME_PATTERN = re.compile(r"(?: \S*|제?\d*)(?:공장|지점|사업소)$")


@dataclass(frozen=True)
class Rule:
    ingredient: str
    categories: frozenset[str]
    name_ending: re.Pattern[str]
    # Words anywhere in the name that make it a different product.
    excluded_words: tuple[str, ...]

    def is_match(self, name_key: str, category_key: str) -> bool:
        return (
            category_key in self.categories
            and self.name_ending.search(name_key) is not None
            and not contains_any(name_key, self.excluded_words)
        )


@cache
def get_rules() -> list[Rule]:
    return [
        Rule(
            row["ingredient"],
            frozenset(map(create_key, split_cell(row["categories"]))),
            re.compile(f"(?:{row['name_ending']})$"),
            tuple(split_cell(row["excluded_words"])),
        )
        for row in read_product_data("mfds_rules.csv")
    ]


def classify_ingredient(name: str, category: str) -> str | None:
    """Return the ingredient of the first rule that both `name` and `category` (대표식품명) satisfy, or None."""
    name_key, category_key = NAME_SUFFIX_PATTERN.sub("", create_key(name)), create_key(category)
    return next((rule.ingredient for rule in get_rules() if rule.is_match(name_key, category_key)), None)


def identify_brand(name: str, business_name: str) -> tuple[str, str]:
    """Return the brand and the rest of the product's `name`, given the business that sells or makes it.

    The file has no brand column. The brand is the listed company's brand whose name or product line begins `name`,
    else that company, else the business itself.
    """
    business_name = PLANT_NAME_PATTERN.sub("", " ".join(split_brand_words(business_name)))
    company = find_company(business_name.split())
    if company is None:
        return business_name, name
    brands = [brand for brand in get_brands().values() if brand.company == company]
    brand_names = [brand.name for brand in brands if name.startswith((brand.name, *brand.product_lines))]
    brand_name = max(brand_names, key=len, default=company)
    return brand_name, name.removeprefix(brand_name).strip() or name


def find_company(words: list[str]) -> str | None:
    """Return the listed company whose name is the first whole `words`: 매일유업 is 매일, but 매일식품 is not."""
    leading_keys = (create_brand_key("".join(words[:count])) for count in range(len(words), 0, -1))
    return next(filter(None, map(get_company_index().get, leading_keys)), None)


@cache
def get_company_index() -> Mapping[str, str]:
    companies = [brand for brand in get_brands().values() if brand.name == brand.company]
    return {create_brand_key(spelling): company.name for company in companies for spelling in company.spellings}
