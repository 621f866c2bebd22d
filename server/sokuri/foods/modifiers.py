"""Words that can surround a food's name."""

from collections import defaultdict


class Affixes:
    """Words that can be removed from a key. They are indexed by character, so a lookup compares only a few."""

    def __init__(self, *words: str) -> None:
        self.words = words
        self.words_by_first_character: dict[str, list[str]] = defaultdict(list)
        self.words_by_last_character: dict[str, list[str]] = defaultdict(list)
        for word in words:
            self.words_by_first_character[word[0]].append(word)
            self.words_by_last_character[word[-1]].append(word)

    def remove_from_start(self, key: str) -> list[str]:
        """Return the rest of `key` for each word that it starts with."""
        words = self.words_by_first_character.get(key[:1])
        return [key.removeprefix(word) for word in words if key.startswith(word)] if words else []

    def remove_from_end(self, key: str) -> list[str]:
        """Return the rest of `key` for each word that it ends with."""
        words = self.words_by_last_character.get(key[-1:])
        return [key.removesuffix(word) for word in words if key.endswith(word)] if words else []


def split_words(text: str) -> tuple[str, ...]:
    return tuple(text.split())


# Cutting, temperature, size and origin, which leave the food the same.
PREPARATION_WORDS = split_words(
    """
    다진 썬 채썬 채친 깐 간 갈은 으깬 빻은 저민 자른 찢은 부순 데친 불린 녹인 절인 손질한 손질된 손질 송송 송송썬
    쏭쏭썬 어슷썬 깍둑썬 편썬 잘게 곱게 굵게 얇게 씻은 냉동 냉장 해동한 실온 차가운 따뜻한 신선한 국산 국내산 유기농
    시판 시판용 작은 큰 중간 슬라이스 다진것 썬것 간것
    chopped minced diced sliced grated shredded crushed peeled cubed julienned mashed melted softened beaten sifted
    trimmed rinsed drained halved quartered pitted seeded deveined finely roughly coarsely thinly freshly fresh
    frozen thawed chilled cold warm lukewarm ripe raw organic large medium small boneless skinless packed
    """
)

BRANDS = split_words(
    """
    cj 백설 비비고 해찬들 하선정 다담 청정원 순창 햇살담은 종가집 종가 샘표 폰타나 오뚜기 풀무원 동원 사조 해표 대림
    농심 삼양 팔도 곰표 큐원 롯데 서울우유 매일 빙그레 하림 목우촌 몽고 신송 삼진 면사랑 하인즈 이금기 노브랜드
    """
)

# These are removed, with or without a space, only if the rest of the name is a food.
NEUTRAL_PREFIXES = Affixes(
    *PREPARATION_WORDS,
    *BRANDS,
    *split_words(
        """
        생 생물 햇 통 왕 순 흰 홍 청 적 빨강 빨간 붉은 노랑 노란 주황 초록 색 삼색 고운 굵은 가는 얇은 미니 어린
        매운 안매운 순한 달콤한 잘익은 익은 남은 뜨거운 시원한 끓는 미지근한 데운 상온 염장 자숙 순살 저염 무염 저당
        무가당 무설탕 저지방 무지방 라이트 일반 수제 홈메이드 수입 수입산 미국산 호주산 제주 자연산 각종 여분의
        약간의 씨뺀 껍질벗긴 물기뺀 기름뺀 대패 액상 절단 토막낸 얼린 황 레드 그린 다듬은 거피 껍질째 체친 푼 풀은
        해감한 해감된
        토막 초벌 밑간한 순한맛 매운맛 썰은 혼합 모둠 모듬 잔 어린이
        whole extra big thick thin hot boiling lean plain pure light dark unsalted salted unsweetened lowfat nonfat
        lowsodium reducedsodium fullfat roomtemperature homemade storebought good quality fine coarse cracked
        squeezed uncooked soaked lightly firmly loosely bonein skinon red green yellow white baby of
        refrigerated prepared cool icecold natural unbleached reducedsalt nosaltadded noaddedsalt fatfree reducedfat
        """
    ),
)

NEUTRAL_SUFFIXES = Affixes(
    *split_words(
        """
        다진것 다진거 썬것 썬거 간것 간거 갈은것 채썬것 데친것 불린것 으깬것 다짐 채 편 슬라이스 조각 토막 필렛 필레
        과육 알갱이 살 흰부분 흰대 흰대부분 초록부분 파란부분 푸른부분 작은것 작은거 큰것 큰거 작은 중간
        중간것 중간크기 중사이즈 작은사이즈 큰사이즈 小 中 大 중 크게 듬뿍 약간 조금 적당량 소량 빨강 노랑 주황 초록
        빨간색 노란색 생것 냉동 국용 탕용 찜용 전용 중간사이즈 갈아서 장식 고명 필요량 불린거
        속잎 適量 전량 덩어리 사이즈 길이 적당히 넉넉히 취향껏 살짝 정도
        fillet fillets filet slice slices wedges pieces chunks cubes strips halves florets chopped minced diced sliced
        grated shredded melted softened divided optional totaste asneeded
        """
    )
)

# These leave a leafy food the same (basil leaves), but not a fruit or a seed (lime leaves, 콩잎).
FOLIAGE_SUFFIXES = Affixes(*split_words("잎 줄기 leaf leaves sprig sprigs stalk stalks stems"))

# These make a fresh food another food (건표고버섯), but leave a dry one the same (건소면, toasted walnuts).
DRYING_PREFIXES = Affixes(*split_words("건 건조 마른 말린 볶은 구운 dried dry toasted roasted"))

# These leave a food the same unless the table has its cooked form. `losses.py` subtracts the water in a dry food.
BOILING_PREFIXES = Affixes(*split_words("삶은 찐 익힌 cooked boiled steamed"))

# These make any food but a spice another food.
POWDER_AFFIXES = Affixes(*split_words("가루 분말 파우더 ground powder powdered"))

# An unknown name that contains one of these before a food's name is not that food.
STATE_WORDS = (
    *DRYING_PREFIXES.words,
    *POWDER_AFFIXES.words,
    *split_words(
        """
        삶은 찐 익힌 튀긴 조린 훈제 양념 반건조 동결건조 발효 절임 말랭이 맛 비건 식물성 대체 통조림 제로
        다이어트 카라멜라이즈 카라멜라이징
        cooked boiled steamed fried smoked pickled candied canned dehydrated vegan imitation sweet sour wild
        diet caramelized crispy breaded instant
        """
    ),
)

# Names of a whole class of foods. Any unknown word before them selects another member: 비법 육수, mustard oil.
CLASS_NAMES = frozenset(
    split_words(
        """
        육수 물 기름 오일 밥 떡 빵 국수 크림 시럽 잼 묵 술 콩 콘 샐러드 채소 야채 과일 과자 쿠키 허브 생선 치킨 갈비
        카레 조미료 송이버섯 치즈 해물 와인 소다 불고기 김밥 라면 우동 파스타 스파게티 토스트 떡볶이
        stock broth water oil cream noodles beans nuts fish fruit herbs vegetables pepper flour starch milk butter
        cheese wrap tea wine steak jelly curd clove cloves rice berries cookies beer
        """
    )
)
