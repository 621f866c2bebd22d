import { screen } from '@testing-library/react-native';

import { pressButton, user } from '../../renderApp';
import { openCart, pressOption } from './openCart';

async function startHandoff() {
  const app = await openCart();
  await pressButton('Shop 3 items at Coupang');
  return app;
}

test('one tap opens the first item at the chosen retailer', async () => {
  const { getOpenedUrls } = await openCart();

  await pressOption('Kurly');
  await pressButton('Shop 3 items at Kurly');

  expect(getOpenedUrls()).toEqual([
    'https://www.kurly.com/search?sword=돼지고기',
  ]);
  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

test('logs one record of what was opened, in Korean', async () => {
  const { getSavedRecords } = await startHandoff();

  await pressButton('Skip');
  await pressButton('Open in Coupang');

  expect(await getSavedRecords('cart-handoffs')).toMatchObject([
    { retailer: 'coupang', items: ['돼지고기', '양파'] },
  ]);
});

test('goes back to a skipped item', async () => {
  const { getOpenedUrls } = await startHandoff();
  await pressButton('Skip');

  await pressButton('Back to 고추장');
  await pressButton('Open in Coupang');

  expect(getOpenedUrls().at(-1)).toMatch(/q=고추장$/);
});

test('stays on an item whose link did not open', async () => {
  const { device } = await startHandoff();
  device.links.openUrl.mockRejectedValueOnce(new Error('No handler for url.'));

  await pressButton('Open in Coupang');

  expect(screen.getByText('Couldn’t open that link.')).toBeOnTheScreen();
  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

test('an unchanged list resumes instead of starting again', async () => {
  const { getOpenedUrls } = await startHandoff();
  await pressButton('Close');

  await pressButton('Shop 3 items at Coupang');

  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  expect(getOpenedUrls()).toHaveLength(1);
});

test('resumes from Home after a restart', async () => {
  const { restartApp } = await startHandoff();

  await restartApp();
  await pressButton('Continue');

  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

test('adds the opened items that the user confirms to the fridge', async () => {
  const { getSavedRecords } = await startHandoff();
  await pressButton('Open in Coupang');
  await pressButton('Finish');

  await user.press(screen.getAllByRole('checkbox', { name: '고추장' }).at(-1));
  await pressButton('Add to fridge');

  expect(await getSavedRecords('fridge-items')).toMatchObject([
    { name: '돼지고기', category: 'meat', quantity: 200, unit: 'g' },
  ]);
});

test('declining the offer ends the handoff', async () => {
  const { restartApp } = await startHandoff();
  await pressButton('Finish');

  await pressButton('No thanks');
  await restartApp();

  expect(screen.queryByText('Continue')).not.toBeOnTheScreen();
});

test('a bought item refills the used-up one in the fridge', async () => {
  const { getSavedRecords } = await openCart({
    fridgeItems: [{ name: '돼지고기', quantity: 0 }],
  });
  await pressButton('Shop 3 items at Coupang');
  await pressButton('Finish');

  await pressButton('Add to fridge');

  expect(await getSavedRecords('fridge-items')).toMatchObject([
    { name: '돼지고기', quantity: 200, unit: 'g' },
  ]);
});
