import { screen, within } from '@testing-library/react-native';

import { pressButton, user } from '../../renderApp';
import { getRow, navigateToCart, openCart } from './openCart';

test('a food in the fridge is unchecked and marked', async () => {
  await openCart({ fridgeItems: [{ name: '양파', quantity: 3 }] });

  expect(getRow('onion')).not.toBeChecked();
  expect(within(getRow('onion')).getByText('Have it')).toBeOnTheScreen();
  expect(getRow('돼지고기')).toBeChecked();
});

test('one tap buys a shortfall', async () => {
  await openCart({ fridgeItems: [{ name: '양파', quantity: 1 }] });

  await user.press(screen.getByText('2 pcs short'));

  expect(screen.getByText('Buying 2 pcs')).toBeOnTheScreen();
  expect(screen.getByText('Shop 3 items at Coupang')).toBeOnTheScreen();
});

test('starts from the preferred retailer', async () => {
  await openCart({ preferredRetailer: 'kurly' });

  expect(screen.getByRole('radio', { name: 'Kurly' })).toBeChecked();
});

test('nothing can be handed off with no row checked', async () => {
  await openCart();

  await pressButton('Deselect all');

  expect(
    screen.getByRole('button', { name: 'Select what to buy' }),
  ).toBeDisabled();
});

test('an added item is checked, and can be removed', async () => {
  await openCart();
  await pressButton('Add an item');

  await user.paste(screen.getByLabelText('Item'), '키친타월');
  await pressButton('Add to list');
  expect(getRow('키친타월')).toBeChecked();
  await pressButton('Remove 키친타월');

  expect(screen.queryByText('키친타월')).not.toBeOnTheScreen();
});

test('shares the checked rows as text', async () => {
  const { device } = await openCart();
  await user.press(getRow('고추장'));

  await pressButton('Share the list');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    'Shopping list\n• 돼지고기 200 g\n• onion 3 pcs',
  );
});

test('offline, asks to connect and keeps the selection', async () => {
  const { setOnline } = await openCart();
  await user.press(getRow('고추장'));

  await setOnline(false);
  expect(
    screen.getByRole('button', { name: 'Connect to shop' }),
  ).toBeDisabled();
  await setOnline(true);

  expect(screen.getByText('Shop 2 items at Coupang')).toBeOnTheScreen();
});

test('the selection survives a restart', async () => {
  const { restartApp } = await openCart();
  await user.press(getRow('고추장'));

  await restartApp();
  await navigateToCart();

  expect(getRow('고추장')).not.toBeChecked();
});
