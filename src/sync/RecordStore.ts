import type { Unsubscribe } from '../device/types/core';
import { ENTITIES, type Entity } from '../services/syncService';
import { EntityStore, type SyncStatus } from './EntityStore';
import { ServerClock } from './ServerClock';
import type { UserStorage } from './UserStorage';

/** One user's local copy of every synced entity. */
export class RecordStore {
  readonly clock: ServerClock;
  /** In push order. */
  readonly entityStores: EntityStore<Entity>[];

  constructor(storage: UserStorage, getDeviceTime = () => Date.now()) {
    this.clock = new ServerClock(storage, getDeviceTime);
    this.entityStores = ENTITIES.map(
      entity => new EntityStore<Entity>(entity, storage, this.clock),
    );
  }

  async load(): Promise<void> {
    await Promise.all([
      this.clock.load(),
      ...this.entityStores.map(store => store.load()),
    ]);
  }

  getEntityStore<E extends Entity>(entity: E): EntityStore<E> {
    return this.entityStores.find(
      store => store.entity === entity,
    ) as unknown as EntityStore<E>;
  }

  subscribe = (listener: () => void): Unsubscribe => {
    const subscriptions = this.entityStores.map(store =>
      store.subscribe(listener),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };

  countByStatus(status: SyncStatus): number {
    return this.entityStores.reduce(
      (count, store) => count + store.findByStatus(status).length,
      0,
    );
  }

  getUnsyncedStorageKeys(): string[] {
    return this.entityStores.flatMap(store =>
      [...store.findByStatus('pending'), ...store.findByStatus('rejected')].map(
        ({ id }) => store.getStorageKey(id),
      ),
    );
  }
}
