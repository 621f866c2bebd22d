import secrets

WORDS_BY_LANGUAGE = {
    "ko": (
        ("느긋한", "든든한", "고소한", "달콤한", "바삭한", "포근한"),
        ("감자", "당근", "두부", "만두", "버섯", "호박"),
    ),
    "en": (
        ("Cozy", "Crispy", "Mellow", "Sunny", "Toasty", "Zesty"),
        ("Carrot", "Dumpling", "Noodle", "Radish", "Tofu"),
    ),
}


def generate_display_name(language: str) -> str:
    """Return a random name such as "포근한 두부 27", which reveals nothing about the e-mail address."""
    adjectives, nouns = WORDS_BY_LANGUAGE[language]
    return f"{secrets.choice(adjectives)} {secrets.choice(nouns)} {secrets.randbelow(90) + 10}"
