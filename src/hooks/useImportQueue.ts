import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useAtom, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import {
  getErrorCode,
  isTransientError,
  type ErrorCode,
} from '../services/errors';
import { createImport } from '../services/importService';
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
import { useToast } from './useToast';

const RETRY_INTERVAL_MS = 20_000;

function useSendImport(): (queuedImport: QueuedImport) => Promise<ImportJob> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return async ({ id, source }) => {
    const job = await createImport(http, { id, ...source });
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

  async function sendQueuedImport(queuedImport: QueuedImport): Promise<null> {
    try {
      await sendImport(queuedImport);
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

  useQuery({
    queryKey: ['import-queue', nextImport?.id],
    queryFn: nextImport ? () => sendQueuedImport(nextImport) : skipToken,
    refetchInterval: RETRY_INTERVAL_MS,
  });
}
