import type { DeviceServices } from '../DeviceServices';
import { nativeAccountServices } from './accountServices';
import { nativeCoreServices } from './coreServices';
import { nativeNotificationServices } from './notificationServices';
import { nativePhotoServices } from './photoServices';

export const nativeDeviceServices: DeviceServices = {
  ...nativeCoreServices,
  ...nativePhotoServices,
  ...nativeNotificationServices,
  ...nativeAccountServices,
};
