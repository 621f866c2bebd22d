import { screen } from '@testing-library/react-native';

import { buildFridgeItem, buildIngredient, buildRecipe } from '../factories';
import { FakeServer } from '../fakes/FakeServer';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  user,
} from '../renderApp';

const recipes = [
  buildRecipe({
    title: '김치찌개',
    kcalTotal: 900,
    createdAt: '2026-03-01T00:00:00Z',
  }),
  buildRecipe({
    title: '달걀말이',
    kcalTotal: 300,
    createdAt: '2026-02-01T00:00:00Z',
    ingredients: [buildIngredient('달걀', 3, '개')],
  }),
  buildRecipe({
    title: '감자국',
    kcalTotal: 500,
    createdAt: '2026-01-01T00:00:00Z',
    ingredients: [buildIngredient('감자'), buildIngredient('양파')],
  }),
];

async function openMyRecipes(fridgeItems = []) {
  await renderApp({ records: { recipes, 'fridge-items': fridgeItems } });
  await pressButton('See all');
}

function getListedTitles() {
  return screen
    .queryAllByText(/^(김치찌개|달걀말이|감자국)$/)
    .map(element => element.props.children);
}

test.each([
  ['찌개', ['김치찌개']],
  ['ㄷㄱㅁ', ['달걀말이']],
  ['양파', ['김치찌개', '감자국']],
])('the search %s lists %j', async (query, expectedTitles) => {
  await openMyRecipes();

  await fillField('Search by dish or ingredient', query);

  expect(getListedTitles()).toEqual(expectedTitles);
});

test.each([
  ['Newest', ['김치찌개', '달걀말이', '감자국']],
  ['A to Z', ['감자국', '김치찌개', '달걀말이']],
  ['Fewest calories', ['달걀말이', '감자국', '김치찌개']],
  ['Most at hand', ['달걀말이', '김치찌개', '감자국']],
])('the order %s lists %j', async (order, expectedTitles) => {
  await openMyRecipes([buildFridgeItem({ name: '계란' })]);

  await user.press(screen.getByRole('radio', { name: order }));

  expect(getListedTitles()).toEqual(expectedTitles);
});

test('a search without results leads back to all recipes', async () => {
  await openMyRecipes();
  await fillField('Search by dish or ingredient', '파스타');

  await pressButton('Show all recipes');

  expect(getListedTitles()).toHaveLength(3);
});

test('a card shows how much of its recipe is at hand', async () => {
  await openMyRecipes([buildFridgeItem({ name: 'potato' })]);

  expect(screen.getByText('1 of 2 at hand')).toBeOnTheScreen();
});

test('a server error in the first pull is not reported as a connection problem', async () => {
  const server = new FakeServer();
  server.mock.onGet(/^\/sync\//).reply(500, { code: 'server_error' });

  await renderApp({ server });
  await advanceTime(10_000);

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('the skeleton stays while a failed first pull is retried', async () => {
  const server = new FakeServer();
  const requestedUrls = new Set();
  server.mock.onGet(/^\/sync\//).reply(({ url }) => {
    const isRetry = requestedUrls.has(url);
    requestedUrls.add(url);
    return isRetry ? new Promise(() => {}) : [502];
  });

  await renderApp({ server });
  await advanceTime(2_000);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
