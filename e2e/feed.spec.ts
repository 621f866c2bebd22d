import { expect, test } from './support/fixtures';
import { createUniqueWord, saveEntry, searchFeed } from './support/posts';

test('a search from another account finds a public entry and not a private one', async ({
  account,
  createAccount,
  openPhone,
}) => {
  const word = createUniqueWord();
  await saveEntry(account, { dishName: `돼지고기김치찌개${word}` });
  await saveEntry(account, { dishName: `비밀찌개${word}`, isPublic: false });
  const phone = await openPhone(await createAccount());

  await searchFeed(phone, `찌개 ${word.toUpperCase()}`);
  await expect(phone.getByRole('article')).toHaveText([/돼지고기김치찌개/]);

  await searchFeed(phone, `비밀찌개${word}`);
  await expect(phone.getByText('No matching posts')).toBeVisible();
});

test('a like and a saved recipe outlast a restart', async ({
  account,
  createAccount,
  openPhone,
}) => {
  const dishName = createUniqueWord();
  const recipe = await account.saveRecipe();
  await saveEntry(account, {
    dishName,
    recipeId: recipe.id,
    note: '국물이 진해요',
  });
  const phone = await openPhone(await createAccount());
  await searchFeed(phone, dishName);

  await phone.pressButton('Like, 0 likes');
  await phone.pressButton(`See the recipe for ${recipe.title}`);
  await phone.pressButton('Save to my recipes');
  await expect(phone.getByRole('button', 'Open in my recipes')).toBeVisible();
  await phone.restart();
  await searchFeed(phone, dishName);

  await expect(phone.getByRole('button', 'Unlike, 1 like')).toBeVisible();
  await phone.pressButton('Saved');
  await phone.pressTab('Reviews');
  await expect(phone.getByText('국물이 진해요').last()).toBeVisible();
});

test('a blocked cook’s posts return after unblocking', async ({
  account,
  createAccount,
  openPhone,
}) => {
  const dishName = createUniqueWord();
  await saveEntry(account, { dishName });
  const phone = await openPhone(await createAccount());
  await searchFeed(phone, dishName);

  await phone.pressButton('Post options');
  await phone.pressButton(`Block ${account.session.profile.displayName}`);
  await phone.pressButton('Block');
  await expect(phone.getByText('No matching posts')).toBeVisible();

  await phone.pressTab('Home');
  await phone.pressButton('Profile');
  await phone.pressButton('Blocked cooks');
  await phone.pressButton('Unblock');
  await expect(phone.getByText('You haven’t blocked anyone')).toBeVisible();
  await phone.restart();
  await searchFeed(phone, dishName);
  await expect(phone.getByRole('article', dishName)).toBeVisible();
});

test('the feed stays readable in airplane mode, also after a restart', async ({
  account,
  openPhone,
}) => {
  await saveEntry(account, { dishName: createUniqueWord() });
  const phone = await openPhone(account);
  await phone.pressTab('Feed');
  await expect(phone.getByRole('article').first()).toBeVisible();
  await phone.setAirplaneMode(true);

  // The cache is written at most once a second.
  await phone.page.waitForTimeout(1500);
  await phone.restart();
  await phone.pressTab('Feed');

  await expect(
    phone.getByText('You’re offline. Showing earlier results.'),
  ).toBeVisible();
  await expect(phone.getByRole('article').first()).toBeVisible();
});
