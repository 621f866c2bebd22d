import { screen } from '@testing-library/react-native';

import { buildRecipe, USER_ID } from '../factories';
import { FakeServer } from '../fakes/FakeServer';
import { advanceTime, pressButton, renderApp } from '../renderApp';

const DAY_MS = 86_400_000;

function getUserKeys(device) {
  return [...device.storage.valueByKey.keys()].filter(key =>
    key.includes(USER_ID),
  );
}

/** Leaves the app offline on Home, with one unsynced edit. */
async function editRecipeOffline() {
  const app = await renderApp({
    records: { recipes: [buildRecipe({ isServingsEstimated: true })] },
  });
  await app.setOnline(false);
  await pressButton(/김치찌개/);
  await pressButton('4 servings');
  await pressButton('Back');
  return app;
}

async function refuseToken(app, code) {
  app.server.mock.resetHandlers();
  app.server.mock.onAny().reply(401, { code });
  await app.setOnline(true);
}

test('a refused token signs out', async () => {
  await refuseToken(await editRecipeOffline(), 'unauthenticated');

  expect(
    screen.getByRole('button', { name: 'Send me a code' }),
  ).toBeOnTheScreen();
});

test('unsynced changes are sent after the next sign-in', async () => {
  const app = await editRecipeOffline();
  await refuseToken(app, 'unauthenticated');
  await screen.unmount();

  const { server } = await renderApp({
    device: app.device,
    server: new FakeServer(),
  });

  expect(server.getRecords('recipes')).toMatchObject([{ servings: 4 }]);
});

test('a deleted account leaves nothing on a device that was offline', async () => {
  const app = await editRecipeOffline();

  await refuseToken(app, 'account_deleted');
  await advanceTime(2_000);

  expect(getUserKeys(app.device)).toEqual([]);
});

test('an unreachable server keeps the local data and offers a retry', async () => {
  const { server, restartApp } = await renderApp({
    records: { recipes: [buildRecipe()] },
  });
  server.mock.resetHandlers();
  server.mock.onAny().timeout();

  await restartApp();
  await advanceTime(10_000);

  expect(screen.getByText('김치찌개')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a day-old token is renewed', async () => {
  const { device, server, restartApp } = await renderApp();
  server.mock
    .onPost('/auth/session')
    .reply(200, { token: 'renewed', profile: server.profile });
  jest.setSystemTime(Date.now() + 2 * DAY_MS);

  await restartApp();

  expect(JSON.parse(await device.secureStorage.getItem('session')).token).toBe(
    'renewed',
  );
});

test('sign-out warns about unsynced changes', async () => {
  await editRecipeOffline();
  await pressButton('Profile');

  await pressButton('Sign out');

  expect(screen.getByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
});
