import { fireEvent, screen } from '@testing-library/react-native';

import { toCalendarDate } from '../../../src/utils/dates';
import { buildDiaryEntry } from '../../factories';
import { FakeServer } from '../../fakes/FakeServer';
import { addMediaEndpoints } from '../../fakes/mediaEndpoints';
import { pressButton, pressTab, renderApp, user } from '../../renderApp';

export function buildTodayEntry(overrides = {}) {
  return buildDiaryEntry({
    cookedOn: toCalendarDate(new Date()),
    ...overrides,
  });
}

export async function openDiary({
  entries = [],
  recipes = [],
  fridgeItems = [],
} = {}) {
  const server = new FakeServer({
    'diary-entries': entries,
    'fridge-items': fridgeItems,
    recipes,
  });
  const media = addMediaEndpoints(server);
  const app = await renderApp({ server });
  await pressTab('Diary');
  return {
    ...app,
    media,
    getEntries: () => server.getRecords('diary-entries'),
    countLocalPhotos: () => app.device.photoFiles.fileByPath.size,
  };
}

export function fillField(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens the form and fills in its required fields. */
export async function startEntry() {
  await pressButton('Log a dish');
  await fillField('Dish name', 'Bibimbap');
  await user.press(screen.getByRole('radio', { name: '5 stars' }));
}

export async function saveEntryWithPhoto() {
  await startEntry();
  await pressButton('Library');
  await pressButton('Save');
}

export function getShownPhotoUris() {
  return screen
    .queryAllByTestId('cover-photo', { includeHiddenElements: true })
    .map(image => image.props.source.uri);
}
