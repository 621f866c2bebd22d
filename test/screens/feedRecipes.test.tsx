import { screen } from '@testing-library/react-native';

import { buildRecipe } from '../factories';
import { buildPost, FakeFeed } from '../fakes/FakeFeed';
import { pressButton, pressTab, renderApp } from '../renderApp';

const recipe = buildRecipe({ title: '김치찌개' });
const post = buildPost({ recipe: { ...recipe, ingredientCount: 2 } });
const recipePath = `/entries/${post.id}/recipe`;

describe('a shared recipe', () => {
  async function openFeed(records = {}) {
    const server = new FakeFeed([post], records);
    server.mock.onGet(recipePath).reply(200, recipe);
    server.mock.onPost(`${recipePath}/copy`).reply(() => {
      const copy = buildRecipe({ savedFromRecipeId: recipe.id });
      server.saveRecord('recipes', copy);
      return [200, copy];
    });
    await renderApp({ server });
    await pressTab('Feed');
    return server;
  }

  test('can be read before it is saved', async () => {
    await openFeed();

    await pressButton('See the recipe for 김치찌개');
    await pressTab('Steps');

    expect(screen.getByText('돼지고기를 볶아요.')).toBeOnTheScreen();
  });

  test('opens as the user’s own recipe after it is saved', async () => {
    await openFeed();
    await pressButton('See the recipe for 김치찌개');

    await pressButton('Save to my recipes');
    await pressButton('Open in my recipes');

    expect(screen.getByText('I cooked this')).toBeOnTheScreen();
  });

  test('is marked as saved while the user has a copy', async () => {
    await openFeed({
      recipes: [buildRecipe({ savedFromRecipeId: recipe.id })],
    });

    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('can be saved again after a failure', async () => {
    const server = await openFeed();
    server.mock.onPost(`${recipePath}/copy`).networkError();

    await pressButton('Save');

    expect(screen.getByText(/^Can’t reach Sokuri/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy();
  });

  test('says so when it is no longer shared', async () => {
    const server = await openFeed();
    server.mock.onGet(recipePath).reply(404, { code: 'not_found' });

    await pressButton('See the recipe for 김치찌개');

    expect(
      screen.getByText('This recipe is no longer shared'),
    ).toBeOnTheScreen();
  });
});

describe('the reviews of a recipe', () => {
  async function openRecipe(posts) {
    const app = await renderApp({
      server: new FakeFeed(posts, { recipes: [recipe] }),
    });
    await pressButton(new RegExp(recipe.title));
    return app;
  }

  test('load a page at a time', async () => {
    await openRecipe(['첫째', '둘째', '셋째'].map(note => buildPost({ note })));
    await pressTab('Reviews');
    expect(screen.queryByText('셋째')).toBeNull();

    await pressButton('Show more');

    expect(screen.getByText('셋째')).toBeOnTheScreen();
  });

  test('are empty for a recipe that the server does not have yet', async () => {
    const { server } = await openRecipe([]);
    server.mock
      .onGet(/^\/recipes\/.+\/reviews$/)
      .reply(404, { code: 'not_found' });

    await pressTab('Reviews');

    expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
  });

  test('load when the connection returns', async () => {
    const { setOnline } = await openRecipe([buildPost({ note: '첫째' })]);
    await setOnline(false);
    await pressTab('Reviews');
    expect(screen.getByText('That didn’t load')).toBeOnTheScreen();

    await setOnline(true);

    expect(screen.getByText('첫째')).toBeOnTheScreen();
  });
});
