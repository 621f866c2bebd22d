import { useCallback } from 'react';

import { useDevice } from '../device/DeviceServices';
import { useUserScope, type SignOutReason } from '../session/contexts';
import { useMediaCache } from './useMedia';
import { useSignOutListener } from './useSessionUpkeep';

export function usePhotoWork(): void {
  const { photoFiles } = useDevice();
  const { userId } = useUserScope();
  const cache = useMediaCache();
  useSignOutListener(
    useCallback(
      async (reason: SignOutReason) => {
        await Promise.all([
          cache.close(),
          reason === 'requested' && photoFiles.deletePath(userId),
        ]);
      },
      [cache, photoFiles, userId],
    ),
  );
}
