import { createCookbook, sortByCookedDate } from '../../src/utils/diary';
import { fitWithin } from '../../src/utils/fitWithin';
import { buildDiaryEntry, buildRecipe } from '../factories';

test('sorts entries by the day cooked, then by creation', () => {
  const expectedEntries = [
    ['2027-01-12', '2027-01-12T12:00:00Z'],
    ['2027-01-12', '2027-01-12T08:00:00Z'],
    ['2027-01-02', '2027-01-13T08:00:00Z'],
  ].map(([cookedOn, createdAt]) => buildDiaryEntry({ cookedOn, createdAt }));

  expect(sortByCookedDate([...expectedEntries].reverse())).toEqual(
    expectedEntries,
  );
});

test('the cookbook lists the most often cooked recipe first', () => {
  const [rareRecipe, frequentRecipe] = [buildRecipe(), buildRecipe()];
  const entries = [rareRecipe, frequentRecipe, frequentRecipe].map(({ id }) =>
    buildDiaryEntry({ recipeId: id }),
  );

  const cookbook = createCookbook(entries, [rareRecipe, frequentRecipe]);

  expect(cookbook.map(({ recipe }) => recipe)).toEqual([
    frequentRecipe,
    rareRecipe,
  ]);
});

test('the cookbook omits uncooked and deleted recipes', () => {
  const entries = [buildDiaryEntry(), buildDiaryEntry({ recipeId: 'deleted' })];

  expect(createCookbook(entries, [buildRecipe()])).toEqual([]);
});

test.each([
  [3024, 4032, { width: 1536, height: 2048 }],
  [600, 400, { width: 600, height: 400 }],
  [10_000, 1, { width: 2048, height: 1 }],
])('fits %i by %i within 2048 pixels', (width, height, expectedSize) => {
  expect(fitWithin({ width, height }, 2048)).toEqual(expectedSize);
});
