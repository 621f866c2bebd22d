import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildImportJob, buildIngredient, buildRecipe } from '../factories';
import { FakeServer } from '../fakes/FakeServer';
import {
  createServer,
  getImportRequests,
  importLink,
  LINK,
} from '../importSetup';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  user,
} from '../renderApp';

const SHARE_URL = `sokuri://import?text=${encodeURIComponent(`Watch this ${LINK}`)}`;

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
