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
        ("Ginger - 2 slices, smashed", "Ginger", 2, "slices"),
        ("Garlic: 6 cloves", "Garlic", 6, "cloves"),
        ("Carrot - 1 small", "Carrot", 1, ""),
        ("Sugar - a pinch", "Sugar", 1, "pinch"),
        ("Chili oil according to taste", "Chili oil", None, "according to taste"),
        ("x3 shallots", "shallots", 3, ""),
        ("2 dozen mussels", "mussels", 24, ""),
        ("3ish cups dashi", "dashi", 3, "cups"),
        ("2 and a half cups rice", "rice", 2.5, "cups"),
        ("two thirds cup barley", "barley", 0.667, "cup"),
        ("up to 2 tbsp milk", "milk", 2, "tbsp"),
        ("2 8-ounce mackerel fillets", "mackerel fillets", 2, ""),
        ("One 2- to 3-pound napa cabbage", "napa cabbage", 1, ""),
        ("3-15 oz cans pinto beans", "pinto beans", 3, "cans"),
        ("6-8 oz package udon", "udon", 6, "oz"),
        ("2 x 200g/7oz tins tuna", "tuna", 2, "tins"),
        ("750g/1lb 10oz pork ribs", "pork ribs", 750, "g"),
        ("200g/7oz long grain rice", "long grain rice", 200, "g"),
        ("1 cup, plus 1 tbsp water", "water", 1, "cup"),
        ("1 cup rice flour 130g", "rice flour", 1, "cup"),
        ("1 large or 2 small leeks", "leeks", 1, ""),
        ("3 ripe medium peaches", "ripe peaches", 3, ""),
        ("5 thin slices of radish", "radish", 5, "slices"),
        ("1 loaf milk bread", "milk bread", 1, "loaf"),
        ("Small head cabbage", "cabbage", 1, "head"),
        ("Wedges of lime", "lime", None, ""),
        ("Finely grated zest of 2 tangerines", "tangerines", 2, ""),
        ("2 tbsp roughly chopped dill", "roughly chopped dill", 2, "tbsp"),
        ("2 tsp mustard seed", "mustard seed", 2, "tsp"),
        ("2 tbsp grape jelly", "grape jelly", 2, "tbsp"),
        ("4 slices thick cut ham", "thick cut ham", 4, "slices"),
        ("1 tbsp @somebrand gochujang", "gochujang", 1, "tbsp"),
        ("1 cup your favorite granola", "granola", 1, "cup"),
        ("2 tbsp mirin preferably hon", "mirin", 2, "tbsp"),
        ("2 turnips cut small", "turnips", 2, ""),
        ("1 can tuna w/ oil", "tuna", 1, "can"),
        ("3 balls bocconcini", "bocconcini", 3, "balls"),
        ("2 pots of skyr", "skyr", 2, "pots"),
        ("1 leg of lamb", "leg of lamb", 1, ""),
        ("2 x tsp mirin", "mirin", 2, "tsp"),
        ("2 × 150 g / 5 oz tins of tuna", "tuna", 2, "tins"),
        ("2/3 of a cup of barley", "barley", 0.667, "cup"),
        ("1/3rd cup doenjang", "doenjang", 0.333, "cup"),
        ("3 tablepsoons mirin", "mirin", 3, "tablespoons"),
        ("2 cupsbarley", "barley", 2, "cups"),
        ("6 cupcakes", "cupcakes", 6, ""),
        ("Tbsp sesame oil", "sesame oil", 1, "Tbsp"),
        ("Scoop of ice cream", "ice cream", 1, "Scoop"),
        ("A lot of scallions", "scallions", None, "a lot"),
        ("3 crushed cloves of garlic", "crushed garlic", 3, "cloves"),
        ("2 big sized radishes", "radishes", 2, ""),
        ("1 thumb sized turmeric", "turmeric", 1, ""),
        ("2 pears large", "pears", 2, ""),
        ("2 duck legs skin on", "duck legs", 2, ""),
        ("1 can peaches with their juice", "peaches", 1, "can"),
        ("1 tsp gelatin in 2 tbsp water", "gelatin", 1, "tsp"),
        ("Radish 2 medium size, sliced", "Radish", 2, ""),
        ("Garlic - 5 cloves, crushed", "Garlic", 5, "cloves"),
        ("3 or more cups dashi", "dashi", 3, "cups"),
        ("1 cup lard 200g, cold", "lard", 1, "cup"),
        ("Garlic: 5 cloves (crushed, optional)", "Garlic", 5, "cloves"),
        ("1 boneless 3-pound pork shoulder", "boneless pork shoulder", 1, ""),
        ("Perilla leaves 5 - 6", "Perilla leaves", 5, ""),
        ("Saffron a pinch", "Saffron", 1, "pinch"),
        ("Turmeric- small piece", "Turmeric", 1, "piece"),
        ("Pancake mix 200g", "Pancake mix", 200, "g"),
        ("00 flour 300g", "00 flour", 300, "g"),
        ("Mirin → 2 tbsp", "Mirin", 2, "tbsp"),
        ("Oil for frying - 2 cups", "Oil", 2, "cups"),
        ("Tofu (300g, cubed)", "Tofu", 300, "g"),
        ("2 pounds pork chops cut 1 inch thick", "pork chops", 2, "pounds"),
        ("Radish, cut into 2 cm cubes", "Radish", None, ""),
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
        ("Fine salt & coarsely ground pepper", "Fine salt, coarsely ground pepper"),
        ("Lettuce, cucumber, avocado", "Lettuce, cucumber, avocado"),
        ("2 eggs, 1 cup milk, salt", "eggs 2, milk 1 cup, salt"),
        ("1 cup flour 2 eggs", "flour 1 cup, eggs 2"),
        ("1 cup each carrots and celery, diced", "carrots 1 cup, celery 1 cup"),
    ],
)
def test_splits_line_into_entries(line, expected):
    assert format_ingredients(parse_ingredients(line)) == expected


@pytest.mark.parametrize(
    ("alternatives", "name"),
    [
        ("warm beef or vegetable broth", "warm beef broth"),
        ("olive, corn or canola oil", "olive oil"),
        ("red, yellow or white onions", "red onions"),
        ("light or dark brown sugar", "light brown sugar"),
        ("fresh or thawed frozen mango", "fresh mango"),
        ("duck or chicken stock", "duck stock"),
        ("peach or apricot jam", "peach jam"),
        ("Bosc or Anjou pears", "Bosc pears"),
        ("walnut or hazelnut oil", "walnut oil"),
        ("veal or beef stock", "veal stock"),
        ("barley or almond flour", "barley flour"),
        ("olive/corn/canola oil", "olive oil"),
        ("soft or extra soft tofu", "soft tofu"),
        ("oats or rice flour", "oats"),
        ("butter or olive oil", "butter"),
        ("water or chicken stock", "water"),
        ("garlic or garlic powder", "garlic"),
        ("clam juice or fish stock", "clam juice"),
    ],
)
def test_names_first_alternative_in_full(alternatives, name):
    assert [ingredient.name for ingredient in parse_ingredients(f"1 cup {alternatives}")] == [name]


@pytest.mark.parametrize(
    ("line", "note"),
    [
        ("2 8-ounce mackerel fillets", "8-ounce each"),
        ("3 x 200g tins tuna", "200g each"),
        ("2 (12 oz.) packages udon", "12 oz each"),
        ("1 200g tin tuna", "200g"),
        ("2 (300 g) potatoes", "300 g"),
    ],
)
def test_note_marks_the_weight_of_one_piece_among_several(line, note):
    [ingredient] = parse_ingredients(line)

    assert ingredient.note == note


def test_keeps_size_and_preparation_as_note():
    [ingredient] = parse_ingredients("1 large onion (200 g), diced")

    assert ingredient.note == "large, diced, 200 g"
