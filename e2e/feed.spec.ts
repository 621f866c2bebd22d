import { expect, test } from './support/fixtures';
import { createUniqueWord, saveEntry, searchFeed } from './support/posts';

async function logDish(phone, dishName, { isPublic }) {
  await phone.pressTab('Diary');
  await phone.pressButton('Log a dish');
  await phone.fillField('Dish name', dishName);
  await phone.getByRole('radio', '5 stars').click();
  if (isPublic) {
    await phone.getByRole('switch', /Share to the feed/).click();
  }
  await phone.pressButton('Save');
}

test('a search from another account finds a public entry and not a private one', async ({
  account,
  createAccount,
  openPhone,
}) => {
  const word = createUniqueWord();
  const authorPhone = await openPhone(account);
  await logDish(authorPhone, `돼지고기김치찌개${word}`, { isPublic: true });
  await logDish(authorPhone, `비밀찌개${word}`, { isPublic: false });
  await expect.poll(() => account.getRecords('diary-entries')).toHaveLength(2);
  const readerPhone = await openPhone(await createAccount());

  await searchFeed(readerPhone, `찌개 ${word.toUpperCase()}`);
  await expect(readerPhone.getByRole('article')).toHaveText([
    /돼지고기김치찌개/,
  ]);

  await searchFeed(readerPhone, `비밀찌개${word}`);
  await expect(readerPhone.getByText('No matching posts')).toBeVisible();
});

test('the user’s new post comes into view above the earlier ones', async ({
  account,
  openPhone,
}) => {
  const word = createUniqueWord();
  for (let index = 0; index < 8; index++) {
    await saveEntry(account, { dishName: `${word} ${index}` });
  }
  const phone = await openPhone(account);
  await searchFeed(phone, word);
  await expect(phone.getByRole('article', `${word} 7`)).toBeVisible();

  await saveEntry(account, { dishName: `${word} new` });

  await expect(phone.getByRole('article', `${word} new`)).toBeInViewport({
    ratio: 0.9,
  });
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
