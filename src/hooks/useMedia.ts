import { queryOptions, useQuery } from '@tanstack/react-query';

import { useDevice } from '../device/DeviceServices';
import type { MediaSize } from '../services/mediaService';
import { useHttpClient, useUserScope } from '../session/contexts';
import { MediaCache } from '../sync/MediaCache';
import type { RecordStore } from '../sync/RecordStore';

// A RecordStore lives as long as one sign-in, and so does its cache.
const cacheByRecordStore = new WeakMap<RecordStore, MediaCache>();

export function useMediaCache(): MediaCache {
  const { cachedPhotoFiles } = useDevice();
  const http = useHttpClient();
  const { recordStore, userId } = useUserScope();
  const cache =
    cacheByRecordStore.get(recordStore) ??
    new MediaCache(cachedPhotoFiles, http, userId);
  cacheByRecordStore.set(recordStore, cache);
  return cache;
}

/** The download is cancelled when its last observer unmounts, as when a cell scrolls out of a list. */
export function createMediaQueryOptions(
  cache: MediaCache,
  key: string,
  size: MediaSize,
) {
  return queryOptions({
    queryKey: ['media', key, size],
    queryFn: ({ signal }) => cache.loadUri(key, size, signal),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
  });
}

/** `uri` is the cached image, or its other size until `size` has been downloaded. */
export function useMediaUri(key: string, size: MediaSize) {
  const cache = useMediaCache();
  const requested = useQuery(createMediaQueryOptions(cache, key, size));
  const substitute = useQuery({
    queryKey: ['media-substitute', key, size],
    queryFn: () => cache.findSubstituteUri(key, size),
    enabled: !requested.data,
    networkMode: 'always',
  });
  return {
    uri: requested.data ?? substitute.data,
    isLoading: requested.isPending && requested.failureCount === 0,
  };
}
