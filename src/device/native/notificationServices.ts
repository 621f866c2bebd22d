import type { NotificationServices } from '../types/notifications';

export const nativeNotificationServices: NotificationServices = {};
