import { screen } from '@testing-library/react-native';

import { buildPost, FakeFeed } from '../fakes/FakeFeed';
import { advanceTime, pressTab, renderApp } from '../renderApp';

const DISH_NAMES = ['Japchae', 'Bibimbap', 'Bulgogi'];

async function openFeed() {
  const posts = DISH_NAMES.map(dishName => buildPost({ dishName }));
  const app = await renderApp({ server: new FakeFeed(posts) });
  await pressTab('Feed');
  await advanceTime(2_000);
  const getStoredText = () =>
    [...app.device.storage.valueByKey.values()].join();
  return { ...app, getStoredText };
}

test('the cached feed is readable offline long after the launch', async () => {
  const { restartApp, setOnline } = await openFeed();
  await setOnline(false);
  await restartApp();
  await advanceTime(10 * 60_000);

  await pressTab('Feed');

  expect(screen.getByText('Japchae')).toBeOnTheScreen();
});

test('only the first page of a list is stored', async () => {
  const { getStoredText } = await openFeed();

  expect(screen.getByText('Bulgogi')).toBeOnTheScreen();
  expect(DISH_NAMES.filter(name => getStoredText().includes(name))).toEqual([
    'Japchae',
    'Bibimbap',
  ]);
});

test('a failed request does not store its token', async () => {
  const { server, getStoredText } = await openFeed();
  server.isFeedReachable = false;
  await pressTab('Home');

  await pressTab('Feed');
  await advanceTime(10_000);

  expect(getStoredText()).not.toContain('Bearer');
});

test('polling does not write the lexicon again', async () => {
  const { device } = await renderApp();
  await advanceTime(2_000);
  const setMany = jest.spyOn(device.storage, 'setMany');

  await advanceTime(60_000);

  expect(JSON.stringify(setMany.mock.calls)).not.toContain('gochujang');
});
