import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildImportJob, buildIngredient, buildRecipe } from '../factories';
import { FakeServer } from '../fakes/FakeServer';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  user,
} from '../renderApp';

const LINK = 'https://youtu.be/abcdefghijk';
const SHARE_URL = `sokuri://import?text=${encodeURIComponent(`Watch this ${LINK}`)}`;

/** Every import is answered with `job`, which a test changes to advance it. */
function createServer(job = buildImportJob()) {
  const server = new FakeServer();
  server.mock.onPost('/imports').reply(() => [201, job]);
  server.mock.onGet(`/imports/${job.id}`).reply(() => [200, job]);
  return server;
}

function getImportRequests(server) {
  return server.mock.history.post
    .filter(({ url }) => url === '/imports')
    .map(({ data }) => JSON.parse(data));
}

async function submitLink() {
  await fillField('Recipe link', LINK);
  await pressButton('Import');
}

async function importLink(server) {
  const app = await renderApp({ server });
  await submitLink();
  return app;
}

const importFailure = overrides =>
  importLink(
    createServer(
      buildImportJob({
        status: 'failed',
        error: 'no_recipe',
        canRetry: true,
        ...overrides,
      }),
    ),
  );

test('the return key sends no second request while one is pending', async () => {
  const server = new FakeServer();
  server.mock.onPost('/imports').reply(() => new Promise(() => {}));
  await importLink(server);

  await fireEvent(screen.getByLabelText('Recipe link'), 'submitEditing');
  await advanceTime();

  expect(getImportRequests(server)).toHaveLength(1);
});

test('the paste button fills the field', async () => {
  const { device } = await renderApp();
  device.clipboard.readText.mockResolvedValue(`${LINK}\n`);

  await pressButton('Paste');

  expect(screen.getByDisplayValue(LINK)).toBeOnTheScreen();
});

test('the paste button opens the text of a recipe for import', async () => {
  const { device } = await renderApp();
  device.clipboard.readText.mockResolvedValue('2 eggs\nBeat the eggs.');

  await pressButton('Paste');

  expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue(
    '2 eggs\nBeat the eggs.',
  );
});

test('the clear button empties the field', async () => {
  await renderApp();
  await fillField('Recipe link', LINK);

  await pressButton('Clear');

  expect(screen.getByLabelText('Recipe link')).toHaveDisplayValue('');
});

test.each([
  ['source_unsupported', 400, 'This source isn’t supported yet'],
  ['import_limit_reached', 429, /limit of 30 imports a day/],
])(
  'the refusal %s is explained beside the link',
  async (code, status, expectedMessage) => {
    const server = createServer();
    server.mock.onPost('/imports').reply(status, { code });

    await importLink(server);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(LINK)).toBeOnTheScreen();
  },
);

test('a server event advances the stages', async () => {
  const job = buildImportJob();
  const { device } = await importLink(createServer(job));

  job.status = 'transcribing';
  await act(() => device.network.announceTopic('imports'));
  await advanceTime(100);

  expect(screen.getByLabelText('Watching the video')).toBeBusy();
});

test('without a socket, polling finds the finished import and opens its recipe', async () => {
  const [job, recipe] = [buildImportJob(), buildRecipe()];
  const { server } = await importLink(createServer(job));

  server.saveRecord('recipes', recipe);
  Object.assign(job, { status: 'done', recipeId: recipe.id });
  await advanceTime(2_000);
  await advanceTime(2_000);

  expect(screen.getByText('200 g')).toBeOnTheScreen();
});

test.each([
  ['no_recipe', 'Couldn’t find a recipe here'],
  ['source_private', 'This post is private'],
  ['source_removed', 'This post is gone'],
  ['source_blocked', 'The site blocked our request'],
  ['timeout', 'That took too long'],
])('the failure %s has its own message', async (error, expectedMessage) => {
  await importFailure({ error });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a failed import opens its source', async () => {
  const { device } = await importFailure({ sourceUrl: LINK });

  await user.press(screen.getByRole('link', { name: /Watch the video/ }));

  expect(device.links.openUrl).toHaveBeenCalledWith(LINK);
});

test('an unreadable photo can be replaced by another', async () => {
  const { server } = await importFailure({ platform: 'photo' });
  server.mock.onPost('/media').reply(201, { key: 'photo-key' });
  const nextJob = buildImportJob({ platform: 'photo' });
  server.mock.onPost('/imports').reply(201, nextJob);
  server.mock.onGet(`/imports/${nextJob.id}`).reply(200, nextJob);

  await pressButton('Use another photo');
  await pressButton('Choose from library');

  expect(screen.getByText('Importing')).toBeOnTheScreen();
});

test('a partial result prefills the editor', async () => {
  await importFailure({
    draft: {
      title: '비빔국수',
      servings: 1,
      ingredients: [buildIngredient('소면', 100, 'g')],
      steps: [],
    },
  });

  await pressButton('Enter manually');

  expect(screen.getByDisplayValue('비빔국수')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('소면')).toBeOnTheScreen();
});

test('pasted text rescues a blocked source', async () => {
  const job = buildImportJob({ status: 'failed', error: 'source_blocked' });
  const { server } = await importLink(createServer(job));

  await pressButton('Paste the text');
  await fillField('Recipe text', '달걀 2개');
  await pressButton('Make it a recipe');

  expect(getImportRequests(server)[1]).toMatchObject({
    text: '달걀 2개',
    failedJobId: job.id,
  });
});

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

test('a shared link opens its progress', async () => {
  const { device } = await renderApp({ server: createServer() });

  await act(() => device.links.receiveUrl(SHARE_URL));
  await advanceTime();

  expect(screen.getByText('Importing')).toBeOnTheScreen();
});

test('a link shared while signed out is imported after sign-in', async () => {
  const { device } = await renderApp({ isSignedIn: false });
  await act(() => device.links.receiveUrl(SHARE_URL));
  await advanceTime();
  await screen.unmount();

  const { server } = await renderApp({ device, server: createServer() });

  expect(getImportRequests(server)).toMatchObject([
    { url: `Watch this ${LINK}` },
  ]);
});

test('a library photo is uploaded and imported', async () => {
  const { server } = await renderApp({
    server: createServer(buildImportJob({ platform: 'photo' })),
  });
  server.mock.onPost('/media').reply(201, { key: 'photo-key' });

  await pressButton('From photo');
  await pressButton('Choose from library');

  expect(getImportRequests(server)).toMatchObject([{ photoKey: 'photo-key' }]);
});
