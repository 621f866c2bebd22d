import type { Unsubscribe } from '../device/types/core';
import type {
  Entity,
  PullResult,
  PushResult,
  RecordOf,
} from '../services/syncService';
import type { ServerClock } from './ServerClock';
import type { UserStorage } from './UserStorage';

/** `pending` lasts until the server acknowledges that version; `rejected` until the user edits, retries or discards it. */
export type SyncStatus = 'synced' | 'pending' | 'rejected';

export interface StoredRecord<E extends Entity = Entity> {
  id: string;
  /** Null for a deletion that the server has not acknowledged. */
  record: RecordOf<E> | null;
  changedAt: string;
  status: SyncStatus;
}

export type RecordInput<E extends Entity> = Omit<RecordOf<E>, 'updatedAt'> & {
  id: string;
};

type StoredRecordChanges<E extends Entity> = Map<
  string,
  StoredRecord<E> | undefined
>;

/** The local copy of one entity. A change is visible at once; the returned promise settles when it is on disk. */
export class EntityStore<E extends Entity> {
  private storedById = new Map<string, StoredRecord<E>>();
  private cachedRecords: readonly RecordOf<E>[] | null = null;
  private cursor: string | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    readonly entity: E,
    private readonly storage: UserStorage,
    private readonly clock: ServerClock,
  ) {}

  async load(): Promise<void> {
    this.storedById = await this.storage.readValues(this.getStorageKey(''));
    this.cursor = (await this.storage.readValues<string>('cursor/')).get(
      this.entity,
    );
  }

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns the same array until a record changes. The order is unspecified. */
  getRecords = (): readonly RecordOf<E>[] => {
    this.cachedRecords ??= [...this.storedById.values()].flatMap(
      ({ record }) => (record ? [record] : []),
    );
    return this.cachedRecords;
  };

  getRecord(id: string): RecordOf<E> | undefined {
    return this.storedById.get(id)?.record ?? undefined;
  }

  getStatus(id: string): SyncStatus {
    return this.storedById.get(id)?.status ?? 'synced';
  }

  /** Undefined until the first pull. */
  getCursor(): string | undefined {
    return this.cursor;
  }

  getStorageKey(id: string): string {
    return `record/${this.entity}/${id}`;
  }

  findByStatus(status: SyncStatus): StoredRecord<E>[] {
    return [...this.storedById.values()].filter(
      stored => stored.status === status,
    );
  }

  saveRecord(input: RecordInput<E>): Promise<void> {
    const changedAt = this.createTimestamp(input.id);
    const record = { ...input, updatedAt: changedAt } as RecordOf<E>;
    return this.commit(
      new Map([
        [input.id, { id: input.id, record, changedAt, status: 'pending' }],
      ]),
    );
  }

  deleteRecord(id: string): Promise<void> {
    return this.commit(
      new Map([
        [
          id,
          {
            id,
            record: null,
            changedAt: this.createTimestamp(id),
            status: 'pending',
          },
        ],
      ]),
    );
  }

  retryRejected(): Promise<void> {
    return this.commit(
      new Map(
        this.findByStatus('rejected').map(stored => [
          stored.id,
          { ...stored, status: 'pending' },
        ]),
      ),
    );
  }

  /** Drops the rejected versions, and rewinds the cursor so that the next pull restores the server's. */
  async discardRejected(): Promise<void> {
    const rejected = this.findByStatus('rejected');
    if (rejected.length > 0) {
      await this.commit(
        new Map(rejected.map(({ id }) => [id, undefined])),
        '0',
      );
    }
  }

  /** A record with a local change keeps it: the answer to its push carries whichever version won. */
  applyPullResult(result: PullResult<E>): Promise<void> {
    const changes = [...toStoredRecordChanges<E>(result)].filter(
      ([id]) => this.getStatus(id) === 'synced',
    );
    return this.commit(new Map(changes), result.cursor);
  }

  /** A record that changed again after `sent` was read stays pending. */
  applyPushResult(
    sent: StoredRecord<E>[],
    result: PushResult<E>,
  ): Promise<void> {
    const serverState = toStoredRecordChanges<E>(result);
    const rejectedIds = new Set(result.rejections.map(({ id }) => id));
    const changes: StoredRecordChanges<E> = new Map();
    for (const stored of sent.filter(version =>
      this.isCurrentVersion(version),
    )) {
      // A rejected deletion names a record that the server never had, so nothing remains to keep.
      const isRejectedEdit =
        rejectedIds.has(stored.id) && stored.record !== null;
      changes.set(
        stored.id,
        isRejectedEdit
          ? { ...stored, status: 'rejected' }
          : serverState.get(stored.id),
      );
    }
    return this.commit(changes);
  }

  private isCurrentVersion(stored: StoredRecord<E>): boolean {
    return this.storedById.get(stored.id) === stored;
  }

  private createTimestamp(id: string): string {
    return this.clock.createTimestamp(this.storedById.get(id)?.changedAt);
  }

  private commit(
    changes: StoredRecordChanges<E>,
    cursor = this.cursor,
  ): Promise<void> {
    const valueByKey: Record<string, unknown> = {};
    for (const [id, stored] of changes) {
      valueByKey[this.getStorageKey(id)] = stored;
      if (stored) {
        this.storedById.set(id, stored);
      } else {
        this.storedById.delete(id);
      }
      this.cachedRecords = null;
    }
    this.cursor = cursor;
    valueByKey[`cursor/${this.entity}`] = cursor;
    const write = this.storage.writeValues(valueByKey);
    this.listeners.forEach(listener => listener());
    return write;
  }
}

function toStoredRecordChanges<E extends Entity>({
  records,
  deletions,
}: PullResult<E> | PushResult<E>): StoredRecordChanges<E> {
  const changes: StoredRecordChanges<E> = new Map(
    deletions.map(({ id }) => [id, undefined]),
  );
  for (const record of records) {
    changes.set(record.id, {
      id: record.id,
      record,
      changedAt: record.updatedAt,
      status: 'synced',
    });
  }
  return changes;
}
