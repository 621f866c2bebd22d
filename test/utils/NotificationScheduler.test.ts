import { NotificationScheduler } from '../../src/utils/NotificationScheduler';
import { createFakeNotificationServices } from '../fakes/notificationServices';

const MINUTE_MS = 60_000;
let notifications;
let scheduler;

const buildNotification = (minutesAhead, title = 'Dinner') => ({
  fireAt: Date.now() + minutesAhead * MINUTE_MS,
  title,
});

beforeEach(() => {
  ({ notifications } = createFakeNotificationServices());
  scheduler = new NotificationScheduler(notifications);
});

test('keeps the 64 soonest notifications', async () => {
  const expected = Array.from({ length: 70 }, (_, index) =>
    buildNotification(index + 2),
  );
  const timerAlert = buildNotification(1);
  await scheduler.reconcile(expected);

  await scheduler.reconcile([...expected, timerAlert]);

  expect(notifications.getPending()).toEqual([
    timerAlert,
    ...expected.slice(0, 63),
  ]);
});

test('does not schedule an unchanged notification again', async () => {
  await scheduler.reconcile([buildNotification(1)]);

  await scheduler.reconcile([buildNotification(1)]);

  expect(notifications.schedule).toHaveBeenCalledTimes(1);
});

test('replaces a notification whose text changed', async () => {
  await scheduler.reconcile([buildNotification(1)]);

  await scheduler.reconcile([buildNotification(1, '저녁')]);

  expect(notifications.getPending()).toMatchObject([{ title: '저녁' }]);
});

test('leaves a due notification for the system to deliver', async () => {
  const expected = [buildNotification(1)];
  await scheduler.reconcile(expected);
  jest.advanceTimersByTime(2 * MINUTE_MS);

  await scheduler.reconcile(expected);

  expect(notifications.getPending()).toEqual(expected);
});

test('applies overlapping calls in order', async () => {
  await Promise.all([
    scheduler.reconcile([buildNotification(1)]),
    scheduler.reconcile([]),
  ]);

  expect(notifications.getPending()).toEqual([]);
});

test('schedules a notification that failed before', async () => {
  const expected = [buildNotification(1)];
  notifications.schedule.mockRejectedValueOnce(new Error('Device error.'));
  await expect(scheduler.reconcile(expected)).rejects.toThrow('Device error.');

  await scheduler.reconcile(expected);

  expect(notifications.getPending()).toEqual(expected);
});

test('schedules nothing after it is closed', async () => {
  await scheduler.close();

  await scheduler.reconcile([buildNotification(1)]);

  expect(notifications.getPending()).toEqual([]);
});
