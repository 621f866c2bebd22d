import { ServerClock } from '../../src/sync/ServerClock';
import { UserStorage } from '../../src/sync/UserStorage';
import { USER_ID } from '../factories';
import { createMemoryStorage } from '../fakes/memoryStorage';

const DEVICE_TIME = '2027-01-12T12:00:00.000Z';

function createClock() {
  const storage = new UserStorage(createMemoryStorage(), USER_ID);
  return new ServerClock(storage, () => Date.parse(DEVICE_TIME));
}

test('a timestamp follows a previous one from a clock that is ahead', () => {
  expect(createClock().createTimestamp('2027-01-12T13:00:00Z')).toBe(
    '2027-01-12T13:00:00.001Z',
  );
});

test('a response that arrives after a suspension does not move the clock', async () => {
  const clock = createClock();
  const requestTime = '2027-01-12T09:00:00.000Z';

  await clock.correctOffset(requestTime, Date.parse(requestTime));

  expect(clock.createTimestamp(null)).toBe(DEVICE_TIME);
});
