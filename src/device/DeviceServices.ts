import { createRequiredContext } from '../utils/createRequiredContext';
import type { AccountServices } from './types/account';
import type { CoreServices } from './types/core';
import type { NotificationServices } from './types/notifications';
import type { PhotoServices } from './types/photos';

/** Everything that the app needs from the phone. The entry point passes an implementation to `App`. */
export type DeviceServices = CoreServices &
  PhotoServices &
  NotificationServices &
  AccountServices;

export const [DeviceContext, useDevice] =
  createRequiredContext<DeviceServices>('DeviceContext');
