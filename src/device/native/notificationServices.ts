import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';

import { lightColors } from '../../theme/colors';
import type { PermissionStatus } from '../types/core';
import type {
  NotificationServices,
  NotificationTarget,
  Notifications,
} from '../types/notifications';

const STATUS_BY_AUTHORIZATION: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const toPermissionStatus = (settings: NotificationSettings) =>
  STATUS_BY_AUTHORIZATION[settings.authorizationStatus];

/** On Android, the library renders a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

let openListener: ((target: NotificationTarget) => void) | undefined;
let lastOpenedId: string | undefined;

/** A cold start can report one press twice: as an event and as the initial notification. */
function reportOpened({ id, data }: Notification): void {
  if (openListener && id !== lastOpenedId && typeof data?.target === 'string') {
    lastOpenedId = id;
    openListener(JSON.parse(data.target));
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification) {
    reportOpened(detail.notification);
  }
}

// A press reaches the background handler unless the app is active. Android runs that handler without mounting the
// app, so it is registered at import.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

const notifications: Notifications = {
  permission: {
    getStatus: () => notifee.getNotificationSettings().then(toPermissionStatus),
    request: () => notifee.requestPermission().then(toPermissionStatus),
  },
  exactAlarms: {
    async isAllowed() {
      const { android } = await notifee.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    openSettings: () => notifee.openAlarmPermissionSettings(),
  },
  async schedule(id, { fireAt, channel, title, body, target }) {
    // Creating an existing channel renames it, so its name follows the app's language.
    await notifee.createChannel({
      ...channel,
      sound: 'default',
      importance:
        channel.id === 'suggestions'
          ? AndroidImportance.DEFAULT
          : AndroidImportance.HIGH,
    });
    await notifee.createTriggerNotification(
      {
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: { target: JSON.stringify(target) },
        android: {
          channelId: channel.id,
          smallIcon: 'ic_notification',
          color: lightColors.primary,
          pressAction: { id: 'default', launchActivity: 'default' },
        },
        ios: { sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp: fireAt },
    );
  },
  listPendingIds: () => notifee.getTriggerNotificationIds(),
  cancel: id => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  subscribe(listener) {
    openListener = listener;
    void notifee
      .getInitialNotification()
      .then(initial => initial && reportOpened(initial.notification));
    return () => {
      openListener = undefined;
    };
  },
};

export const nativeNotificationServices: NotificationServices = {
  notifications,
  keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
};
