import { createFakePermission } from './coreServices';

function createFakeNotifications() {
  const notificationById = new Map();
  const listeners = new Set();
  const notifications = {
    permission: createFakePermission(),
    exactAlarms: {
      isAllowed: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
    },
    schedule: jest.fn(async (id, notification) => {
      if (notification.fireAt <= Date.now()) {
        throw new Error(`fireAt=${notification.fireAt} is not in the future.`);
      }
      notificationById.set(id, notification);
    }),
    listPendingIds: async () => [...notificationById.keys()],
    cancel: async id => void notificationById.delete(id),
    cancelAll: async () => notificationById.clear(),
    subscribe(listener) {
      listeners.add(listener);
      const { launchNotification } = notifications;
      if (launchNotification) {
        void Promise.resolve().then(() => listener(launchNotification.target));
      }
      return () => listeners.delete(listener);
    },
    /** Set before a launch to simulate a cold start from that notification. */
    launchNotification: undefined,
    openNotification: ({ target }) =>
      listeners.forEach(listener => listener(target)),
    /** The soonest first. */
    getPending: () =>
      [...notificationById.values()].sort(
        (first, second) => first.fireAt - second.fireAt,
      ),
  };
  return notifications;
}

export function createFakeNotificationServices() {
  const keepAwake = {
    isActive: false,
    activate: () => void (keepAwake.isActive = true),
    deactivate: () => void (keepAwake.isActive = false),
  };
  return { notifications: createFakeNotifications(), keepAwake };
}
