import { getWeekDates } from '../../src/utils/dates';
import { Lexicon } from '../../src/utils/Lexicon';
import { suggestRecipes } from '../../src/utils/recipeSuggestions';
import {
  buildDiaryEntry,
  buildFridgeItem,
  buildIngredient,
  buildRecipe,
} from '../factories';
import { lexiconResponse } from '../fakes/lexicon';

const WEEK_DATES = getWeekDates('2027-01-11');
const omelet = buildRecipe({ ingredients: [buildIngredient('계란')] });
const omeletEntry = buildDiaryEntry({ recipeId: omelet.id });

const suggest = (sources, dates = WEEK_DATES) =>
  suggestRecipes(dates, {
    recipes: [omelet],
    plannedMeals: [],
    diaryEntries: [],
    fridgeItems: [],
    lexicon: new Lexicon(lexiconResponse),
    ...sources,
  });

test('suggests nothing without recipes', () => {
  expect(suggest({ recipes: [] })).toEqual([]);
});

test('suggests nothing when every recipe is cooked and no food is expiring', () => {
  expect(suggest({ diaryEntries: [omeletEntry] })).toEqual([]);
});

test('suggests an uncooked recipe once a week', () => {
  expect(suggest({})).toMatchObject([{ recipe: omelet }]);
});

test('does not suggest a recipe that is already planned', () => {
  const plannedMeals = [{ date: '2027-01-17', meal: 'dinner', recipe: omelet }];

  expect(suggest({ plannedMeals })).toEqual([]);
});

test('suggests a recipe only on the days when its food is expiring', () => {
  const eggs = buildFridgeItem({ name: '달걀', expiresOn: '2027-01-15' });

  expect(suggest({ diaryEntries: [omeletEntry], fridgeItems: [eggs] })).toEqual(
    ['2027-01-13', '2027-01-14', '2027-01-15'].map(date => ({
      date,
      recipe: omelet,
      expiringItem: eggs,
    })),
  );
});

test('suggests one recipe a day, a different one each day', () => {
  const suggestions = suggest({
    recipes: Array.from({ length: 20 }, () => buildRecipe()),
  });

  expect(suggestions.map(({ date }) => date)).toEqual(WEEK_DATES);
  expect(new Set(suggestions.map(({ recipe }) => recipe)).size).toBe(7);
});

test('gives a date the same recipe whichever day it is derived on', () => {
  const recipes = Array.from({ length: 20 }, () => buildRecipe());

  expect(suggest({ recipes }, WEEK_DATES.slice(3))).toEqual(
    suggest({ recipes }).slice(3),
  );
});
