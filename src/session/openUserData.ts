import type { KeyValueStorage } from '../device/types/core';
import type { HttpClient } from '../services/httpClient';
import { loadUserState, USER_STATE_PREFIX } from '../store/userState';
import { RecordStore } from '../sync/RecordStore';
import { Synchronizer } from '../sync/Synchronizer';
import { UserStorage } from '../sync/UserStorage';
import type { SignOutListener, SignOutReason } from './contexts';
import { loadQueryClient } from './loadQueryClient';

export type UserData = Awaited<ReturnType<typeof openUserData>>;

/** Loads everything that the device holds for one user. */
export async function openUserData(
  deviceStorage: KeyValueStorage,
  http: HttpClient,
  userId: string,
) {
  const storage = new UserStorage(deviceStorage, userId);
  const recordStore = new RecordStore(storage);
  const [stateStore, queryClient] = await Promise.all([
    loadUserState(storage),
    loadQueryClient(storage),
    recordStore.load(),
  ]);
  const synchronizer = new Synchronizer(recordStore, http);
  const signOutListeners = new Set<SignOutListener>();

  let closing: Promise<void> | undefined;

  async function clearUserData(reason: SignOutReason): Promise<void> {
    synchronizer.close();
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
    synchronizer,
    stateStore,
    queryClient,
    signOutListeners,
    /** Only the first call has an effect: several refused requests each sign out. */
    close: (reason: SignOutReason) => (closing ??= clearUserData(reason)),
  };
}
