import { expect, test } from './support/fixtures';

const STEW_TITLE = '돼지고기 김치찌개';

/** Opens next week, whose meals are all in the future. */
async function openNextWeek(phone) {
  await phone.pressTab('Plan');
  await phone.pressButton('Next week');
}

async function fillSlot(phone, slotName, recipeTitle) {
  await phone.pressButton(slotName);
  await phone.pressButton(recipeTitle);
}

async function planRemindedDinner(phone) {
  await openNextWeek(phone);
  await fillSlot(phone, /^Wednesday.*Dinner/, STEW_TITLE);
  await phone.pressButton(/^Wednesday.*Dinner/);
  await phone.getByRole('switch', 'Remind me').click();
}

const readNotifications = async phone =>
  (await phone.readPreviewState('notifications')) ?? [];

for (const timezoneId of ['Asia/Seoul', 'America/Los_Angeles']) {
  test(`a dinner reminder is scheduled for 17:00 that day in ${timezoneId}`, async ({
    account,
    openPhone,
  }) => {
    await account.saveRecipe();
    const phone = await openPhone(account, { timezoneId });

    await planRemindedDinner(phone);

    await expect.poll(() => readNotifications(phone)).toHaveLength(1);
    await expect
      .poll(() => account.getRecords('plan-slots'))
      .toMatchObject([{ meal: 'dinner', remind: true }]);
    const [{ date }] = await account.getRecords('plan-slots');
    const [{ fireAt }] = await readNotifications(phone);
    // The Swedish locale formats a time as ISO 8601 does.
    expect(
      new Date(fireAt).toLocaleString('sv-SE', { timeZone: timezoneId }),
    ).toBe(`${date} 17:00:00`);
  });
}

test('a reminder opens its recipe, and signing out cancels it', async ({
  account,
  openPhone,
}) => {
  await account.saveRecipe();
  const phone = await openPhone(account);
  await planRemindedDinner(phone);
  await expect.poll(() => readNotifications(phone)).toHaveLength(1);
  const [{ id }] = await readNotifications(phone);

  await phone.page.goto(`/?notification=${id}`);
  await expect(phone.getByText('200 g')).toBeVisible();

  await phone.pressButton('Back');
  await phone.pressButton('Profile');
  await phone.pressButton('Sign out');
  await expect(phone.getByText('Sign out?')).toBeVisible();
  await phone.pressButton('Sign out');
  await expect.poll(() => readNotifications(phone)).toEqual([]);
});

test('the plan works without the notification permission', async ({
  account,
  openPhone,
}) => {
  await account.saveRecipe();
  const phone = await openPhone(account, {
    previewState: { 'permission.notifications': 'denied' },
  });

  await planRemindedDinner(phone);

  await expect(phone.getByText(/this reminder won’t arrive/)).toBeVisible();
  await expect.poll(() => account.getRecords('plan-slots')).toHaveLength(1);
  expect(await readNotifications(phone)).toEqual([]);
});

test('Shop this week merges the displayed week into the cart', async ({
  account,
  openPhone,
}) => {
  await account.saveRecipe();
  await account.saveRecipe({
    title: '제육볶음',
    ingredients: [{ name: '돼지고기', amount: 1, unit: 'kg' }],
  });
  const phone = await openPhone(account);
  await phone.pressTab('Plan');
  await fillSlot(phone, /^Sunday.*Dinner/, '제육볶음');
  await phone.pressButton('Next week');
  await fillSlot(phone, /^Monday.*Dinner/, STEW_TITLE);
  await fillSlot(phone, /^Thursday.*Lunch/, STEW_TITLE);
  await fillSlot(phone, /^Sunday.*Dinner/, '제육볶음');

  await phone.pressButton('Shop this week');

  await expect(phone.getByRole('checkbox', /돼지고기.*1\.4 kg/)).toBeChecked();
  await expect(phone.getByRole('checkbox', /두부.*2 blocks/)).toBeChecked();
});

test('two offline phones that fill one slot agree on the later recipe', async ({
  account,
  openPhone,
}) => {
  await account.saveRecipe();
  await account.saveRecipe({ title: '비빔국수' });
  const phones = [await openPhone(account), await openPhone(account)];
  for (const [index, title] of [STEW_TITLE, '비빔국수'].entries()) {
    const phone = phones[index];
    await expect(phone.getByRole('button', /비빔국수/)).toBeVisible();
    await phone.setAirplaneMode(true);
    await openNextWeek(phone);
    await fillSlot(phone, /^Friday.*Lunch/, title);
  }

  await Promise.all(phones.map(phone => phone.setAirplaneMode(false)));

  for (const phone of phones) {
    await expect(
      phone.getByRole('button', /^Friday.*Lunch: 비빔국수/),
    ).toBeVisible();
  }
  expect(await account.getRecords('plan-slots')).toHaveLength(1);
});
