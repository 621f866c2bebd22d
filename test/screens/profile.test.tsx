import { screen } from '@testing-library/react-native';

import {
  buildDiaryEntry,
  buildImportJob,
  buildRecipe,
  USER_ID,
} from '../factories';
import { createFakeDevice } from '../fakes/device';
import { FakeServer } from '../fakes/FakeServer';
import {
  advanceTime,
  fillField,
  pressButton,
  pressTab,
  renderApp,
  user,
} from '../renderApp';

async function openProfile(options) {
  const app = await renderApp(options);
  await pressButton('Profile');
  return app;
}

async function chooseOption(name) {
  await user.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

test('changes the display name', async () => {
  const { server } = await openProfile();

  await pressButton('Edit');
  await fillField('Display name', ' 하루한끼 ');
  await pressButton('Save');

  expect(server.profile.displayName).toBe('하루한끼');
});

test('a retailer that could not be saved is reverted with a message', async () => {
  const { server } = await openProfile();
  server.mock.onPatch('/me').networkError();

  await pressButton(/^Preferred retailer/);
  await chooseOption('Kurly');

  expect(
    screen.getByRole('button', { name: 'Preferred retailer, Coupang' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Can’t reach Sokuri/)).toBeOnTheScreen();
});

test('the chosen language lasts across a restart', async () => {
  const { restartApp } = await openProfile();
  await pressButton(/^Language/);
  await chooseOption('한국어');

  await restartApp();

  expect(screen.getByText('어떤 요리를 담을까요?')).toBeOnTheScreen();
});

test('shows the status of each permission', async () => {
  const device = createFakeDevice();
  device.camera.permission.status = 'denied';
  device.photoPicker.permission.status = 'limited';
  await openProfile({ device });

  await pressButton('Permissions');

  for (const status of ['Not allowed', 'Limited', 'Not asked yet']) {
    expect(screen.getByText(status)).toBeOnTheScreen();
  }
});

test('credits the Rural Development Administration', async () => {
  await openProfile();

  await pressButton('Credits and licenses');

  expect(screen.getByText(/농촌진흥청/)).toBeOnTheScreen();
});

test('the activity history lists imports', async () => {
  const server = new FakeServer();
  server.mock.onGet('/imports').reply(200, {
    results: [buildImportJob({ title: '비빔국수', status: 'done' })],
    nextCursor: null,
  });
  await openProfile({ server });

  await pressButton(/^Activity history/);

  expect(screen.getByText('비빔국수')).toBeOnTheScreen();
});

test('the activity history lists only public entries as posts', async () => {
  const entries = [
    buildDiaryEntry({ dishName: 'Shared', isPublic: true }),
    buildDiaryEntry({ dishName: 'Secret' }),
  ];
  await openProfile({ records: { 'diary-entries': entries } });
  await pressButton(/^Activity history/);

  await pressTab('Posts');

  expect([
    screen.queryAllByText('Shared').length,
    screen.queryAllByText('Secret').length,
  ]).toEqual([1, 0]);
});

test('feedback that could not be sent keeps its text', async () => {
  const { server } = await openProfile();
  server.mock.onPost('/feedback').networkError();
  await pressButton('Send feedback');
  await fillField('Your feedback', 'A louder timer');

  await pressButton('Send');

  expect(screen.getByText(/Can’t reach Sokuri/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A louder timer')).toBeOnTheScreen();
});

test('deleting my data clears the phone', async () => {
  const { device, server } = await openProfile({
    records: { recipes: [buildRecipe()] },
  });
  server.mock.onPost('/me/deletion').reply(202);

  await pressButton('Delete my data');
  await pressButton('Delete all');
  await advanceTime(2_000);

  expect(
    (await device.storage.getAllKeys()).filter(key => key.includes(USER_ID)),
  ).toEqual([]);
  expect(await device.secureStorage.getAllKeys()).toEqual([]);
});

test('a deletion that the server did not receive keeps the user signed in', async () => {
  const { device, server } = await openProfile();
  server.mock.onPost('/me/deletion').networkError();

  await pressButton('Delete my data');
  await pressButton('Delete all');

  expect(screen.getByText(/Can’t reach Sokuri/)).toBeOnTheScreen();
  expect(await device.secureStorage.getAllKeys()).toEqual(['session']);
});
