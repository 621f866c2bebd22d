"""One spelling for text that phones and editors encode in different ways."""

import html
import re
import unicodedata

# Several times the longest real post or transcript.
MAX_TEXT_LENGTH = 60_000
# Zero-width characters, direction marks, variation selectors and control characters other than line breaks and tabs.
INVISIBLE = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f\xad\u200b-\u200f\u202a-\u202e\u2060-\u2064\ufe00-\ufe0f\ufeff\ufffc\ud800-\udfff]"
)
# Includes the Hangul filler and the Braille blank, which Instagram authors use for empty lines.
SPACES = re.compile("[\\s\u3164\u2800]+")
# ２００ｇ, ㎖, 𝐑𝐞𝐜𝐢𝐩𝐞. NFKC on all text would turn 1½ into 11/2 and ① into 1.
COMPATIBILITY_FORMS = re.compile("[\uff01-\uff5e\u3380-\u33df\u2113\U0001d400-\U0001d7ff]+")
# 1½
VULGAR_FRACTION = re.compile(r"(\d ?)?([¼-¾⅐-⅞])")
# 1️⃣
KEYCAP = re.compile("(\\d)\u20e3")
# Markup that a platform left in its text: &amp;, <br>
HTML_ENTITY = re.compile(r"&(?:amp|nbsp|quot|lt|gt|#39);")
LINE_BREAK_TAG = re.compile(r"<br ?/?>", re.IGNORECASE)
# The vowels ㅡ and ㅣ are typed alone as a dash and a bar.
PUNCTUATION = str.maketrans("⁄∕∼〜’‘ㆍᆞ・👉➡➔⇒ㅡㅣ", "//~~''···→→→→-|")
HANGUL = re.compile("[가-힣]")
# Pictographs, dingbats, arrows, shapes and reference marks
SYMBOLS = "\U0001f000-\U0001faff\u2190-\u21ff\u2300-\u23ff\u2500-\u2775\u2794-\u27bf\u2b00-\u2bff※‼⁉•™®"
# 훨~씬
DRAWN_OUT_SYLLABLE = re.compile(r"(?<=[가-힣])(?<![요다])~++(?=[가-힣])")
# So good 😋 Heat the oil
EMOJI_AS_PERIOD = re.compile("(?<=[a-z]) ?[\U0001f000-\U0001faff\u2700-\u2767]++ ?(?=[A-Z])")
# 😋, ^^, ㅎㅎ, :)
DECORATION = re.compile(
    f"(?:(?![→])[{SYMBOLS}])+|\\^[_.]?\\^+|[ㅋㅎㅠㅜ]+|[:;]-?[)D](?!\\w)|[>+]_+[<+]?|(?<!\\d)~+(?! ?\\d)"
)


def normalize_lines(text: str) -> list[str]:
    text = unicodedata.normalize("NFC", INVISIBLE.sub("", text)).replace("\r\n", "\n")[:MAX_TEXT_LENGTH]
    text = HTML_ENTITY.sub(lambda match: html.unescape(match[0]), text)
    text = COMPATIBILITY_FORMS.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    text = VULGAR_FRACTION.sub(expand_fraction, text).translate(PUNCTUATION)
    text = LINE_BREAK_TAG.sub("\n", KEYCAP.sub(r"\1. ", text))
    return [collapse_spaces(line) for line in text.splitlines()]


def expand_fraction(match: re.Match[str]) -> str:
    whole = f"{match[1].strip()} " if match[1] else ""
    return whole + unicodedata.normalize("NFKC", match[2])


def collapse_spaces(text: str) -> str:
    return SPACES.sub(" ", text).strip()


def remove_decoration(text: str) -> str:
    return collapse_spaces(DECORATION.sub(" ", EMOJI_AS_PERIOD.sub(". ", DRAWN_OUT_SYLLABLE.sub("", text))))


def has_hangul(text: str) -> bool:
    return HANGUL.search(text) is not None
