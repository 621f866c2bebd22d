import { expect, test } from './support/fixtures';

const GRANTED = { 'permission.notifications': 'granted' };

test('cooks a recipe step by step at the chosen servings', async ({
  account,
  openPhone,
}) => {
  await account.saveRecipe();
  const phone = await openPhone(account);
  await phone.pressButton(/김치찌개/);
  await phone.pressButton('More servings');

  await phone.pressButton('Cook');
  await expect(phone.getByText('돼지고기와 김치를 볶아요.')).toBeVisible();
  await expect(phone.getByRole('listitem')).toHaveText([
    /돼지고기300 g/,
    /신김치450 g/,
  ]);
  expect(await phone.readPreviewState('isKeptAwake')).toBe(true);

  await phone.pressButton('Next');
  await phone.pressButton('Next');
  await phone.pressButton('I cooked this');
  await expect(phone.getByRole('button', 'Save')).toBeVisible();
  expect(await phone.readPreviewState('isKeptAwake')).toBe(false);
});

test('a timer keeps counting while the app is closed', async ({
  account,
  openPhone,
}) => {
  await account.saveRecipe();
  const phone = await openPhone(account, { previewState: GRANTED });
  await phone.pressButton(/김치찌개/);
  await phone.pressButton('Cook');
  await phone.pressButton('Next');
  await phone.pressButton('Start timer: Step 2 · 15분');
  await expect
    .poll(() => phone.readPreviewState('notifications'))
    .toMatchObject([{ title: 'Time’s up' }]);
  const [{ id, fireAt }] = await phone.readPreviewState('notifications');

  await phone.page.clock.setFixedTime(fireAt - 5 * 60_000);
  await phone.page.goto(`/?notification=${id}`);

  await expect(phone.getByText('5:00')).toBeVisible();
  await expect(phone.getByRole('button', /Pause timer/)).toBeVisible();
});

test('shares a recipe as text', async ({ account, openPhone }) => {
  await account.saveRecipe();
  const phone = await openPhone(account, { locale: 'ko-KR' });
  await phone.pressButton(/김치찌개/);

  await phone.pressButton('글로 공유');

  expect(await phone.readPreviewState('sharedText')).toContain(
    '재료 (2인분)\n- 돼지고기 200 g',
  );
});
