import type {
  LocalNotification,
  NotificationServices,
} from '../../src/device/types/notifications';
import {
  createPreviewPermission,
  readPreviewState,
  writePreviewState,
} from './previewState';

type PendingNotification = LocalNotification & { id: string };

/** The preview displays no notification. One counts as delivered when its time has passed. */
function readPending(): PendingNotification[] {
  return readPreviewState<PendingNotification[]>('notifications', []).filter(
    ({ fireAt }) => fireAt > Date.now(),
  );
}

export const browserNotificationServices: NotificationServices = {
  notifications: {
    permission: createPreviewPermission('notifications'),
    exactAlarms: {
      isAllowed: async () => readPreviewState('areExactAlarmsAllowed', true),
      openSettings: async () => writePreviewState('hasOpenedSettings', true),
    },
    schedule: async (id, notification) =>
      writePreviewState('notifications', [
        ...readPending(),
        { id, ...notification },
      ]),
    listPendingIds: async () => readPending().map(({ id }) => id),
    cancel: async id =>
      writePreviewState(
        'notifications',
        readPending().filter(notification => notification.id !== id),
      ),
    cancelAll: async () => writePreviewState('notifications', []),
    /** `/?notification=<id>` simulates a launch from that notification. */
    subscribe(listener) {
      const openedId = new URLSearchParams(location.search).get('notification');
      const opened = readPending().find(({ id }) => id === openedId);
      if (opened) {
        history.replaceState(null, '', '/');
        setTimeout(() => listener(opened.target));
      }
      return () => {};
    },
  },
  keepAwake: {
    activate: () => writePreviewState('isKeptAwake', true),
    deactivate: () => writePreviewState('isKeptAwake', false),
  },
};
