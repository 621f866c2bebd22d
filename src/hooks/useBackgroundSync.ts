import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { useDevice } from '../device/DeviceServices';
import { connectEventSocket } from '../services/eventSocket';
import { ENTITIES, type Entity } from '../services/syncService';
import { useHttpClient, useUserScope } from '../session/contexts';
import { isSocketConnectedAtom } from '../store/connection';
import type { Synchronizer } from '../sync/Synchronizer';
import { useIsOnline } from './useConnectivity';

const POLL_INTERVAL_MS = 20_000;
const POLL_INTERVAL_WITH_SOCKET_MS = 5 * 60_000;
const PUSH_QUERY_KEY = ['push'];

/** A query whose key starts with a server topic is refetched when the server announces that topic. */
export function createPullQueryOptions(
  synchronizer: Synchronizer,
  entity: Entity,
) {
  return {
    queryKey: [entity, 'pull'],
    queryFn: () => synchronizer.pullChanges(entity).then(() => null),
    // Invalidation restarts a running fetch only if the query has data. It must, or that event would be missed.
    initialData: null,
    initialDataUpdatedAt: 0,
  };
}

/** Pushes each local change, and pulls on launch, reconnect, foreground, a server event and a timer. */
export function useBackgroundSync(): void {
  const { recordStore, synchronizer } = useUserScope();
  const queryClient = useQueryClient();
  const refetchInterval = useAtomValue(isSocketConnectedAtom)
    ? POLL_INTERVAL_WITH_SOCKET_MS
    : POLL_INTERVAL_MS;

  useQueries({
    queries: ENTITIES.map(entity => ({
      ...createPullQueryOptions(synchronizer, entity),
      refetchInterval,
      notifyOnChangeProps: [],
    })),
  });
  useQuery({
    queryKey: PUSH_QUERY_KEY,
    queryFn: () => synchronizer.pushChanges().then(() => null),
    initialData: null,
    initialDataUpdatedAt: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  useEffect(
    () =>
      recordStore.subscribe(() => {
        if (recordStore.countByStatus('pending') > 0) {
          void queryClient.invalidateQueries({ queryKey: PUSH_QUERY_KEY });
        }
      }),
    [queryClient, recordStore],
  );
  useServerEvents();
}

function useServerEvents(): void {
  const { network } = useDevice();
  const { token } = useUserScope().session;
  const apiUrl = useHttpClient().getUri();
  const queryClient = useQueryClient();
  const setIsSocketConnected = useSetAtom(isSocketConnectedAtom);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const refetchTopic = (topic: string) =>
      void queryClient.invalidateQueries({ queryKey: [topic] });
    return connectEventSocket({
      network,
      apiUrl,
      token,
      onTopicChange: refetchTopic,
      onConnectionChange(isConnected) {
        setIsSocketConnected(isConnected);
        // Events that were sent before the socket connected are lost.
        if (isConnected) {
          [...ENTITIES, 'imports'].forEach(refetchTopic);
        }
      },
    });
  }, [apiUrl, isOnline, network, queryClient, setIsSocketConnected, token]);
}
