import { isCheckedByDefault, sortRows } from '../../src/utils/cart';
import { buildCartRows } from '../../src/utils/cartRows';
import { createFridgeStock } from '../../src/utils/fridgeStock';
import { Lexicon } from '../../src/utils/Lexicon';
import { formatQuantities } from '../../src/utils/quantityText';
import { buildFridgeItem, buildIngredient, buildRecipe } from '../factories';
import { lexiconResponse } from '../fakes/lexicon';

const TODAY = '2027-01-12';
const lexicon = new Lexicon(lexiconResponse);
const format = quantities => formatQuantities(quantities, lexicon, 'ko');

/** Each of `lines` is the arguments of `buildIngredient`. */
function buildPortion(lines, { servings = 2, title = '찌개' } = {}) {
  const ingredients = lines.map(line => buildIngredient(...line));
  return { recipe: buildRecipe({ title, servings: 2, ingredients }), servings };
}

function buildRows(portions, fridgeItems = [], addedItems = []) {
  const items = fridgeItems.map(buildFridgeItem);
  const stock = createFridgeStock(items, lexicon, TODAY);
  return buildCartRows({ portions, addedItems }, stock, lexicon);
}

describe('merging', () => {
  test.each([
    [['감자', 400, 'g'], ['감자', 1, 'kg'], '1.4 kg'],
    [['감자', 40, 'g'], ['감자', 1, 'kg'], '1,040 g'],
    [['감자', 1, 'kg'], ['감자', 0.24, 'kg'], '1,240 g'],
    [['감자', 100, 'g'], ['감자', 2009, 'g', { needsReview: true }], '100 g'],
    [['양파', 1, '개'], ['양파', 100, 'g'], '1개 + 100 g'],
    [['계란', 2, '개'], ['eggs', 3, ''], '5개'],
    [['간장', 1, '큰술'], ['간장', 1, 'T'], '2큰술'],
    [['간장', 1, '큰술'], ['간장', 1, '작은술'], '4작은술'],
    [['우유', 1, '컵'], ['우유', 1, '큰술'], '215 ml'],
    [['소금', null, '약간'], ['소금', null, '약간'], '약간'],
    [['소금', null, '약간'], ['소금', 5, 'g'], '5 g'],
    [['비법 육수', 1, '국자'], ['비법육수', 2, '국자'], '3국자'],
    [['고추', 2, '개', { amountMax: 3 }], ['고추', 1, '개'], '4개'],
  ])('%j and %j make one row of %s', (first, second, expected) => {
    const rows = buildRows([buildPortion([first]), buildPortion([second])]);

    expect(rows.map(({ need }) => format(need))).toEqual([expected]);
  });

  test('counts every line of a recipe that is planned twice', () => {
    const portion = buildPortion([
      ['간장', 1, '큰술'],
      ['간장', 2, '큰술'],
    ]);

    const [row] = buildRows([portion, portion]);

    expect(format(row.need)).toBe('6큰술');
  });

  test('scales to the chosen servings', () => {
    const [row] = buildRows([
      buildPortion([['돼지고기', 200, 'g']], { servings: 5 }),
    ]);

    expect(format(row.need)).toBe('500 g');
  });

  test('names each source recipe once', () => {
    const stew = buildPortion([['양파']], { title: '찌개' });
    const curry = buildPortion([['onion']], { title: '카레' });

    const [row] = buildRows([stew, curry, stew]);

    expect(row.recipeTitles).toEqual(['찌개', '카레']);
  });

  test('leaves out water', () => {
    expect(buildRows([buildPortion([['물', 500, 'ml']])])).toEqual([]);
  });
});

test.each([
  ['송송 썬 대파', '대파', '대파'],
  ['chopped green onion', 'green onion', '대파'],
  ['다진 트러플', '트러플', '트러플'],
])('%s is listed as %s and searched as %s', (ingredient, name, shopName) => {
  const [row] = buildRows([buildPortion([[ingredient]])]);

  expect(row).toMatchObject({ name, shopName });
});

describe('stock', () => {
  test('is subtracted once from the need of all recipes', () => {
    const portion = buildPortion([['감자', 3, '개']]);

    const [row] = buildRows(
      [portion, portion],
      [{ name: '감자', quantity: 2 }],
    );

    expect(row.isInFridge).toBe(true);
    expect(format(row.shortfall)).toBe('4개');
    expect(format(row.purchase)).toBe('4개');
  });

  test.each([
    ['an equal amount', [3, '개'], [3, '개'], ''],
    ['another unit of weight', [1, 'kg'], [300, 'g'], '0.7 kg'],
    ['pieces against a weight', [600, 'g'], [2, '개'], '300 g'],
    ['a difference within the estimate', [310, 'g'], [2, '개'], ''],
    ['a unit of unknown weight', [600, 'g'], [1, '봉'], ''],
    ['no stated need', [null, '약간'], [1, '개'], ''],
  ])('compares %s', (_case, need, [quantity, unit], expectedShortfall) => {
    const [row] = buildRows(
      [buildPortion([['감자', ...need]])],
      [{ name: '감자', quantity, unit }],
    );

    expect(format(row.shortfall)).toBe(expectedShortfall);
  });

  test('adds up the usable items of a food', () => {
    const [row] = buildRows(
      [buildPortion([['달걀', 6, '개']])],
      [
        { name: '계란', quantity: 2 },
        { name: 'egg', quantity: 3 },
        { name: '달걀', quantity: 10, expiresOn: '2027-01-11' },
      ],
    );

    expect(format(row.stock)).toBe('5개');
  });

  test('is not subtracted from an added item', () => {
    const [row] = buildRows(
      [],
      [{ name: '감자', quantity: 2 }],
      [{ name: '감자', amount: 5, unit: '개' }],
    );

    expect(format(row.purchase)).toBe('5개');
  });
});

test('checks as many rows as a recipe card counts as missing', () => {
  const portion = buildPortion([
    ['양파'],
    ['onion'],
    ['간장'],
    ['soy sauce'],
    ['물'],
    ['트러플'],
  ]);
  const stock = createFridgeStock([buildFridgeItem()], lexicon, TODAY);

  const rows = buildCartRows(
    { portions: [portion], addedItems: [] },
    stock,
    lexicon,
  );

  const { totalCount, atHandCount } = stock.countAtHand(portion.recipe);
  expect(rows.filter(isCheckedByDefault)).toHaveLength(
    totalCount - atHandCount,
  );
});

describe('order', () => {
  const portion = buildPortion([
    ['간장', 1, '큰술'],
    ['돼지고기', 200, 'g'],
    ['감자', 3, '개'],
  ]);
  const listNames = rows => rows.map(({ name }) => name);

  test('by category, seasonings are last', () => {
    const rows = sortRows(buildRows([portion]), true);

    expect(listNames(rows)).toEqual(['감자', '돼지고기', '간장']);
  });

  test('by category, an added item follows the recipes’ rows', () => {
    const addedItems = [{ name: '양파', amount: 1, unit: '개' }];

    const rows = sortRows(buildRows([portion], [], addedItems), true);

    expect(rows.at(-1).name).toBe('양파');
  });

  test('a shortfall is between what to buy and what the fridge holds', () => {
    const fridgeItems = [
      { name: '간장', quantity: 500, unit: 'ml' },
      { name: '돼지고기', quantity: 100, unit: 'g' },
    ];

    const rows = sortRows(buildRows([portion], fridgeItems), false);

    expect(listNames(rows)).toEqual(['감자', '돼지고기', '간장']);
  });
});
