import { act, screen } from '@testing-library/react-native';

import { buildImportJob, buildProfile, buildRecipe } from '../factories';
import { FakeServer } from '../fakes/FakeServer';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  user,
} from '../renderApp';

const LINK = 'https://youtu.be/abcdefghijk';
const REFUSED_TOKEN_RESPONSE = [401, { code: 'unauthenticated' }];

/** Returns a mock handler that responds after `delayMs`. */
const respondAfter = (delayMs, response) => () =>
  new Promise(resolve => setTimeout(() => resolve(response), delayMs));

async function signInAsOtherUser(server) {
  const profile = buildProfile({ id: '0b9d6c1e-3f4a-4b7c-8d2e-5a6f7b8c9d0e' });
  server.mock.onPost('/auth/code').reply(204);
  server.mock
    .onPost('/auth/verify')
    .reply(200, { token: 'other-token', profile });
  await fillField('E-mail address', 'other@example.com');
  await pressButton('Send me a code');
  await fillField('Sign-in code', '123456');
  await advanceTime();
}

test('a late 401 of the previous user does not sign the next one out', async () => {
  const { device, server } = await renderApp();
  server.mock
    .onGet('/me/likes/count')
    .reply(respondAfter(15_000, REFUSED_TOKEN_RESPONSE));
  await pressButton('Profile');
  await pressButton('Sign out');
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime();
  await signInAsOtherUser(server);

  await advanceTime(15_000);

  expect(await device.secureStorage.getItem('session')).toContain(
    'other-token',
  );
});

test('a link shared with an expired session is imported after sign-in', async () => {
  const { device, server } = await renderApp();
  server.mock.onPost('/imports').reply(...REFUSED_TOKEN_RESPONSE);
  // The Keychain is slower than the rejection of the request.
  const { removeItem } = device.secureStorage;
  device.secureStorage.removeItem = key =>
    respondAfter(100, key)().then(removeItem);
  await act(() =>
    device.links.receiveUrl(`sokuri://import?text=${encodeURIComponent(LINK)}`),
  );
  await advanceTime();
  await screen.unmount();
  const nextServer = new FakeServer();
  nextServer.mock.onPost('/imports').reply(201, buildImportJob());

  await renderApp({ device, server: nextServer });

  expect(
    nextServer.mock.history.post.map(({ data }) => JSON.parse(data).url),
  ).toEqual([LINK]);
});

test('removing a queued photo import aborts its upload', async () => {
  const { server, setOnline } = await renderApp();
  server.mock
    .onPost('/media')
    .reply(respondAfter(10_000, [201, { key: 'photo-key' }]));
  await setOnline(false);
  await pressButton('From photo');
  await pressButton('Choose from library');
  await setOnline(true);

  await pressButton(/^Remove/);
  await advanceTime(10_000);

  expect(server.mock.history.post.map(({ url }) => url)).toEqual(['/media']);
});

test('two overlapping profile changes that fail are both reverted', async () => {
  const { server } = await renderApp();
  server.mock.onPatch('/me').reply(respondAfter(5_000, [502]));
  await pressButton('Profile');
  await pressButton(/^Notifications/);

  for (const toggle of screen.getAllByRole('switch')) {
    await user.press(toggle);
    await advanceTime();
  }
  await advanceTime(12_000);

  const [mealSwitch, suggestionSwitch] = screen.getAllByRole('switch');
  expect(mealSwitch).toBeChecked();
  expect(suggestionSwitch).not.toBeChecked();
});

test('a deleted account leaves nothing on the device when a download is refused first', async () => {
  const server = new FakeServer({
    recipes: [buildRecipe({ thumbnailKey: 'key' })],
  });
  const { device, setOnline } = await renderApp({ server });
  await setOnline(false);
  await fillField('Recipe link', LINK);
  await pressButton('Import');
  server.mock.resetHandlers();
  server.mock.onGet(/^\/media\//).reply(401, new Blob());
  server.mock
    .onAny()
    .reply(respondAfter(5_000, [401, { code: 'account_deleted' }]));

  await setOnline(true);
  await advanceTime(6_000);

  expect([...device.storage.valueByKey.values()].join()).not.toContain(LINK);
});
