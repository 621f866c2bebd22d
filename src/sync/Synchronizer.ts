import type { HttpClient } from '../services/httpClient';
import {
  fetchChanges,
  sendChanges,
  type Entity,
  type PullResult,
  type PushRequest,
} from '../services/syncService';
import { createTaskQueue, type TaskQueue } from '../utils/createTaskQueue';
import type { EntityStore, StoredRecord } from './EntityStore';
import type { RecordStore } from './RecordStore';

const MAX_BATCH_SIZE = 50;
/** Keeps a request under the server's 2.5 MB limit at three bytes per character. */
const MAX_BATCH_CHARACTER_COUNT = 500_000;

/** Exchanges changes between a RecordStore and the server. A failed call can be repeated safely. */
export class Synchronizer {
  private readonly enqueuePush = createTaskQueue();
  /** Requests for one entity never overlap, so an older response cannot overwrite a newer one. */
  private readonly queueByEntity = new Map<Entity, TaskQueue>();
  private readonly abortController = new AbortController();

  constructor(
    private readonly store: RecordStore,
    private readonly http: HttpClient,
  ) {}

  pushChanges(): Promise<void> {
    return this.enqueuePush(async () => {
      // Read all at once, so that no record is sent before a record that it refers to.
      const pending = this.store.entityStores.map(store => ({
        store,
        changes: store.findByStatus('pending'),
      }));
      for (const { store, changes } of pending) {
        for (const batch of splitIntoBatches(changes)) {
          await this.getQueue(store.entity)(() => this.pushBatch(store, batch));
        }
      }
    });
  }

  pullChanges(entity: Entity): Promise<void> {
    const store = this.store.getEntityStore(entity);
    return this.getQueue(entity)(async () => {
      let hasMore = true;
      let previousWrite = Promise.resolve();
      while (hasMore) {
        // Each page is requested while the previous one is written to disk.
        const [page] = await Promise.all([
          this.fetchPage(store),
          previousWrite,
        ]);
        previousWrite = store.applyPullResult(page);
        hasMore = page.hasMore;
      }
      await previousWrite;
    });
  }

  /** Aborts the running requests and every later one, which would carry the next user's token. */
  close(): void {
    this.abortController.abort();
  }

  /** Returns the changes after the store's cursor, also if `discardRejected` rewinds it during the request. */
  private async fetchPage(
    store: EntityStore<Entity>,
  ): Promise<PullResult<Entity>> {
    const { clock } = this.store;
    const cursor = store.getCursor();
    const requestedAt = clock.getDeviceTime();
    const page = await fetchChanges(
      this.http,
      store.entity,
      cursor,
      this.abortController.signal,
    );
    await clock.correctOffset(page.serverTime, requestedAt);
    return store.getCursor() === cursor ? page : this.fetchPage(store);
  }

  private async pushBatch(
    store: EntityStore<Entity>,
    batch: StoredRecord[],
  ): Promise<void> {
    const request = {
      records: batch.flatMap(({ record }) => (record ? [record] : [])),
      deletions: batch
        .filter(({ record }) => !record)
        .map(({ id, changedAt }) => ({ id, deletedAt: changedAt })),
    } as PushRequest<Entity>;
    await store.applyPushResult(
      batch,
      await sendChanges(
        this.http,
        store.entity,
        request,
        this.abortController.signal,
      ),
    );
  }

  private getQueue(entity: Entity): TaskQueue {
    const queue = this.queueByEntity.get(entity) ?? createTaskQueue();
    this.queueByEntity.set(entity, queue);
    return queue;
  }
}

function splitIntoBatches(changes: StoredRecord[]): StoredRecord[][] {
  const batches: StoredRecord[][] = [];
  let characterCount = 0;
  for (const change of changes) {
    const changeLength = JSON.stringify(change).length;
    const batch = batches.at(-1);
    characterCount += changeLength;
    if (
      batch &&
      batch.length < MAX_BATCH_SIZE &&
      characterCount <= MAX_BATCH_CHARACTER_COUNT
    ) {
      batch.push(change);
    } else {
      batches.push([change]);
      characterCount = changeLength;
    }
  }
  return batches;
}
