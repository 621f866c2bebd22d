/** A diary photo reaches the server in two queries: its upload, which starts in the form, and then its attachment. */
import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';

import { useDevice } from '../device/DeviceServices';
import { attachPhoto } from '../services/diaryService';
import { getErrorCode } from '../services/errors';
import { uploadPhoto, type LocalPhoto } from '../services/mediaService';
import { useHttpClient, useUserScope } from '../session/contexts';
import {
  uploadProgressByPhotoIdAtom,
  type QueuedPhoto,
} from '../store/photoQueue';
import { createMediaQueryOptions, useMediaCache } from './useMedia';
import { createTransferQueryKey, usePhotoQueueActions } from './usePhotoQueue';

const RETRY_INTERVAL_MS = 60_000;
/** The server deletes an unattached upload after a day, and uploading it again renews it. */
const UPLOAD_STALE_TIME_MS = 60 * 60_000;

/** `refused` is a file that the server will never accept; `failed` is retried automatically. */
export type TransferStatus =
  'waiting' | 'uploading' | 'uploaded' | 'failed' | 'refused';

function isRefusal(error: unknown): boolean {
  return /^image_|^request_too_large$/.test(getErrorCode(error));
}

function getRetryInterval({
  state,
}: {
  state: { error: unknown };
}): number | false {
  return state.error ? RETRY_INTERVAL_MS : false;
}

export function useUploadOptions() {
  const http = useHttpClient();
  const { photoFiles } = useDevice();
  const setProgressByPhotoId = useSetAtom(uploadProgressByPhotoIdAtom);
  return (photo: LocalPhoto) =>
    queryOptions({
      queryKey: [...createTransferQueryKey(photo), 'upload'],
      queryFn({ signal }) {
        const onProgress = (progress: number) =>
          setProgressByPhotoId(all => ({ ...all, [photo.id]: progress }));
        onProgress(0);
        return uploadPhoto(http, photoFiles, photo, { signal, onProgress });
      },
      enabled: ({ state }) => !isRefusal(state.error),
      staleTime: UPLOAD_STALE_TIME_MS,
      refetchInterval: getRetryInterval,
    });
}

/** The query waits until `photoKey`, the result of the upload, is known. */
export function useAttachmentOptions() {
  const http = useHttpClient();
  const { photoFiles } = useDevice();
  const { recordStore, synchronizer } = useUserScope();
  const queryClient = useQueryClient();
  const cache = useMediaCache();
  const { dequeuePhoto, discardPhoto } = usePhotoQueueActions();

  async function moveToCache(photo: QueuedPhoto, photoKey: string) {
    // The entry shows the local photo until its replacement is cached.
    await queryClient.prefetchQuery(
      createMediaQueryOptions(cache, photoKey, 'thumbnail'),
    );
    await dequeuePhoto(photo);
    const uri = await photoFiles.findUri(photo.path);
    if (uri) {
      await cache.addUploadedFile(photoKey, uri);
    }
  }

  async function attachQueuedPhoto(photo: QueuedPhoto, photoKey: string) {
    const { entryId, chosenAt } = photo;
    await synchronizer.pushChanges();
    await synchronizer.pullChanges('diary-entries');
    if (!recordStore.getEntityStore('diary-entries').getRecord(entryId)) {
      await discardPhoto(photo);
      return null;
    }
    await attachPhoto(http, entryId, { photoKey, chosenAt });
    await synchronizer.pullChanges('diary-entries');
    await moveToCache(photo, photoKey);
    return null;
  }

  return (photo: LocalPhoto | QueuedPhoto, photoKey: string | undefined) =>
    queryOptions({
      queryKey: [...createTransferQueryKey(photo), 'attachment'],
      queryFn:
        photoKey && 'entryId' in photo
          ? () => attachQueuedPhoto(photo, photoKey)
          : skipToken,
      refetchInterval: getRetryInterval,
    });
}

/** Observes the transfer of `photo`. The entry form and `usePhotoWork` are what run it. */
export function useTransferState(photo: LocalPhoto | QueuedPhoto) {
  const upload = useQuery({ ...useUploadOptions()(photo), enabled: false });
  const attachment = useQuery({
    ...useAttachmentOptions()(photo, upload.data),
    enabled: false,
  });
  const progress = useAtomValue(uploadProgressByPhotoIdAtom)[photo.id] ?? 0;
  const step = upload.isSuccess && 'entryId' in photo ? attachment : upload;

  function getStatus(): TransferStatus {
    if (step.isPaused) {
      return 'waiting';
    }
    if (step.isError) {
      return isRefusal(step.error) ? 'refused' : 'failed';
    }
    return step.isSuccess ? 'uploaded' : 'uploading';
  }
  return {
    status: getStatus(),
    progress,
    error: step.error,
    retryTransfer: () => void step.refetch(),
  };
}
