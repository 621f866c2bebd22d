import { v5 as createUuidV5 } from 'uuid';

import {
  MAX_PENDING_NOTIFICATIONS,
  type LocalNotification,
  type Notifications,
} from '../device/types/notifications';
import { createTaskQueue } from './createTaskQueue';
import { sortByKey } from './sortByKey';

/** The id covers the time and the content, so any change makes a different notification. */
function deriveNotificationId(notification: LocalNotification): string {
  return createUuidV5(JSON.stringify(notification), createUuidV5.URL);
}

/** Keeps the device's pending notifications equal to a derived set, for one signed-in session. */
export class NotificationScheduler {
  private readonly enqueueTask = createTaskQueue();
  private isClosed = false;

  constructor(private readonly notifications: Notifications) {}

  /** Schedules the soonest future notifications of `expected` that fit the limit, and cancels all others. */
  reconcile(expected: readonly LocalNotification[]): Promise<void> {
    return this.enqueueTask(async () => {
      if (!this.isClosed) {
        await this.applyDifference(expected);
      }
    });
  }

  /** Cancels everything, and ignores later calls to `reconcile`. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueueTask(() => this.notifications.cancelAll());
  }

  private async applyDifference(
    expected: readonly LocalNotification[],
  ): Promise<void> {
    const pendingIds = await this.notifications.listPendingIds();
    const now = Date.now();
    const upcoming = sortByKey(
      expected.filter(({ fireAt }) => fireAt > now),
      ({ fireAt }) => fireAt,
    ).slice(0, MAX_PENDING_NOTIFICATIONS);
    // Android may still be about to deliver a notification that is due.
    const due = expected.filter(({ fireAt }) => fireAt <= now);
    const keptIds = new Set([...due, ...upcoming].map(deriveNotificationId));

    for (const id of pendingIds.filter(pendingId => !keptIds.has(pendingId))) {
      await this.notifications.cancel(id);
    }
    for (const notification of upcoming) {
      const id = deriveNotificationId(notification);
      if (!pendingIds.includes(id) && notification.fireAt > Date.now()) {
        await this.notifications.schedule(id, notification);
      }
    }
  }
}
