import type { Permission, Unsubscribe } from './core';

/** iOS keeps the 64 soonest pending notifications of an app and discards the rest. */
export const MAX_PENDING_NOTIFICATIONS = 64;

/** The screen that a notification opens. */
export type NotificationTarget =
  | { screen: 'RecipeDetail'; recipeId: string }
  | { screen: 'CookMode'; recipeId: string; servings: number };

export interface LocalNotification {
  /** Milliseconds since the epoch. */
  fireAt: number;
  /** Android lists each channel by `name` in the system settings. */
  channel: { id: 'meals' | 'suggestions' | 'timers'; name: string };
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifications {
  permission: Permission;
  /** Without exact alarms, Android may deliver a notification late. iOS always allows them. */
  exactAlarms: { isAllowed(): Promise<boolean>; openSettings(): Promise<void> };
  /** Rejects if `notification.fireAt` is not in the future. */
  schedule(id: string, notification: LocalNotification): Promise<void>;
  listPendingIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Also removes the delivered notifications. */
  cancelAll(): Promise<void>;
  /** Calls `listener` for the notification that launched the app, and for each one that is opened later. */
  subscribe(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface NotificationServices {
  notifications: Notifications;
  keepAwake: { activate(): void; deactivate(): void };
}
