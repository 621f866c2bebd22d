import { useIsFetching, useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entity, RecordOf } from '../services/syncService';
import { useUserScope } from '../session/contexts';
import type { EntityStore, RecordInput, SyncStatus } from '../sync/EntityStore';
import { createPullQueryOptions } from './useBackgroundSync';
import { useToast } from './useToast';

export function useEntityStore<E extends Entity>(entity: E): EntityStore<E> {
  return useUserScope().recordStore.getEntityStore(entity);
}

export function useRecords<E extends Entity>(
  entity: E,
): readonly RecordOf<E>[] {
  const store = useEntityStore(entity);
  return useSyncExternalStore(store.subscribe, store.getRecords);
}

export function useRecord<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): RecordOf<E> | undefined {
  const store = useEntityStore(entity);
  return useSyncExternalStore(store.subscribe, () =>
    id ? store.getRecord(id) : undefined,
  );
}

export function useSyncStatus(entity: Entity, id: string): SyncStatus {
  const store = useEntityStore(entity);
  return useSyncExternalStore(store.subscribe, () => store.getStatus(id));
}

export function useRecordCountByStatus(status: SyncStatus): number {
  const { recordStore } = useUserScope();
  return useSyncExternalStore(recordStore.subscribe, () =>
    recordStore.countByStatus(status),
  );
}

/** `isFirstPull` is true while a device that has none of the entity's records waits for them: show a skeleton. */
export function usePullState(entity: Entity) {
  const store = useEntityStore(entity);
  const hasNothing = useSyncExternalStore(
    store.subscribe,
    () => store.getCursor() === undefined && store.getRecords().length === 0,
  );
  const query = useQuery({
    ...createPullQueryOptions(useUserScope().synchronizer, entity),
    enabled: false,
  });
  return {
    isFirstPull: hasNothing && !query.isPaused && !query.isError,
    hasFailed: query.isError,
    hasFirstPullFailed: hasNothing && query.isError,
    error: query.error,
    pullChanges: query.refetch,
  };
}

/** Re-renders its caller when a pull of `entity` starts or ends, which the callers of `usePullState` do not need. */
export function useIsPulling(entity: Entity): boolean {
  const { synchronizer } = useUserScope();
  const { queryKey } = createPullQueryOptions(synchronizer, entity);
  return useIsFetching({ queryKey }) > 0;
}

/** Each action resolves to whether the change reached the disk, and shows a toast if it did not. */
export function useRecordActions<E extends Entity>(entity: E) {
  const store = useEntityStore(entity);
  const showToast = useToast();
  const { t } = useTranslation();
  return useMemo(() => {
    const reportResult = (write: Promise<void>): Promise<boolean> =>
      write.then(
        () => true,
        () => {
          showToast({ message: t('errors.storage') });
          return false;
        },
      );
    return {
      saveRecord: (record: RecordInput<E>) =>
        reportResult(store.saveRecord(record)),
      deleteRecord: (id: string) => reportResult(store.deleteRecord(id)),
    };
  }, [showToast, store, t]);
}
