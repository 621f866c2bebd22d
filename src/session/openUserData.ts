import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import type { KeyValueStorage } from '../device/types/core';
import type { HttpClient } from '../services/httpClient';
import { createQueryClient } from '../services/queryClient';
import { loadUserState, USER_STATE_PREFIX } from '../store/userState';
import { RecordStore } from '../sync/RecordStore';
import { Synchronizer } from '../sync/Synchronizer';
import { UserStorage } from '../sync/UserStorage';
import type { SignOutListener, SignOutReason } from './contexts';

export type UserData = Awaited<ReturnType<typeof openUserData>>;

/** Loads everything that the device holds for one user. */
export async function openUserData(
  deviceStorage: KeyValueStorage,
  http: HttpClient,
  userId: string,
) {
  const storage = new UserStorage(deviceStorage, userId);
  const recordStore = new RecordStore(storage);
  const [stateStore] = await Promise.all([
    loadUserState(storage),
    recordStore.load(),
  ]);
  const queryClient = createQueryClient();
  const signOutListeners = new Set<SignOutListener>();

  const queryPersister = createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: async key =>
        (await storage.readValues<string>('cache/')).get(key),
      setItem: (key, json) => storage.writeValues({ [`cache/${key}`]: json }),
      removeItem: key => storage.writeValues({ [`cache/${key}`]: undefined }),
    },
  });

  let closing: Promise<void> | undefined;

  async function clearUserData(reason: SignOutReason): Promise<void> {
    await Promise.allSettled(
      [...signOutListeners].map(listener => listener(reason)),
    );
    const unsyncedKeys = new Set(recordStore.getUnsyncedStorageKeys());
    await storage.close(
      key =>
        reason === 'expired' &&
        (unsyncedKeys.has(key) || key.startsWith(USER_STATE_PREFIX)),
    );
  }

  return {
    recordStore,
    synchronizer: new Synchronizer(recordStore, http),
    stateStore,
    queryClient,
    queryPersister,
    signOutListeners,
    /** Only the first call has an effect: several refused requests each sign out. */
    close: (reason: SignOutReason) => (closing ??= clearUserData(reason)),
  };
}
