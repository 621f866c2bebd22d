import { screen } from '@testing-library/react-native';

import {
  buildImportJob,
  buildIngredient,
  buildPlanSlot,
  buildRecipe,
} from '../factories';
import { FakeServer } from '../fakes/FakeServer';
import {
  advanceTime,
  pressButton,
  pressTab,
  renderApp,
  user,
} from '../renderApp';

const PULL_DELAY_MS = 5000;

async function openRecipe(recipe, otherRecords = {}) {
  const app = await renderApp({
    records: { recipes: [recipe], ...otherRecords },
  });
  await pressButton(new RegExp(recipe.title));
  return app;
}

/** The server lists a finished import of 비빔국수, but does not have its recipe. */
function createServerWithMissingRecipe() {
  const server = new FakeServer();
  const job = buildImportJob({
    title: '비빔국수',
    status: 'done',
    recipeId: buildRecipe().id,
    createdAt: new Date().toISOString(),
  });
  server.mock
    .onGet('/imports')
    .reply(200, { results: [job], nextCursor: null });
  return server;
}

function delayRecipePulls(server) {
  server.http.interceptors.response.use(async response => {
    if (response.config.url === '/sync/recipes') {
      await new Promise(resolve => setTimeout(resolve, PULL_DELAY_MS));
    }
    return response;
  });
}

test('scales the ingredients to the chosen servings', async () => {
  await openRecipe(buildRecipe({ servings: 2 }));

  await pressButton('More servings');
  await pressButton('More servings');

  expect(screen.getByText('400 g')).toBeOnTheScreen();
});

test('shows a Korean unit in English', async () => {
  await openRecipe(
    buildRecipe({ ingredients: [buildIngredient('간장', 2, '큰술')] }),
  );

  expect(screen.getByText('2 tbsp')).toBeOnTheScreen();
});

test('a recipe from a photo opens that photo', async () => {
  await openRecipe(
    buildRecipe({ platform: 'photo', sourceUrl: null, thumbnailKey: 'key' }),
  );

  await pressButton('View the photo');

  expect(screen.getByText('Original photo')).toBeOnTheScreen();
});

test('offline, an imported recipe that has not synced is not called deleted', async () => {
  const server = createServerWithMissingRecipe();
  const { setOnline } = await renderApp({ server });
  await setOnline(false);

  await pressButton(/비빔국수/);

  expect(screen.getByText(/^Can’t reach Sokuri/)).toBeOnTheScreen();
});

test('a missing recipe shows a skeleton while recipes are being pulled', async () => {
  const server = createServerWithMissingRecipe();
  delayRecipePulls(server);
  await renderApp({ server });

  await pressButton(/비빔국수/);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a recipe that is still missing after the pull is called deleted', async () => {
  const server = createServerWithMissingRecipe();
  delayRecipePulls(server);
  await renderApp({ server });
  await pressButton(/비빔국수/);

  await advanceTime(PULL_DELAY_MS);

  expect(screen.getByText('This recipe was deleted')).toBeOnTheScreen();
});

test('scales the total calories and keeps those of a serving', async () => {
  await openRecipe(buildRecipe({ servings: 3, kcalTotal: 900 }));
  await pressButton('More servings');
  await pressButton('More servings');

  await pressTab('Nutrition');
  expect(screen.getByLabelText('300 kcal')).toBeOnTheScreen();
  await pressTab('Total (5 servings)');
  expect(screen.getByLabelText('1,500 kcal')).toBeOnTheScreen();
});

test('names the ingredients that approximate nutrition leaves out', async () => {
  await openRecipe(
    buildRecipe({
      nutritionComplete: false,
      ingredients: [buildIngredient('비법 육수', 1, '컵')],
    }),
  );

  await pressTab('Nutrition');

  expect(
    screen.getByText('Approximate. Not counted: 비법 육수.'),
  ).toBeOnTheScreen();
});

test('corrects estimated servings in one tap', async () => {
  const { server } = await openRecipe(
    buildRecipe({ servings: 2, isServingsEstimated: true }),
  );

  await pressButton('4 servings');

  expect(server.getRecords('recipes')).toMatchObject([
    { servings: 4, isServingsEstimated: false },
  ]);
});

test('shows the original text of an amount that needs review', async () => {
  await openRecipe(
    buildRecipe({
      ingredients: [
        buildIngredient('돼지고기', 2009, '', {
          needsReview: true,
          originalText: '돼지고기 2009',
        }),
      ],
    }),
  );

  expect(screen.getByText('Read as “돼지고기 2009”')).toBeOnTheScreen();
});

test('opens the source link', async () => {
  const sourceUrl = 'https://www.youtube.com/shorts/abcdefghijk';
  const { device } = await openRecipe(
    buildRecipe({ platform: 'shortVideoA', sourceUrl }),
  );

  await user.press(screen.getByRole('link', { name: /Watch the video/ }));

  expect(device.links.openUrl).toHaveBeenCalledWith(sourceUrl);
});

test('opens the cooking history', async () => {
  await openRecipe(buildRecipe());

  await pressButton('More');
  await pressButton('Cooking history');

  expect(
    screen.getByText('You haven’t logged this recipe yet'),
  ).toBeOnTheScreen();
});

test('deletes the recipe and its plan slots after stating their count', async () => {
  const recipe = buildRecipe();
  const slots = ['lunch', 'dinner'].map(meal =>
    buildPlanSlot({ meal, recipeId: recipe.id }),
  );
  const { server } = await openRecipe(recipe, { 'plan-slots': slots });

  await pressButton('More');
  await pressButton('Delete');
  expect(screen.getByText(/clears 2 meals/)).toBeOnTheScreen();
  await pressButton('Delete');

  expect([
    ...server.getRecords('recipes'),
    ...server.getRecords('plan-slots'),
  ]).toEqual([]);
});
