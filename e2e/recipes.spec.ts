import { expect, test } from './support/fixtures';

async function openEditor(phone) {
  await phone.pressButton(/김치찌개/);
  await phone.pressButton('More');
  await phone.pressButton('Edit');
}

test('doubling the servings doubles the pork and keeps the calories of a serving', async ({
  account,
  openPhone,
}) => {
  const { kcalTotal } = await account.saveRecipe({ servings: 2 });
  const phone = await openPhone(account);
  await phone.pressButton(/김치찌개/);

  await phone.pressButton('More servings');
  await phone.pressButton('More servings');

  await expect(
    phone.getByRole('listitem').filter({ hasText: '돼지고기' }),
  ).toContainText('400 g');
  await phone.pressTab('Nutrition');
  await expect(
    phone.getByRole('img', `${Math.round(kcalTotal / 2)} kcal`),
  ).toBeVisible();
});

test('an offline edit survives a restart, and its nutrition is recomputed on reconnect', async ({
  account,
  openPhone,
}) => {
  const { kcalTotal } = await account.saveRecipe();
  const phone = await openPhone(account);
  await openEditor(phone);
  await phone.setAirplaneMode(true);
  await phone.fillField('Qty 1', '400');
  await phone.pressButton('Save');
  await expect(phone.getByText('Recipe saved')).toBeVisible();

  await phone.restart();
  await expect(phone.getByText(/Calories pending/)).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getByText(/kcal a serving/)).toBeVisible();
  expect((await account.getRecords('recipes'))[0].kcalTotal).toBeGreaterThan(
    kcalTotal,
  );
});

test('an offline deletion reaches the second device after a restart', async ({
  account,
  openPhone,
}) => {
  await account.saveRecipe();
  const [phone, tablet] = [await openPhone(account), await openPhone(account)];
  await expect(tablet.getByText('돼지고기 김치찌개')).toBeVisible();
  await phone.pressButton(/김치찌개/);
  await phone.setAirplaneMode(true);
  await phone.pressButton('More');
  await phone.pressButton('Delete');
  await phone.pressButton('Delete');
  await expect(phone.getByText('Recipe deleted')).toBeVisible();

  await phone.restart();
  await phone.setAirplaneMode(false);

  await expect(tablet.getByText('No recipes yet')).toBeVisible();
  await expect(phone.getByText('No recipes yet')).toBeVisible();
});

test('dragging a step reorders it', async ({ account, openPhone }) => {
  await account.saveRecipe({
    ingredients: [{ name: '김치' }],
    steps: ['first', 'second'],
  });
  const phone = await openPhone(account);
  await openEditor(phone);
  const { mouse } = phone.page;
  await phone.getByRole('button', 'Reorder step 1').hover();
  const { x, y } = await phone
    .getByRole('button', 'Reorder step 2')
    .boundingBox();

  await mouse.down();
  // The drag starts with a long press.
  await phone.page.waitForTimeout(1_000);
  await mouse.move(x + 20, y + 70, { steps: 20 });
  await mouse.up();
  await expect(phone.getByRole('textbox', 'Step 1')).toHaveValue('second');
  await phone.pressButton('Save');

  await expect
    .poll(() => account.getRecords('recipes'))
    .toMatchObject([{ steps: ['second', 'first'] }]);
});
