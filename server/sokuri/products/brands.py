"""The brand table."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache, lru_cache

from sokuri.foods.data_files import split_cell
from sokuri.foods.text import normalize_characters
from sokuri.products.data_files import read_product_data

BRAND_CACHE_SIZE = 50_000
LEGAL_FORM_PATTERN = re.compile(
    r"\([주유사합]\)|주식회사|유한회사|농업회사법인|영[농어]조합법인|\b(?:co|corp|corporation|inc|ltd)\b\.?",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Brand:
    """A brand, or a company: a company is a brand whose `company` is its own name."""

    name: str
    company: str
    # The brand printed above this one on the package, as 사조 is above 해표. Empty if there is none.
    parent_brand: str = ""
    # Names that are not sold without this brand's, and so begin a product's name: 순창 in 청정원 순창 찰고추장.
    product_lines: tuple[str, ...] = ()
    aliases: tuple[str, ...] = ()

    @property
    def spellings(self) -> tuple[str, ...]:
        return (self.name, *self.product_lines, *self.aliases)


@cache
def get_brands() -> Mapping[str, Brand]:
    """Return the listed brands by name."""
    return {
        row["name"]: Brand(
            name=row["name"],
            company=row["company"],
            parent_brand=row["parent_brand"],
            product_lines=tuple(split_cell(row["product_lines"])),
            aliases=tuple(split_cell(row["aliases"])),
        )
        for row in read_product_data("brands.csv")
    }


@lru_cache(maxsize=BRAND_CACHE_SIZE)
def get_brand(name: str) -> Brand:
    """Return the brand called `name`. An unlisted one, such as an imported manufacturer, is its own company."""
    return get_brands().get(name) or Brand(name, company=name)


def split_brand_words(text: str) -> list[str]:
    """Return the words of `text` without legal forms: `대상(주)순창공장` gives `대상` and `순창공장`."""
    return LEGAL_FORM_PATTERN.sub(" ", normalize_characters(text)).replace(",", " ").split()


def create_brand_key(text: str) -> str:
    """Return the letters and digits of `text`, in lower case and without legal forms."""
    return "".join(filter(str.isalnum, "".join(split_brand_words(text)).casefold()))
