import pytest

from sokuri.foods.table import get_foods
from sokuri.products.package_sizes import UNKNOWN_SIZE, PackageSize, parse_package_size


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("500g", PackageSize("500 g", 500)),
        ("423.50g", PackageSize("423.5 g", 423.5)),
        ("1,200 G", PackageSize("1.2 kg", 1200)),
        ("0.5kg", PackageSize("500 g", 500)),
        ("900㎖", PackageSize("900 ml", 900)),
        ("1.5L", PackageSize("1.5 L", 1500)),
    ],
)
def test_metric_size_is_normalized(label, expected):
    assert parse_package_size(label, get_foods()["gochujang"]) == expected


def test_count_is_weighed_with_the_unit_weight_of_the_food():
    assert parse_package_size("10개", get_foods()["egg"]) == PackageSize("10개", 500)


def test_count_without_a_unit_weight_has_unknown_grams():
    assert parse_package_size("4캔", get_foods()["egg"]) == PackageSize("4캔", None)


@pytest.mark.parametrize("label", ["", "500", "0g", "1,5kg", "100g×3", "1oz"])
def test_ambiguous_label_is_unknown(label):
    assert parse_package_size(label, get_foods()["gochujang"]) == UNKNOWN_SIZE
