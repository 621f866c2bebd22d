import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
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
  foregroundImportIdsAtom,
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

/** Whether the import should stay queued: it may be accepted later, or after the next sign-in. */
function canSendLater(error: unknown): boolean {
  return isTransientError(error) || getErrorCode(error) === 'unauthenticated';
}

export function useImportQueue() {
  const [queue, setQueue] = useAtom(importQueueAtom);
  const foregroundIds = useAtomValue(foregroundImportIdsAtom);
  const showToast = useToast();
  const { t } = useTranslation();

  /** Resolves to whether the change reached the disk. It applies in memory either way. */
  const updateQueue = (update: (current: QueuedImport[]) => QueuedImport[]) =>
    setQueue(update).then(
      () => true,
      () => {
        showToast({ message: t('errors.storage') });
        return false;
      },
    );

  return {
    queue,
    /** The imports whose request no screen is awaiting. */
    backgroundImports: queue.filter(({ id }) => !foregroundIds.includes(id)),
    addImport: (queuedImport: QueuedImport) =>
      updateQueue(current => [...current, queuedImport]),
    removeImport: (id: string) =>
      updateQueue(current =>
        current.filter(queuedImport => queuedImport.id !== id),
      ),
    /** Without `errorCode`, the import waits to be sent again. */
    setImportError: (id: string, errorCode?: ErrorCode) =>
      updateQueue(current =>
        current.map(queuedImport =>
          queuedImport.id === id
            ? { ...queuedImport, errorCode }
            : queuedImport,
        ),
      ),
  };
}

type StartImportVariables = ImportSource & {
  /** Called once the queue holds the import, before its first request. */
  onQueued?(): Promise<void>;
};

/**
 * Queues an import, so that it survives a restart, and then sends it.
 * Resolves to the job, or to null if the import stays queued. Rejects on a refusal.
 */
export function useStartImport() {
  const sendImport = useSendImport();
  const { addImport, removeImport } = useImportQueue();
  const setForegroundIds = useSetAtom(foregroundImportIdsAtom);
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { t } = useTranslation();

  async function sendFirstRequest(
    queuedImport: QueuedImport,
  ): Promise<ImportJob | null> {
    try {
      const job = await sendImport(queuedImport);
      await removeImport(queuedImport.id);
      return job;
    } catch (error) {
      if (canSendLater(error)) {
        return null;
      }
      await removeImport(queuedImport.id);
      throw error;
    }
  }

  return useMutation({
    async mutationFn({ onQueued, ...source }: StartImportVariables) {
      const id = createRecordId();
      setForegroundIds(ids => [...ids, id]);
      try {
        const isStored = await addImport({ id, source });
        await onQueued?.();
        const job = isOnline ? await sendFirstRequest({ id, source }) : null;
        if (!job && isStored) {
          showToast({ message: t('imports.queuedToast') });
        }
        return job;
      } finally {
        setForegroundIds(ids => ids.filter(otherId => otherId !== id));
      }
    },
  });
}

/** Sends the queued imports, oldest first, whenever the server is reachable. */
export function useImportQueueWork(): void {
  const sendImport = useSendImport();
  const { queue, backgroundImports, removeImport, setImportError } =
    useImportQueue();
  const nextImport = backgroundImports.find(({ errorCode }) => !errorCode);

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
      if (canSendLater(error)) {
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
