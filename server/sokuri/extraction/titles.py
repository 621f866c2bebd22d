"""The dish's name, without hashtags, emoji or clickbait."""

import re
from collections.abc import Iterator

from sokuri.extraction.lexicon import find_exact_food, is_food
from sokuri.extraction.normalization import SYMBOLS, collapse_spaces, has_hangul, remove_decoration
from sokuri.extraction.vocabulary import build_word_pattern, get_words

MAX_TITLE_LENGTH = 60
MAX_ENGLISH_WORD_COUNT = 8
MAX_MODIFIER_COUNT = 3
SEPARATOR = re.compile(rf"[{SYMBOLS}|ㅣ\[\]()<>《》【】!?:,/~\"“”…#]+|\.+(?!\d)| [-–—lI] ")
HASHTAG = re.compile(r"#[^\s#]+")
KOREAN_FILLER = re.compile(build_word_pattern("titles.fillers_korean"))
# 김치찌개를, 두부조림입니다
KOREAN_DISH = re.compile(
    rf"([가-힣]*?{build_word_pattern('titles.dishes_korean')})(?:[은는이가을를도]|입니다|이에요|예요|인데요?)?"
)
ENGLISH_FILLER = re.compile(
    rf"\b{build_word_pattern('titles.fillers_english')}(?![\w'])|\b(?:only )?\d+ ?(?:g|k?cals?|calories)\b.*",
    re.IGNORECASE,
)
# today we're making a garlic chicken stir fry
ENGLISH_ANNOUNCEMENT = re.compile(
    r"\b(?:we're|we are|i'm|let's) (?:making|make) (?:an? |some |my )?([^.!?,]{3,50})", re.IGNORECASE
)
ENGLISH_CLAUSE = re.compile(r"\b(?:i|you|we|it|is|are|this|these|that|your|if|why|what)\b", re.IGNORECASE)
# Instagram's title for every post
PLACEHOLDER = re.compile(r"(?:video|post|reel) by \S+", re.IGNORECASE)


def find_title(source_title: str, introduction: list[str]) -> str:
    """Return the dish that `source_title` or else the lines of `introduction` name, or the cleaned `source_title`."""
    if PLACEHOLDER.fullmatch(source_title):
        source_title = ""
    for texts in ([source_title], introduction):
        if dish := find_korean_dish(texts) or find_english_dish(texts):
            return dish[:MAX_TITLE_LENGTH]
    segments = split_segments(KOREAN_FILLER.sub(" ", HASHTAG.sub(" ", source_title)))
    return max(segments, key=len, default="")[:MAX_TITLE_LENGTH].strip()


def clean_title(recipe_name: str) -> str:
    """Clean the name of a marked-up recipe. In English it is the dish already; Korean sites pad it with keywords."""
    if has_hangul(recipe_name.partition("(")[0][:1]) or recipe_name.startswith("["):
        return find_title(recipe_name, [])
    return re.sub(r" recipe$", "", remove_decoration(recipe_name), flags=re.IGNORECASE)


def is_dish_name(text: str) -> bool:
    last_word = text.rpartition(" ")[2]
    return read_korean_dish(last_word) == last_word or last_word.lower() in get_words("titles.dishes_english")


def split_segments(text: str) -> list[str]:
    return [segment for part in SEPARATOR.split(text) if (segment := remove_decoration(part).strip(" '*-=_"))]


def find_korean_dish(texts: list[str]) -> str:
    """Prefer the dish that is named most often, which in a keyword-padded title is the subject."""
    dishes = [dish for text in texts for segment in split_segments(text) for dish in find_korean_dishes(segment)]
    joined = "".join("".join(texts).split())
    # An ingredient (김치, 간장 소스) is the dish only if nothing else is.
    return max(
        dishes, key=lambda dish: (not is_component(dish), min(joined.count(dish.replace(" ", "")), 2)), default=""
    )


def is_component(dish: str) -> bool:
    return dish.endswith(("소스", "드레싱", "양념장")) or (len(dish) <= 3 and find_exact_food(dish) is not None)


def find_korean_dishes(segment: str) -> Iterator[str]:
    words = KOREAN_FILLER.sub(" | ", segment).split()
    for index, word in enumerate(words):
        dish = read_korean_dish(word)
        following = words[index + 1] if index + 1 < len(words) else ""
        # In 김치 볶음밥 the dish ends with the second word, but 오이비빔밥 참치비빔밥 is two keywords.
        if not dish or (dish == word and is_modifier(word) and read_korean_dish(following)):
            continue
        start = index
        while (
            start > max(index - MAX_MODIFIER_COUNT, 0)
            and is_modifier(words[start - 1])
            and words[start - 1] not in dish
        ):
            start -= 1
        if len(dish) > 1 or (start < index and dish not in ("전", "밥")):
            yield " ".join([*words[start:index], dish])


def read_korean_dish(word: str) -> str:
    match = KOREAN_DISH.fullmatch(word) if len(word) <= MAX_TITLE_LENGTH else None
    return match[1] if match and not match[1].endswith(tuple(get_words("titles.non_dishes_korean"))) else ""


def is_modifier(word: str) -> bool:
    is_compound = any(
        find_exact_food(word[:index]) and find_exact_food(word[index:]) for index in range(1, min(len(word), 8))
    )
    return word in get_words("titles.modifiers_korean") or is_compound or find_exact_food(word) is not None


def find_english_dish(texts: list[str]) -> str:
    announced = ENGLISH_ANNOUNCEMENT.findall(" ".join(texts))
    for text in (*announced, *texts):
        for segment in split_segments(HASHTAG.sub(" ", text)):
            dish = collapse_spaces(ENGLISH_FILLER.sub(" ", segment)).strip(" -&").removeprefix("The ")
            if is_english_dish(dish):
                return dish.capitalize() if dish.isupper() or dish.islower() else dish
    return ""


def is_english_dish(text: str) -> bool:
    words = text.lower().split()
    if has_hangul(text) or not 0 < len(words) <= MAX_ENGLISH_WORD_COUNT or ENGLISH_CLAUSE.search(text):
        return False
    return any(word in get_words("titles.dishes_english") for word in words) or is_food(text)
