import { expect, test } from './support/fixtures';

test('an item that is added offline reaches a second device', async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  const secondPhone = await openPhone(account);
  await secondPhone.pressTab('Fridge');
  await phone.pressTab('Fridge');
  await expect(phone.getByRole('button', 'Milk')).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.pressButton('Add an item');
  await phone.fillField('Name', 'tof');
  await phone.pressButton('Tofu');
  await phone.pressButton('Add');
  await expect(phone.getByText('1 block')).toBeVisible();
  expect(await account.getRecords('fridge-items')).toEqual([]);
  await phone.setAirplaneMode(false);

  await expect(secondPhone.getByText('Tofu')).toBeVisible();
});
