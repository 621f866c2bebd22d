import { screen } from '@testing-library/react-native';

import { buildFridgeItem, buildIngredient, buildRecipe } from '../../factories';
import { FakeServer } from '../../fakes/FakeServer';
import { advanceTime, pressButton, renderApp, user } from '../../renderApp';

const recipe = buildRecipe({
  title: '제육볶음',
  ingredients: [
    buildIngredient('돼지고기', 200, 'g'),
    buildIngredient('고추장', 3, '큰술'),
    buildIngredient('onion', 3, '개'),
  ],
});

export async function navigateToCart() {
  await pressButton(/제육볶음/);
  await pressButton(/^Shop/);
}

/** Opens Cart Builder for a recipe of 돼지고기, 고추장 and onion. */
export async function openCart({
  fridgeItems = [],
  brandPrefs = [],
  preferredRetailer = 'coupang',
  ...appOptions
} = {}) {
  const server = new FakeServer({
    recipes: [recipe],
    'fridge-items': fridgeItems.map(buildFridgeItem),
    'brand-prefs': brandPrefs,
  });
  server.profile.preferredRetailer = preferredRetailer;
  const app = await renderApp({ server, ...appOptions });
  await navigateToCart();
  return {
    ...app,
    getOpenedUrls: () =>
      app.device.links.openUrl.mock.calls.map(([url]) => decodeURI(url)),
    async getSavedRecords(entity) {
      await advanceTime(2000);
      return server.getRecords(entity);
    },
  };
}

export const getRow = name =>
  screen.getByRole('checkbox', { name: new RegExp(name) });

export async function pressOption(name) {
  await user.press(await screen.findByRole('radio', { name }));
  await advanceTime();
  await advanceTime();
}
