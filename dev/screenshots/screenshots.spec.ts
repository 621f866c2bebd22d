import { test } from '../../e2e/support/fixtures';
import { OPENERS_BY_CONDITION } from './conditions';
import { SceneDriver } from './SceneDriver';
import { accountScenes } from './scenes/account';
import { importScenes } from './scenes/imports';
import { kitchenScenes } from './scenes/kitchen';
import { noticeScenes } from './scenes/notices';
import { overviewScenes } from './scenes/overview';
import { photoScenes } from './scenes/photos';
import { recipeScenes } from './scenes/recipes';
import { sharingScenes } from './scenes/sharing';
import { shoppingScenes } from './scenes/shopping';
import { syncingScenes } from './scenes/syncing';

const LOCALE_BY_LANGUAGE = { ko: 'ko-KR', en: 'en-US' };

// No scene changes the demo account on the server, so they can run in any order.
const SCENES = [
  ...overviewScenes,
  ...importScenes,
  ...recipeScenes,
  ...shoppingScenes,
  ...kitchenScenes,
  ...photoScenes,
  ...sharingScenes,
  ...syncingScenes,
  ...noticeScenes,
  ...accountScenes,
];

for (const [language, locale] of Object.entries(LOCALE_BY_LANGUAGE)) {
  test.describe(() => {
    test.use({ locale });

    for (const { name, condition = 'content', run } of SCENES) {
      test(`${name} in ${language}`, async ({ openPhone, createAccount }) => {
        const phone = await OPENERS_BY_CONDITION[condition]({
          openPhone,
          createAccount,
        });
        await run(new SceneDriver(phone, language, name));
      });
    }
  });
}
