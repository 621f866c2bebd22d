import type { NotificationServices } from '../../src/device/types/notifications';

export const browserNotificationServices: NotificationServices = {};
