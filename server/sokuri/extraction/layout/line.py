from dataclasses import dataclass, field
from enum import Enum, auto

from sokuri.extraction.ingredient import ExtractedIngredient


class LineKind(Enum):
    INGREDIENT_HEADING = auto()
    GROUP_HEADING = auto()
    STEP_HEADING = auto()
    NOTE_HEADING = auto()
    # 간장 2큰술
    MEASURED_FOOD = auto()
    # 간장
    FOOD = auto()
    # A noun phrase, which is an unknown food, a group's name or a title, depending on its neighbours.
    PHRASE = auto()
    # A statement about the list: 1컵 = 200ml, 2인분
    LEGEND = auto()
    PROSE = auto()
    NOISE = auto()


FOOD_KINDS = (LineKind.MEASURED_FOOD, LineKind.FOOD)
NAME_KINDS = (LineKind.FOOD, LineKind.PHRASE)
LIST_HEADING_KINDS = (LineKind.INGREDIENT_HEADING, LineKind.GROUP_HEADING)
HEADING_KINDS = (*LIST_HEADING_KINDS, LineKind.STEP_HEADING)


@dataclass(frozen=True)
class Line:
    # Without its bullet, number and decoration.
    text: str
    kind: LineKind
    starts_paragraph: bool = False
    number: int | None = None
    # The bullet, or the punctuation of the number.
    marker: str = ""
    ingredients: list[ExtractedIngredient] = field(default_factory=list)
