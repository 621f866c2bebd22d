import { act, screen } from '@testing-library/react-native';

import { buildRecipe } from '../../factories';
import { advanceTime, pressButton } from '../../renderApp';
import { buildTodayEntry, fillField, openDiary, startEntry } from './openDiary';

test('saves a private entry and lists it', async () => {
  const { getEntries } = await openDiary();
  await startEntry();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Bibimbap/ })).toBeOnTheScreen();
  expect(getEntries()).toMatchObject([
    { dishName: 'Bibimbap', rating: 5, isPublic: false, photoKey: null },
  ]);
});

test('names the missing fields', async () => {
  await openDiary();
  await pressButton('Log a dish');

  await pressButton('Save');

  expect(screen.getByText('Enter the name of the dish.')).toBeOnTheScreen();
  expect(screen.getByText('Tap a star to rate it.')).toBeOnTheScreen();
});

test('counts an emoji as one character, and refuses the 1,001st', async () => {
  const { getEntries } = await openDiary();
  await startEntry();
  await fillField('Note', '🍲'.repeat(1001));

  await pressButton('Save');

  expect(screen.getByText('1,001 / 1,000')).toBeOnTheScreen();
  expect(screen.getByText('Use 1,000 characters or fewer.')).toBeOnTheScreen();
  expect(getEntries()).toEqual([]);
});

test('takes the dish name from a linked recipe', async () => {
  await openDiary({ recipes: [buildRecipe({ title: 'Japchae' })] });
  await pressButton('Log a dish');

  await pressButton('Link a recipe');
  await pressButton(/Japchae/);

  expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('Japchae');
});

test('keeps what another device changed while the form was open', async () => {
  const entry = buildTodayEntry({ dishName: 'Japchae', isPublic: true });
  const { server, device, getEntries } = await openDiary({ entries: [entry] });
  await pressButton(/Japchae/);
  await fillField('Note', 'Less sugar');
  server.saveRecord('diary-entries', {
    ...entry,
    isPublic: false,
    updatedAt: new Date().toISOString(),
  });
  await act(() => device.network.announceTopic('diary-entries'));
  await advanceTime();

  await pressButton('Save');

  expect(getEntries()).toMatchObject([{ note: 'Less sugar', isPublic: false }]);
});

test('asks before leaving a changed form', async () => {
  await openDiary();
  await startEntry();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletes an entry after a confirmation', async () => {
  const { getEntries } = await openDiary({
    entries: [buildTodayEntry({ dishName: 'Japchae' })],
  });
  await pressButton(/Japchae/);

  await pressButton('Delete');
  await pressButton('Delete entry');

  expect(getEntries()).toEqual([]);
});

test('tells the author that an entry is hidden', async () => {
  await openDiary({ entries: [buildTodayEntry({ hidden: true })] });

  await pressButton(/Hidden/);

  expect(screen.getByText(/hidden from the feed/)).toBeOnTheScreen();
});
