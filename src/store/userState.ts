/** Per-user state that stays on this device across restarts, such as drafts and queues. */
import {
  atom,
  createStore,
  type SetStateAction,
  type WritableAtom,
} from 'jotai';

import type { UserStorage } from '../sync/UserStorage';

export const USER_STATE_PREFIX = 'state/';

type UserStateAtom<Value> = WritableAtom<
  Value,
  [SetStateAction<Value>],
  Promise<void>
>;

const userStorageAtom = atom<UserStorage | null>(null);
const valueByNameAtom = atom(new Map<string, unknown>());

/** Returns a jotai store in which every `atomWithUserStorage` already holds its stored value. */
export async function loadUserState(
  storage: UserStorage,
): Promise<ReturnType<typeof createStore>> {
  const store = createStore();
  store.set(userStorageAtom, storage);
  store.set(valueByNameAtom, await storage.readValues(USER_STATE_PREFIX));
  return store;
}

/** `Value` must be JSON. A write is visible at once, and its promise settles when the value is on disk. */
export function atomWithUserStorage<Value>(
  name: string,
  initialValue: Value,
): UserStateAtom<Value> {
  const valueAtom: UserStateAtom<Value> = atom(
    get =>
      get(valueByNameAtom).has(name)
        ? (get(valueByNameAtom).get(name) as Value)
        : initialValue,
    async (get, set, update) => {
      const value =
        update instanceof Function ? update(get(valueAtom)) : update;
      set(valueByNameAtom, new Map(get(valueByNameAtom)).set(name, value));
      await get(userStorageAtom)?.writeValues({
        [USER_STATE_PREFIX + name]: value,
      });
    },
  );
  return valueAtom;
}
