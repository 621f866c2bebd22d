import { screen } from '@testing-library/react-native';

import { USER_ID } from '../factories';
import { buildPost, FakeFeed } from '../fakes/FakeFeed';
import { pressButton, pressTab, renderApp, user } from '../renderApp';

const post = buildPost();
const reportPath = `/entries/${post.id}/report`;
const blockPath = `/me/blocks/${post.author.id}`;

async function openPostMenu(posts) {
  const app = await renderApp({ server: new FakeFeed(posts) });
  await pressTab('Feed');
  await user.press(screen.getAllByRole('button', { name: 'Post options' })[0]);
  return app;
}

async function sendSpamReport() {
  await pressButton('Report this post');
  await user.press(screen.getByRole('radio', { name: 'Spam or advertising' }));
  await pressButton('Send report');
}

async function openBlockedCooks(server) {
  await renderApp({ server });
  await pressButton('Profile');
  await pressButton('Blocked cooks');
}

test('removes a post once its report is sent', async () => {
  const { server } = await openPostMenu([post]);
  server.mock.onPost(reportPath, { reason: 'spam' }).reply(204);

  await sendSpamReport();

  expect(screen.queryByText(post.dishName)).toBeNull();
  expect(screen.getByText(/^Thanks for your report/)).toBeOnTheScreen();
});

test('requires a reason for a report', async () => {
  await openPostMenu([post]);

  await pressButton('Report this post');

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('keeps the chosen reason when a report fails', async () => {
  const { server } = await openPostMenu([post]);
  server.mock.onPost(reportPath).networkError();

  await sendSpamReport();

  expect(screen.getByText(/^Can’t reach Sokuri/)).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', { name: 'Spam or advertising' }),
  ).toBeChecked();
});

test('offers Edit instead of Report on the user’s own post', async () => {
  await openPostMenu([
    buildPost({ author: { id: USER_ID, displayName: 'Me' } }),
  ]);

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByText('Report this post')).toBeNull();
});

test('removes every post of a blocked author', async () => {
  const { server } = await openPostMenu([
    post,
    buildPost({ dishName: '파전' }),
  ]);
  server.mock.onPut(blockPath).reply(204);

  await pressButton('Block Slow Kitchen');
  await pressButton('Block');

  expect(screen.getByText('No posts yet')).toBeOnTheScreen();
});

test('removes an unblocked cook from the blocked list', async () => {
  const server = new FakeFeed();
  let authors = [post.author];
  server.mock
    .onGet('/me/blocks')
    .reply(() => [200, { results: authors, nextCursor: null }]);
  server.mock.onDelete(blockPath).reply(() => {
    authors = [];
    return [204];
  });
  await openBlockedCooks(server);

  await pressButton('Unblock');

  expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
