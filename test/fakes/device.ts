import { createFakeAccountServices } from './accountServices';
import { createFakeCoreServices } from './coreServices';
import { createFakeNotificationServices } from './notificationServices';
import { createFakePhotoServices } from './photoServices';

export function createFakeDevice({ language = 'en' } = {}) {
  return {
    ...createFakeCoreServices(language),
    ...createFakePhotoServices(),
    ...createFakeNotificationServices(),
    ...createFakeAccountServices(),
  };
}
