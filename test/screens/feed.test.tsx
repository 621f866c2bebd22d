import { act, screen } from '@testing-library/react-native';

import { buildDiaryEntry } from '../factories';
import { buildPost, FakeFeed } from '../fakes/FakeFeed';
import {
  advanceTime,
  pressButton,
  pressTab,
  renderApp,
  user,
} from '../renderApp';

const RETRY_DURATION_MS = 5_000;

async function openFeed(server) {
  const app = await renderApp({ server });
  await pressTab('Feed');
  return app;
}

async function searchFeed(text) {
  await user.type(screen.getByLabelText('Search dishes and reviews'), text);
  await advanceTime();
  await advanceTime();
}

const buildPosts = (...dishNames) =>
  dishNames.map(dishName => buildPost({ dishName }));

test('invites the first post when the feed is empty', async () => {
  await openFeed(new FakeFeed());

  expect(screen.getByText('No posts yet')).toBeOnTheScreen();
});

test('shows the author, dish, rating and note of a post', async () => {
  await openFeed(
    new FakeFeed([buildPost({ rating: 4, note: '국물이 진해요' })]),
  );

  expect(screen.getByLabelText('닭볶음탕')).toHaveTextContent(
    /Slow Kitchen.*Just now.*닭볶음탕.*국물이 진해요/,
  );
  expect(screen.getByLabelText('4 stars')).toBeOnTheScreen();
});

test('expands a long note', async () => {
  const note = `${'맛있어요. '.repeat(40)}끝`;
  await openFeed(new FakeFeed([buildPost({ note })]));

  await pressButton(/… more$/);

  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await openFeed(new FakeFeed(buildPosts('잡채', '파전', '수육')));
  await advanceTime();

  expect(screen.getByText('수육')).toBeOnTheScreen();
});

test('shows only the posts that match the search', async () => {
  await openFeed(new FakeFeed(buildPosts('김치찌개', '파전')));

  await searchFeed('김치');

  expect(screen.getByText('김치찌개')).toBeOnTheScreen();
  expect(screen.queryByText('파전')).toBeNull();
});

test('offers all posts when the search finds nothing', async () => {
  await openFeed(new FakeFeed(buildPosts('파전')));
  await searchFeed('김치');

  await pressButton('Show all posts');

  expect(await screen.findByText('파전')).toBeOnTheScreen();
});

test('shows the cached page with a banner after an offline restart', async () => {
  const { restartApp, setOnline } = await openFeed(
    new FakeFeed(buildPosts('파전')),
  );

  await setOnline(false);
  await restartApp();
  await pressTab('Feed');

  expect(screen.getByText('파전')).toBeOnTheScreen();
  expect(
    screen.getByText('You’re offline. Showing earlier results.'),
  ).toBeOnTheScreen();
});

test('recovers from a failed first load', async () => {
  const server = new FakeFeed(buildPosts('파전'));
  server.isFeedReachable = false;
  await openFeed(server);
  await advanceTime(RETRY_DURATION_MS);

  server.isFeedReachable = true;
  await pressButton('Try again');

  expect(screen.getByText('파전')).toBeOnTheScreen();
});

test('keeps the posts when a refresh fails', async () => {
  const { server } = await openFeed(new FakeFeed(buildPosts('파전')));

  server.isFeedReachable = false;
  await pressTab('Home');
  await pressTab('Feed');
  await advanceTime(RETRY_DURATION_MS);

  expect(screen.getByText('파전')).toBeOnTheScreen();
  expect(screen.getByText(/^Couldn’t refresh/)).toBeOnTheScreen();
});

test('refreshes when the tab gains focus', async () => {
  const { server } = await openFeed(new FakeFeed());

  await pressTab('Home');
  server.posts = buildPosts('파전');
  await pressTab('Feed');

  expect(screen.getByText('파전')).toBeOnTheScreen();
});

test('refreshes on a pull', async () => {
  const { server } = await openFeed(new FakeFeed());
  const [list] = screen.container.queryAll(({ props }) => props.refreshControl);

  server.posts = buildPosts('파전');
  await act(() => void list.props.refreshControl.props.onRefresh());
  await advanceTime();

  expect(screen.getByText('파전')).toBeOnTheScreen();
});

test('refreshes after an entry of the user syncs', async () => {
  const { server } = await openFeed(new FakeFeed());

  server.posts = buildPosts('파전');
  server.saveRecord('diary-entries', buildDiaryEntry({ isPublic: true }));
  await advanceTime(20_000);

  expect(screen.getByText('파전')).toBeOnTheScreen();
});

describe('likes', () => {
  const LATENCY_MS = 3_000;
  const post = buildPost({ likeCount: 2 });
  const likePath = `/entries/${post.id}/like`;
  const replyLater = response => () =>
    new Promise(resolve => setTimeout(resolve, LATENCY_MS, response));

  test('shows a like before the server answers', async () => {
    const { server } = await openFeed(new FakeFeed([post]));
    server.mock
      .onPost(likePath)
      .reply(replyLater([200, { isLiked: true, likeCount: 3 }]));

    await pressButton('Like, 2 likes');

    expect(screen.getByLabelText('Unlike, 3 likes')).toBeOnTheScreen();
  });

  test('keeps the last of two quick presses while the first is answered', async () => {
    const { server } = await openFeed(new FakeFeed([post]));
    server.mock
      .onPost(likePath)
      .reply(replyLater([200, { isLiked: true, likeCount: 3 }]));
    server.mock
      .onDelete(likePath)
      .reply(replyLater([200, { isLiked: false, likeCount: 2 }]));

    await pressButton('Like, 2 likes');
    await pressButton('Unlike, 3 likes');
    await advanceTime(LATENCY_MS);

    expect(screen.getByLabelText('Like, 2 likes')).toBeOnTheScreen();
  });

  test('reverts a like that fails, and says why', async () => {
    const { server } = await openFeed(new FakeFeed([post]));
    server.mock.onPost(likePath).networkError();

    await pressButton('Like, 2 likes');

    expect(screen.getByLabelText('Like, 2 likes')).toBeOnTheScreen();
    expect(screen.getByText(/^Can’t reach Sokuri/)).toBeOnTheScreen();
  });
});
