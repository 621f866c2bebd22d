import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useAtom, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../device/DeviceServices';
import {
  getErrorCode,
  isTransientError,
  type ErrorCode,
} from '../services/errors';
import { createImport } from '../services/importService';
import { uploadPhoto } from '../services/mediaService';
import type { ImportJob } from '../services/types';
import { useHttpClient } from '../session/contexts';
import {
  importQueueAtom,
  type ImportSource,
  type QueuedImport,
} from '../store/importQueue';
import { createRecordId } from '../sync/recordIds';
import { useIsOnline } from './useConnectivity';
import { cacheImportJob } from './useImports';
import { useLaunchPhotoCleanup } from './useLocalPhotos';
import { useToast } from './useToast';

const RETRY_INTERVAL_MS = 20_000;

function useSendImport() {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const { photoFiles } = useDevice();
  return async (
    { id, source: { photo, ...source } }: QueuedImport,
    signal?: AbortSignal,
  ): Promise<ImportJob> => {
    const photoKey =
      photo && (await uploadPhoto(http, photoFiles, photo, { signal }));
    const job = await createImport(http, { id, photoKey, ...source }, signal);
    cacheImportJob(queryClient, job);
    return job;
  };
}

/** Resolves to the job, or to null if the server is unreachable and the import was queued. Rejects on a refusal. */
export function useStartImport() {
  const sendImport = useSendImport();
  const setQueue = useSetAtom(importQueueAtom);
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { t } = useTranslation();

  async function enqueueImport(queuedImport: QueuedImport): Promise<null> {
    await setQueue(queue => [...queue, queuedImport]);
    showToast({ message: t('imports.queuedToast') });
    return null;
  }

  return useMutation({
    mutationFn(source: ImportSource): Promise<ImportJob | null> {
      const queuedImport = { id: createRecordId(), source };
      if (!isOnline) {
        return enqueueImport(queuedImport);
      }
      return sendImport(queuedImport).catch(error =>
        isTransientError(error)
          ? enqueueImport(queuedImport)
          : Promise.reject(error),
      );
    },
  });
}

export function useImportQueue() {
  const [queue, setQueue] = useAtom(importQueueAtom);
  return {
    queue,
    removeImport: (id: string) =>
      setQueue(current =>
        current.filter(queuedImport => queuedImport.id !== id),
      ),
    /** Without `errorCode`, the import waits to be sent again. */
    setImportError: (id: string, errorCode?: ErrorCode) =>
      setQueue(current =>
        current.map(queuedImport =>
          queuedImport.id === id
            ? { ...queuedImport, errorCode }
            : queuedImport,
        ),
      ),
  };
}

/** Sends the queued imports, oldest first, whenever the server is reachable. */
export function useImportQueueWork(): void {
  const sendImport = useSendImport();
  const { queue, removeImport, setImportError } = useImportQueue();
  const nextImport = queue.find(({ errorCode }) => !errorCode);

  // Photos that were sent, refused or removed are deleted at the next launch.
  useLaunchPhotoCleanup(
    'import',
    queue.flatMap(({ source }) => source.photo ?? []),
  );

  async function sendQueuedImport(
    queuedImport: QueuedImport,
    signal: AbortSignal,
  ): Promise<null> {
    try {
      await sendImport(queuedImport, signal);
      await removeImport(queuedImport.id);
    } catch (error) {
      if (
        isTransientError(error) ||
        getErrorCode(error) === 'unauthenticated'
      ) {
        throw error;
      }
      await setImportError(queuedImport.id, getErrorCode(error));
    }
    return null;
  }

  // Removing the import changes the key, which aborts its request.
  useQuery({
    queryKey: ['import-queue', nextImport?.id],
    queryFn: nextImport
      ? ({ signal }) => sendQueuedImport(nextImport, signal)
      : skipToken,
    refetchInterval: RETRY_INTERVAL_MS,
  });
}
