"""Words that can surround a food's name without making it another food."""

KOREAN_PREPARATION_WORDS = """
    다진 썬 채썬 깐 간 갈은 으깬 저민 자른 데친 불린 녹인 손질한 손질된 손질 송송 송송썬 어슷썬 깍둑썬 편썬 잘게 곱게
    굵게 얇게 씻은 냉동 냉장 해동한 실온 차가운 따뜻한 신선한 국산 국내산 유기농 시판 시판용 작은 큰 중간 슬라이스
""".split()  # noqa: SIM905

ENGLISH_PREPARATION_WORDS = """
    chopped minced diced sliced grated shredded crushed peeled cubed julienned mashed melted softened beaten sifted
    trimmed rinsed drained halved quartered pitted seeded deveined finely roughly coarsely thinly freshly fresh frozen
    thawed chilled cold warm lukewarm ripe raw organic large medium small boneless skinless packed
""".split()  # noqa: SIM905

PREPARATION_WORDS = (*KOREAN_PREPARATION_WORDS, *ENGLISH_PREPARATION_WORDS)
