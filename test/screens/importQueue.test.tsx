import { act, screen } from '@testing-library/react-native';

import { buildImportJob } from '../factories';
import { FakeServer } from '../fakes/FakeServer';
import {
  createServer,
  getImportRequests,
  importLink,
  LINK,
  submitLink,
} from '../importSetup';
import { advanceTime, pressButton, renderApp } from '../renderApp';

test('an offline import waits visibly across a restart, and is sent once', async () => {
  const { server, setOnline, restartApp } = await renderApp({
    server: createServer(),
  });
  await setOnline(false);
  await submitLink();

  await restartApp();
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  await setOnline(true);
  await advanceTime(60_000);

  expect(getImportRequests(server)).toMatchObject([{ url: LINK }]);
});

test('an import that timed out is sent again with the same id', async () => {
  const server = createServer();
  server.mock.onPost('/imports').timeout();

  await importLink(server);

  const [firstRequest, secondRequest] = getImportRequests(server);
  expect(secondRequest.id).toBe(firstRequest.id);
});

describe('when the app is killed during the request', () => {
  function createStalledServer() {
    const server = createServer();
    server.mock.onPost('/imports').reply(() => new Promise(() => {}));
    return server;
  }

  /** Returns the import requests of the next launch, whose server responds. */
  async function relaunchApp(device) {
    await screen.unmount();
    const server = createServer();
    server.mock.onPost('/media').reply(201, { key: 'photo-key' });
    await renderApp({ device, server });
    await advanceTime(60_000);
    return getImportRequests(server);
  }

  test('a link is sent again with the same id', async () => {
    const { device, server } = await importLink(createStalledServer());

    const requests = await relaunchApp(device);

    expect(requests).toEqual([
      { id: getImportRequests(server)[0].id, url: LINK },
    ]);
  });

  test('shared text is sent again with the same id', async () => {
    const { device, server } = await renderApp({
      server: createStalledServer(),
    });
    await act(() => device.links.receiveUrl('sokuri://import?text=eggs'));
    await advanceTime();

    const requests = await relaunchApp(device);

    expect(requests).toEqual([
      { id: getImportRequests(server)[0].id, text: 'eggs' },
    ]);
  });

  test('a photo is uploaded again and imported', async () => {
    const { device, server } = await renderApp();
    server.mock.onPost('/media').reply(() => new Promise(() => {}));
    await pressButton('From photo');
    await pressButton('Choose from library');

    const requests = await relaunchApp(device);

    expect(requests).toMatchObject([{ photoKey: 'photo-key' }]);
  });
});

test.each([
  ['an accepted', 201, buildImportJob()],
  ['a refused', 400, { code: 'source_unsupported' }],
])(
  '%s import is not sent again after a restart',
  async (_name, status, body) => {
    const server = createServer();
    server.mock.onPost('/imports').reply(status, body);
    const { restartApp } = await importLink(server);

    await restartApp();
    await advanceTime(60_000);

    expect(getImportRequests(server)).toHaveLength(1);
  },
);

test('an import is not listed as waiting during its first request', async () => {
  const server = new FakeServer();
  server.mock.onPost('/imports').reply(() => new Promise(() => {}));

  await importLink(server);

  expect(screen.queryByText('Waiting for a connection')).not.toBeOnTheScreen();
});

test('an import is sent when the disk is full', async () => {
  const { device, server } = await renderApp({ server: createServer() });
  jest
    .spyOn(device.storage, 'setMany')
    .mockRejectedValueOnce(new Error('disk is full'));

  await submitLink();

  expect(getImportRequests(server)).toMatchObject([{ url: LINK }]);
});

test('a queued import that is refused stays listed with the reason', async () => {
  const { server, setOnline } = await renderApp();
  server.mock.onPost('/imports').reply(400, { code: 'source_unsupported' });
  await setOnline(false);
  await submitLink();

  await setOnline(true);

  expect(screen.getByText('This source isn’t supported yet')).toBeOnTheScreen();
});
