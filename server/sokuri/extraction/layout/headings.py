"""Recognizing headings under their decoration: 📌재료📌, 《준비물》, [재료_2인분]."""

import re

from sokuri.extraction.ingredients.brackets import remove_parentheses
from sokuri.extraction.layout.line import LineKind
from sokuri.extraction.lexicon import is_food
from sokuri.extraction.normalization import collapse_spaces, has_hangul
from sokuri.extraction.prose.instructions import ENGLISH_IMPERATIVE, has_cooking_action
from sokuri.extraction.servings import SERVINGS
from sokuri.extraction.vocabulary import build_word_pattern, get_words

MAX_HEADING_LENGTH = 40
MAX_DECORATED_LENGTH = 120
MAX_HEADING_WORD_COUNT = 4
# 차지키소스 is a group or a bought sauce, depending on the lines around it.
SAUCE_NAME = re.compile(r"(?:(?<! )(?:소스|시럽|크림|국물|육수|드레싱)|[소속]| (?i:sauce|broth|seasoning))$")
PUNCTUATION = re.compile(r"[^\w'& ]|_")
# [ 1스푼 = 10ml ], 2인분 기준, for 12
QUALIFIER = re.compile(
    rf"\[[^\[\]]*=[^\[\]]*\]|(?:약 ?)?(?:{SERVINGS.pattern})(?: ?(?:기준|분량))?| for \d+\b|\S{{1,12}} ?기준$",
    re.IGNORECASE,
)
# 넣고, 섞어, 볶아서
KOREAN_CONNECTIVE = re.compile(r"[고어아서] ")
# [양념], Sauce:
BRACKETED = re.compile(r"[\[<《〈【{(][^\d]{1,30}[\]>》〉】})]:?|[^\d]{1,40}:")


def compile_heading(key: str) -> re.Pattern[str]:
    """Match a heading that ends with one of the words. A Korean heading can repeat it in English."""
    return re.compile(rf"(?<![A-Za-z]){build_word_pattern(key)}(?:(?<=[가-힣]) [a-z ]+| \d)?$", re.IGNORECASE)


INGREDIENT_HEADING = compile_heading("headings.ingredients")
GROUP_HEADING = compile_heading("headings.groups")
STEP_HEADING = compile_heading("headings.steps")
NOTE_HEADING = compile_heading("headings.notes")
# For the sauce, To serve
FOR_THE = re.compile(r"for (?:the )?\w+(?: \w+){0,3}$|to (?:serve|garnish|finish)$|ingredients for ", re.IGNORECASE)
FOR_THE_PREFIX = re.compile(r"^(?:ingredients )?for (?:the )?", re.IGNORECASE)


def get_heading_text(text: str) -> str:
    words = (remove_parentheses(text) or text)[:MAX_DECORATED_LENGTH]
    return collapse_spaces(PUNCTUATION.sub(" ", QUALIFIER.sub(" ", words) or words))


def classify_heading(text: str) -> LineKind | None:
    heading = get_heading_text(text)
    if not heading or len(heading) > MAX_HEADING_LENGTH or (is_content(heading) and not BRACKETED.fullmatch(text)):
        return None
    if INGREDIENT_HEADING.search(heading):
        return LineKind.INGREDIENT_HEADING
    if NOTE_HEADING.search(heading) and len(heading.split()) <= MAX_HEADING_WORD_COUNT:
        return LineKind.NOTE_HEADING
    if STEP_HEADING.search(heading):
        return LineKind.STEP_HEADING
    return LineKind.GROUP_HEADING if is_group_heading(text, heading) else None


def is_content(heading: str) -> bool:
    """These only end like a heading: Mix all ingredients, 200g asparagus tips, 간장 넣고 소스 만들기."""
    if has_hangul(heading):
        return KOREAN_CONNECTIVE.search(heading) is not None and has_cooking_action(heading.rpartition(" ")[0])
    return heading[0].isdigit() or (" " in heading and ENGLISH_IMPERATIVE.match(heading) is not None)


def is_group_heading(text: str, heading: str) -> bool:
    if (
        GROUP_HEADING.fullmatch(heading)
        or heading.lower() in get_words("headings.whole_groups")
        or FOR_THE.match(heading)
    ):
        return True
    if BRACKETED.fullmatch(text) and not text.startswith("("):
        return True
    is_short = len(heading.split()) <= MAX_HEADING_WORD_COUNT and heading.replace(" ", "").isalpha() and "," not in text
    is_ambiguous = SAUCE_NAME.search(heading) is not None and not text.startswith("(")
    return is_short and not is_ambiguous and GROUP_HEADING.search(heading) is not None and not is_food(heading)


def is_field_heading(text: str) -> bool:
    """In an ingredient field, only 재료, [양념] and `Sauce:` are headings. A bare 양념장 is an ingredient."""
    if any(map(str.isdigit, SERVINGS.sub("", text))):
        return False
    is_marked = BRACKETED.fullmatch(text) or (FOR_THE.match(get_heading_text(text)) and "," not in text)
    return bool(is_marked) or classify_heading(text) is LineKind.INGREDIENT_HEADING


def is_plain_step_heading(text: str) -> bool:
    """만드는 법 starts the steps, whereas 양념장 만들기 and 레시피 can also start a list."""
    heading = get_heading_text(text)
    return STEP_HEADING.fullmatch(heading) is not None and heading.lower() not in ("레시피", "recipe")


def get_group_name(text: str) -> str:
    """Return the group that a heading names, or "" for the main list: 양념 재료 is 양념."""
    name = STEP_HEADING.sub("", FOR_THE_PREFIX.sub("", get_heading_text(text))).strip()
    if (match := INGREDIENT_HEADING.search(name)) and not GROUP_HEADING.fullmatch(name):
        prefix = name[: match.start()].strip()
        name = prefix if GROUP_HEADING.search(prefix) else ""
    return name[:1].upper() + name[1:]
