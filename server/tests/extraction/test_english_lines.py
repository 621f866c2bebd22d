import pytest

from tests.extraction.helpers import format_ingredients, parse_ingredients


@pytest.mark.parametrize(
    ("line", "name", "amount", "unit"),
    [
        ("4 limes", "limes", 4, ""),
        ("2 Tbsp. gochujang", "gochujang", 2, "Tbsp"),
        ("1¼ cups rolled oats", "rolled oats", 1.25, "cups"),
        ("1-1/2 pounds potatoes", "potatoes", 1.5, "pounds"),
        ("1 and 1/2 teaspoons vanilla extract", "vanilla extract", 1.5, "teaspoons"),
        ("two tablespoons of mirin", "mirin", 2, "tablespoons"),
        ("half a cabbage", "cabbage", 0.5, ""),
        ("1 cup half and half", "half and half", 1, "cup"),
        ("five spice powder", "five spice powder", None, ""),
        ("1 Ib brisket", "brisket", 1, "lb"),
        ("3 large carrots, cut into 2 cm pieces", "carrots", 3, ""),
        ("1 heaped tsp doenjang", "doenjang", 1, "tsp"),
        ("1 onion finely chopped", "onion", 1, ""),
        ("2 quinces peeled", "quinces", 2, ""),
        ("2 garlic cloves", "garlic", 2, "cloves"),
        ("Potatoes 3 nos. (boiled)", "Potatoes", 3, ""),
        ("1 tsp sea or kosher salt", "sea salt", 1, "tsp"),
        ("2 tbsp room temperature, salted butter", "room temperature salted butter", 2, "tbsp"),
        ("3 cloves", "cloves", 3, ""),
        ("1 lb boneless, skinless chicken thighs", "boneless skinless chicken thighs", 1, "lb"),
        ("1 (14-ounce) can coconut milk", "coconut milk", 1, "can"),
        ("2 x 400g tins chickpeas", "chickpeas", 2, "tins"),
        ("1 cup / 240 ml milk", "milk", 1, "cup"),
        ("1 inch piece of ginger", "ginger", 1, "inch"),
        ("Juice of 2 oranges", "oranges", 2, ""),
        ("dash of fish sauce", "fish sauce", 1, "dash"),
        ("a drizzle of honey", "honey", None, "a drizzle"),
        ("Black pepper, to taste", "Black pepper", None, "to taste"),
        ("Canola oil for frying", "Canola oil", None, ""),
        ("1 cup sour cream or yogurt", "sour cream", 1, "cup"),
        ("1 pint cherry or grape tomatoes", "cherry tomatoes", 1, "pint"),
        ("2 tbsp gochugaru 고춧가루", "gochugaru", 2, "tbsp"),
        ("Pork belly 300g", "Pork belly", 300, "g"),
        ("Eggs: 2", "Eggs", 2, ""),
        ("Tofu (1 block)", "Tofu", 1, "block"),
    ],
)
def test_parses_entry(line, name, amount, unit):
    [ingredient] = parse_ingredients(line)

    assert (ingredient.name, ingredient.amount, ingredient.unit) == (name, amount, unit)


@pytest.mark.parametrize("line", ["2-3 cups broth", "2 to 3 cups broth", "2 cups to 3 cups broth"])
def test_keeps_both_bounds_of_range(line):
    [ingredient] = parse_ingredients(line)

    assert (ingredient.amount, ingredient.amount_max) == (2, 3)


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Salt and pepper to taste", "Salt to taste, pepper to taste"),
        ("2 tsp each: paprika, oregano", "paprika 2 tsp, oregano 2 tsp"),
        ("Lettuce, cucumber, avocado", "Lettuce, cucumber, avocado"),
        ("2 eggs, 1 cup milk, salt", "eggs 2, milk 1 cup, salt"),
        ("1 cup flour 2 eggs", "flour 1 cup, eggs 2"),
    ],
)
def test_splits_line_into_entries(line, expected):
    assert format_ingredients(parse_ingredients(line)) == expected


def test_keeps_size_and_preparation_as_note():
    [ingredient] = parse_ingredients("1 large onion (200 g), diced")

    assert ingredient.note == "large, diced, 200 g"
