import { useMutation } from '@tanstack/react-query';

import { useDevice } from '../device/DeviceServices';
import { revokeSession } from '../services/authService';
import { getExportUrl, requestDeletion } from '../services/profileService';
import { useHttpClient, useUserScope } from '../session/contexts';
import { useImportQueue } from './useImportQueue';
import { useQueuedPhotoCount } from './usePhotoQueue';
import { useRecordCountByStatus } from './useRecords';

/** How many records, imports and photos exist only on this device. */
export function useUnsyncedCount(): number {
  return (
    useRecordCountByStatus('pending') +
    useRecordCountByStatus('rejected') +
    useImportQueue().queue.length +
    useQueuedPhotoCount()
  );
}

export function useExportData() {
  const http = useHttpClient();
  const { downloads } = useDevice();
  const { session, synchronizer } = useUserScope();
  return useMutation({
    async mutationFn() {
      await synchronizer.pushChanges();
      await downloads.shareDownload({
        url: getExportUrl(http),
        headers: { Authorization: `Bearer ${session.token}` },
        fileName: 'sokuri-export.zip',
      });
    },
  });
}

export function useDeleteData() {
  const http = useHttpClient();
  const { signOut } = useUserScope();
  return useMutation({
    mutationFn: () => requestDeletion(http),
    onSuccess: () => signOut('requested'),
  });
}

export function useSignOut(): () => Promise<void> {
  const http = useHttpClient();
  const { session, signOut } = useUserScope();
  return () => {
    // Signing out must work offline. An unrevoked token is held by nobody, and expires.
    revokeSession(http, session.token).catch(() => undefined);
    return signOut('requested');
  };
}
