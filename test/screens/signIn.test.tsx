import { screen } from '@testing-library/react-native';

import { FakeServer } from '../fakes/FakeServer';
import { advanceTime, fillField, pressButton, renderApp } from '../renderApp';

const PROVIDER = {
  id: 'kakao',
  name: 'Kakao',
  issuer: 'https://issuer.test',
  clientId: 'client',
  redirectUrl: 'app.sokuri:/oauth',
};

function createServer() {
  const server = new FakeServer();
  server.mock.onPost('/auth/code').reply(204);
  server.mock
    .onPost('/auth/verify')
    .reply(({ data }) =>
      JSON.parse(data).code === '123456'
        ? [200, { token: 'token', profile: server.profile }]
        : [400, { code: 'code_incorrect' }],
    );
  return server;
}

async function requestCode({
  server = createServer(),
  email = 'cook@example.com',
} = {}) {
  const app = await renderApp({ server, isSignedIn: false });
  await fillField('E-mail address', email);
  await pressButton('Send me a code');
  return app;
}

test('a pasted code signs in', async () => {
  const { device } = await requestCode();
  device.clipboard.readText.mockResolvedValue('Your Sokuri code is 123 456');

  await pressButton('Paste');

  expect(await screen.findByText('No recipes yet')).toBeOnTheScreen();
});

test('an invalid address is explained without a request', async () => {
  const { server } = await requestCode({ email: 'cook' });

  expect(screen.getByText(/Enter an address like/)).toBeOnTheScreen();
  expect(server.mock.history.post).toEqual([]);
});

test('an unreachable server shows a retry message', async () => {
  const server = createServer();
  server.mock.onPost('/auth/code').networkError();

  await requestCode({ server });

  expect(screen.getByText(/Can’t reach Sokuri/)).toBeOnTheScreen();
});

test('a wrong code is explained', async () => {
  await requestCode();

  await fillField('Sign-in code', '000000');

  expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('an expired code offers a new one at once', async () => {
  const { server } = await requestCode();
  server.mock.onPost('/auth/verify').reply(400, { code: 'code_expired' });

  await fillField('Sign-in code', '123456');

  expect(
    screen.getByRole('button', { name: 'Send a new code' }),
  ).toBeOnTheScreen();
});

test('a new code can be requested after the countdown', async () => {
  const { server } = await requestCode();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await advanceTime(30_000);
  await pressButton('Send a new code');

  expect(server.mock.history.post.map(({ url }) => url)).toEqual([
    '/auth/code',
    '/auth/code',
  ]);
});

test('social sign-in is hidden until a provider is configured', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.queryByText(/Continue with/)).toBeNull();
});

test('social sign-in uses the nonce of the server', async () => {
  const server = createServer();
  server.mock.onGet('/auth/providers').reply(200, [PROVIDER]);
  server.mock.onPost('/auth/nonce').reply(200, { nonce: 'nonce' });
  server.mock
    .onPost('/auth/social', { providerId: 'kakao', idToken: 'id-token' })
    .reply(200, { token: 'token', profile: server.profile });
  const { device } = await renderApp({ server, isSignedIn: false });

  await pressButton('Continue with Kakao');

  expect(device.openId.requestIdToken).toHaveBeenCalledWith(
    expect.objectContaining({ nonce: 'nonce' }),
  );
  expect(await screen.findByText('No recipes yet')).toBeOnTheScreen();
});

test('the privacy notice opens before sign-in', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Privacy');

  expect(screen.getByText('What we store')).toBeOnTheScreen();
});
