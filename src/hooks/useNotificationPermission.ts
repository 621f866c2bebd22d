import { useDevice } from '../device/DeviceServices';
import { usePermission } from './usePermission';

export function useNotificationPermission() {
  const { notifications } = useDevice();
  const { status, requestPermission } = usePermission(
    'notifications',
    notifications.permission,
  );
  return {
    status,
    requestPermission,
    async requestIfUndetermined(): Promise<void> {
      if (status === 'undetermined') {
        await requestPermission();
      }
    },
  };
}
