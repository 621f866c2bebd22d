import type { KeyValueStorage } from '../device/types/core';
import { createTaskQueue } from '../utils/createTaskQueue';

/** A change to the shape of a stored value needs a new version, and a migration from the keys of the previous one. */
const SCHEMA_VERSION = 1;
/** AsyncStorage binds one SQL variable for each key of a call, and SQLite before Android 12 allows 999. */
const MAX_BATCH_KEY_COUNT = 900;

/** One user's JSON values, under the keys `v<schema version>/<user id>/<key>`. Operations run in call order. */
export class UserStorage {
  private readonly namespace: string;
  private readonly enqueue = createTaskQueue();
  /** The changes of the running write and of failed ones. Undefined is a removal. */
  private readonly unwrittenValueByKey = new Map<string, unknown>();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.namespace = `v${SCHEMA_VERSION}/${userId}/`;
  }

  /** Returns the values whose keys start with `prefix`, by the rest of their key. */
  readValues<Value>(prefix: string): Promise<Map<string, Value>> {
    return this.enqueue(async () => {
      const keyPrefix = this.namespace + prefix;
      const valueByKey = new Map<string, Value>();
      for (const keys of splitIntoBatches(await this.findKeys(keyPrefix))) {
        const jsonByKey = await this.storage.getMany(keys);
        for (const [key, json] of Object.entries(jsonByKey)) {
          valueByKey.set(
            key.slice(keyPrefix.length),
            JSON.parse(json ?? 'null'),
          );
        }
      }
      return valueByKey;
    });
  }

  /**
   * Removes each key whose value is undefined, then sets the others in their order. If that fails, the next write
   * starts with these changes, so that a cursor is never stored without the records that precede it.
   */
  async writeValues(valueByKey: Record<string, unknown>): Promise<void> {
    if (this.isClosed) {
      return;
    }
    await this.enqueue(() => {
      for (const [key, value] of Object.entries(valueByKey)) {
        // A Map keeps an existing key at its first index.
        this.unwrittenValueByKey.delete(this.namespace + key);
        this.unwrittenValueByKey.set(this.namespace + key, value);
      }
      return this.flushValues();
    });
  }

  /** Removes every key but those that `shouldKeep` selects, and ignores later writes, such as a late response's. */
  close(shouldKeep: (key: string) => boolean): Promise<void> {
    this.isClosed = true;
    return this.enqueue(async () => {
      const keys = await this.findKeys(this.namespace);
      await this.removeKeys(
        keys.filter(key => !shouldKeep(key.slice(this.namespace.length))),
      );
    });
  }

  private async flushValues(): Promise<void> {
    const entries = [...this.unwrittenValueByKey];
    const removedKeys = entries
      .filter(([, value]) => value === undefined)
      .map(([key]) => key);
    const jsonEntries = entries
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, JSON.stringify(value)]);
    await this.removeKeys(removedKeys);
    for (const batch of splitIntoBatches(jsonEntries)) {
      await this.storage.setMany(Object.fromEntries(batch));
    }
    this.unwrittenValueByKey.clear();
  }

  private async findKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys)) {
      await this.storage.removeMany(batch);
    }
  }
}

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batches = [];
  for (let start = 0; start < items.length; start += MAX_BATCH_KEY_COUNT) {
    batches.push(items.slice(start, start + MAX_BATCH_KEY_COUNT));
  }
  return batches;
}
