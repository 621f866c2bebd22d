import { act, screen } from '@testing-library/react-native';

import { USER_ID } from '../../factories';
import {
  advanceTime,
  pressButton,
  pressTab,
  renderApp,
  user,
} from '../../renderApp';
import {
  buildTodayEntry,
  fillField,
  getShownPhotoUris,
  openDiary,
  saveEntryWithPhoto,
  startEntry,
} from './openDiary';

const RETRY_DURATION_MS = 5_000;
const neverAnswer = () => new Promise(() => {});
const answerUnavailable = () => [503, { code: 'service_unavailable' }];

async function openDiaryWithSlowUploads(records) {
  const diary = await openDiary(records);
  diary.media.answerUpload = neverAnswer;
  return diary;
}

async function openDiaryWithFailedUpload() {
  const diary = await openDiary();
  diary.media.answerUpload = answerUnavailable;
  await saveEntryWithPhoto();
  await advanceTime(RETRY_DURATION_MS);
  return diary;
}

test('attaches the photo and moves its file to the cache', async () => {
  const { getEntries, countLocalPhotos, media } = await openDiary();

  await saveEntryWithPhoto();
  await advanceTime();

  expect(getEntries()).toMatchObject([{ photoKey: 'uploaded-key' }]);
  expect([media.uploads.length, countLocalPhotos()]).toEqual([1, 0]);
});

test('shows the progress of the upload', async () => {
  const { media } = await openDiaryWithSlowUploads();
  await startEntry();
  await pressButton('Library');

  await act(() => media.uploads[0].onUploadProgress({ progress: 0.64 }));

  expect(screen.getByText('64%')).toBeOnTheScreen();
});

test('saves the entry without waiting for the upload', async () => {
  const { getEntries } = await openDiaryWithSlowUploads();

  await saveEntryWithPhoto();

  expect(getEntries()).toMatchObject([{ photoKey: null }]);
  expect(screen.getByText('Uploading')).toBeOnTheScreen();
});

test.each([
  ['the upload is cancelled', ['Cancel upload']],
  ['the photo is removed', ['Remove photo']],
  ['the form is discarded', ['Close', 'Discard']],
  ['the entry is deleted', ['Save', /Bibimbap/, 'Delete', 'Delete entry']],
  ['a queued upload is cancelled', ['Save', /Bibimbap/, 'Cancel upload']],
])('aborts the upload and deletes the file when %s', async (_, buttonNames) => {
  const { media, countLocalPhotos } = await openDiaryWithSlowUploads();
  await startEntry();
  await pressButton('Library');

  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }
  await advanceTime();

  expect(media.uploads.map(({ signal }) => signal.aborted)).toEqual([true]);
  expect(countLocalPhotos()).toBe(0);
});

test('replacing a queued photo discards the first one', async () => {
  const { media, countLocalPhotos } = await openDiaryWithSlowUploads();
  await saveEntryWithPhoto();
  await pressButton(/Bibimbap/);

  await pressButton('Replace');
  await pressButton('Save');

  expect(media.uploads.map(({ signal }) => signal.aborted)).toEqual([
    true,
    false,
  ]);
  expect(countLocalPhotos()).toBe(1);
});

test('detaches a replaced photo before its replacement arrives', async () => {
  const { getEntries } = await openDiaryWithSlowUploads({
    entries: [buildTodayEntry({ dishName: 'Japchae', photoKey: 'old-key' })],
  });
  await pressButton(/Japchae/);

  await pressButton('Replace');
  await pressButton('Save');

  expect(getEntries()).toMatchObject([{ photoKey: null }]);
});

test('a photo picked offline survives a restart and an edit', async () => {
  const { setOnline, restartApp, getEntries } = await openDiary();
  await setOnline(false);
  await saveEntryWithPhoto();
  await restartApp();
  await pressTab('Diary');
  await pressButton(/Waiting/);
  await fillField('Note', 'Less sugar');
  await pressButton('Save');

  await setOnline(true);
  await advanceTime();

  expect(getEntries()).toMatchObject([
    { note: 'Less sugar', photoKey: 'uploaded-key' },
  ]);
});

test('a manual retry repeats the upload under the same id', async () => {
  const { media, getEntries } = await openDiaryWithFailedUpload();
  await pressButton(/Not sent/);
  media.answerUpload = media.acceptUpload;

  await pressButton('Try again');
  await advanceTime();

  expect(getEntries()).toMatchObject([{ photoKey: 'uploaded-key' }]);
  expect(
    new Set(media.uploads.map(({ data }) => data.get('uploadId'))).size,
  ).toBe(1);
});

test('retries a failed upload automatically', async () => {
  const { media, getEntries } = await openDiaryWithFailedUpload();
  media.answerUpload = media.acceptUpload;

  await advanceTime(61_000);
  await advanceTime();

  expect(getEntries()).toMatchObject([{ photoKey: 'uploaded-key' }]);
});

test('explains a refused file and does not send it again', async () => {
  const { media } = await openDiary();
  media.answerUpload = () => [400, { code: 'image_corrupt' }];
  await saveEntryWithPhoto();

  await advanceTime(61_000);
  await pressButton(/Can’t upload/);

  expect(screen.getByText(/This photo is damaged/)).toBeOnTheScreen();
  expect(media.uploads).toHaveLength(1);
});

test('a queued photo is sent after an expired session is renewed', async () => {
  const { media, device, server, getEntries } =
    await openDiaryWithFailedUpload();
  media.answerUpload = () => [401, { code: 'unauthenticated' }];
  await advanceTime(61_000);
  expect(await device.secureStorage.getItem('session')).toBeNull();
  media.answerUpload = media.acceptUpload;

  await screen.unmount();
  await renderApp({ device, server });
  await advanceTime();

  expect(getEntries()).toMatchObject([{ photoKey: 'uploaded-key' }]);
});

test('a launch deletes the photo of a form that was never saved', async () => {
  const { device, restartApp, countLocalPhotos } = await openDiary();
  await device.photoFiles.writeFile(`${USER_ID}/diary/unsaved.jpg`, 'photo');

  await restartApp();

  expect(countLocalPhotos()).toBe(0);
});

test('a photo that was seen once is shown offline after a restart', async () => {
  const { setOnline, restartApp, media } = await openDiary({
    entries: [buildTodayEntry({ photoKey: 'seen-key' })],
  });
  await setOnline(false);

  await restartApp();
  await pressTab('Diary');
  await advanceTime();

  expect(getShownPhotoUris()).toContain(
    `file://cache/${USER_ID}/seen-key-thumbnail.jpg`,
  );
  expect(media.downloads).toHaveLength(1);
});

test('signing out deletes queued and cached photos', async () => {
  const { device } = await openDiaryWithSlowUploads({
    entries: [buildTodayEntry({ photoKey: 'seen-key' })],
  });
  await saveEntryWithPhoto();
  const countFiles = () =>
    [device.photoFiles, device.cachedPhotoFiles].map(
      files => files.fileByPath.size,
    );
  expect(countFiles()).toEqual([1, 1]);
  await pressTab('Home');
  await pressButton('Profile');

  await pressButton('Sign out');
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime();

  expect(countFiles()).toEqual([0, 0]);
});
