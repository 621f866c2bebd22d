import pytest

from sokuri.products.mfds.classification import classify_ingredient, identify_brand


@pytest.mark.parametrize(
    ("name", "category", "expected"),
    [
        ("태양초고추장", "고추장", "고추장"),
        ("찹쌀 고추장 골드(500g)", "고추장", "고추장"),
        ("새콤달콤 초고추장", "고추장", "초고추장"),
        ("맑은 조선간장", "간장", "국간장"),
        ("유기농 우유", "우유", "우유"),
        ("국산콩 순두부", "두부", "순두부"),
    ],
)
def test_ingredient_follows_the_last_noun_and_the_category(name, category, expected):
    assert classify_ingredient(name, category) == expected


@pytest.mark.parametrize(
    ("name", "category"),
    [
        ("고추장불고기", "양념육"),
        ("고추장 소스", "고추장"),
        ("딸기우유", "우유"),
        ("멜론맛 우유", "우유"),
        ("얼큰 순두부찌개", "두부"),
        ("맛있는 참기름", "향미유"),
        ("양파김치", "기타김치"),
    ],
)
def test_lookalike_has_no_ingredient(name, category):
    assert classify_ingredient(name, category) is None


@pytest.mark.parametrize(
    ("name", "business_name", "expected"),
    [
        ("해찬들 찰고추장", "씨제이제일제당(주) 논산공장", ("해찬들", "찰고추장")),
        ("찰고추장", "대상(주)순창공장", ("대상", "찰고추장")),
        ("순창궁 찰고추장", "주식회사 사조대림", ("해표", "순창궁 찰고추장")),
        ("굴소스", "LEE KUM KEE (XINHUI) FOOD CO., LTD.", ("이금기", "굴소스")),
        ("진간장", "매일식품(주) 제2공장", ("매일식품", "진간장")),
        ("돌자반", "(주)성경식품제2공장", ("성경김", "돌자반")),
        ("순창 찰고추장", "농업회사법인 순창장본가", ("순창장본가", "순창 찰고추장")),
    ],
)
def test_brand_comes_from_the_business_and_the_name(name, business_name, expected):
    assert identify_brand(name, business_name) == expected
