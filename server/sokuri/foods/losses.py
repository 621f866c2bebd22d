"""Subtracts what is listed but not eaten: bones, shells, frying oil, brine, soaking water and strained stock."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from sokuri.foods.portions import Portion
from sokuri.foods.states import is_boiled, is_canned, is_soaked
from sokuri.foods.table import Food, Role
from sokuri.foods.text import normalize_characters
from sokuri.foods.weights import is_counted, is_weight_stated

# Deep-fried food absorbs about this share of its own weight in oil.
OIL_ABSORPTION_RATE = 0.08
MIN_FRYING_OIL_GRAMS = 100
# The share of a brine's or a blanching water's seasoning that stays on the food.
BRINE_RETENTION_RATE = 0.1
# A smaller weight of crab, clams or ribs is the meat without its shell or bone.
MIN_UNTRIMMED_GRAMS = 100
# The share of a soaked food's weight that is not absorbed water.
SOAKED_DRY_SHARE = 0.5
SOAKED_RICE_DRY_SHARE = 0.8
# USDA's cooked pasta, rice, quinoa and lentils have 33% to 43% of the energy of the same dry weight.
BOILED_DRY_SHARE = 0.36
# A 400 g can holds 250 g of beans, and these foods describe the beans without the liquid.
DRAINED_SHARE = 0.625
DRAINED_FOOD_IDS = frozenset({"black_beans", "canned_kidney_beans", "cooked_chickpeas", "cooked_lentils"})
RICE_FOOD_IDS = frozenset({"rice", "brown_rice", "black_rice", "glutinous_rice"})
DRIED_STOCK_FOOD_IDS = frozenset({"dried_anchovy", "dried_shrimp", "bonito_flakes", "dried_shiitake", "jujube"})

# "튀김용", "노릇하게 튀겨요", "for frying"; but not the ingredient 튀김가루, or "stir-fry"
DEEP_FRYING = re.compile(r"튀[기겨긴길깁겼]|튀김(?!\s?가루)|deep[- ]?fr[yi]|for frying|frying oil", re.IGNORECASE)
# "절임물", "데칠 때", "세척용", "for the brine"
BRINING = re.compile(
    r"절임|절[이일]|데[침칠]|데치[는기]|삶[을는]|세척|씻[을는]|해감|brin[ei]|blanch|boiling", re.IGNORECASE
)
# "육수 재료", "국물용", "수육 삶을 때", "for the stock"
STOCK_MAKING = re.compile(r"육수|채수|국물\s?(?:용|내기)|삶[을는]|stock|broth", re.IGNORECASE)
# "멸치와 다시마로 육수를 내요", "멸치는 건져요"
ANCHOVY_STRAINING = re.compile(r"멸치.{0,40}(?:육수|우[려린]|건[져지진])")


@dataclass(frozen=True)
class WeighedPortion:
    portion: Portion
    food: Food
    grams: float

    @property
    def edible_grams(self) -> float:
        is_meat_weight = self.grams < MIN_UNTRIMMED_GRAMS and self.portion.unit == "g"
        return self.grams if is_meat_weight else self.grams * self.food.edible_share

    @property
    def description(self) -> str:
        return normalize_characters(f"{self.portion.group} {self.portion.name} {self.portion.note}")


@dataclass(frozen=True)
class CookingMethod:
    has_steps: bool
    is_deep_fried: bool
    is_anchovy_strained: bool
    # The weight of everything that can absorb frying oil.
    solid_grams: float


def detect_cooking_method(portions: Sequence[WeighedPortion], steps: Sequence[str]) -> CookingMethod:
    text = normalize_characters("\n".join(steps))
    solids = (weighed for weighed in portions if weighed.food.role in (Role.INGREDIENT, Role.POWDER))
    # Without steps, kelp is the evidence: anchovies and kelp together are the usual stock.
    has_kelp = any(weighed.food.id == "dried_kelp" for weighed in portions)
    return CookingMethod(
        has_steps=bool(steps),
        is_deep_fried=bool(DEEP_FRYING.search(text)),
        is_anchovy_strained=bool(ANCHOVY_STRAINING.search(text)) if steps else has_kelp,
        solid_grams=sum(weighed.edible_grams for weighed in solids),
    )


def compute_eaten_grams(weighed: WeighedPortion, method: CookingMethod) -> float:
    if is_strained(weighed, method):
        return 0
    if is_frying_oil(weighed, method):
        absorbed_grams = method.solid_grams * OIL_ABSORPTION_RATE
        return absorbed_grams if weighed.portion.amount is None else min(weighed.grams, absorbed_grams)
    if weighed.food.is_seasoning and BRINING.search(weighed.description):
        return weighed.grams * BRINE_RETENTION_RATE
    if weighed.food.id in DRAINED_FOOD_IDS and is_canned(weighed.portion) and is_weight_stated(weighed.portion):
        return weighed.grams * DRAINED_SHARE
    if weighed.food.is_dry and is_boiled(weighed.portion) and not is_counted(weighed.portion):
        return weighed.grams * BOILED_DRY_SHARE
    if weighed.food.is_dry and is_soaked(weighed.portion):
        return weighed.grams * (SOAKED_RICE_DRY_SHARE if weighed.food.id in RICE_FOOD_IDS else SOAKED_DRY_SHARE)
    return weighed.edible_grams


def is_strained(weighed: WeighedPortion, method: CookingMethod) -> bool:
    """Meat that is boiled for a stock is usually eaten, so only vegetables and dried goods are strained."""
    food = weighed.food
    if food.role == Role.INFUSION or (food.id == "dried_anchovy" and method.is_anchovy_strained):
        return True
    is_strainable = food.category == "produce" or food.id in DRIED_STOCK_FOOD_IDS
    return is_strainable and bool(STOCK_MAKING.search(weighed.description))


def is_frying_oil(weighed: WeighedPortion, method: CookingMethod) -> bool:
    """Without steps, a large amount is the only evidence. Olive oil in that amount is a sauce."""
    if weighed.food.role != Role.OIL:
        return False
    if DEEP_FRYING.search(weighed.description):
        return True
    is_large_amount = weighed.grams >= MIN_FRYING_OIL_GRAMS
    if method.has_steps:
        return method.is_deep_fried and (is_large_amount or weighed.portion.amount is None)
    return is_large_amount and weighed.food.id != "olive_oil"
