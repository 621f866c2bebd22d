import type { KeyValueStorage } from '../device/types/core';
import { createTaskQueue } from '../utils/createTaskQueue';

/** A change to the shape of a stored value needs a new version, and a migration from the keys of the previous one. */
const SCHEMA_VERSION = 1;

/** One user's JSON values, under the keys `v<schema version>/<user id>/<key>`. Operations run in call order. */
export class UserStorage {
  private readonly namespace: string;
  private readonly enqueue = createTaskQueue();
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
      const keys = (await this.storage.getAllKeys()).filter(key =>
        key.startsWith(keyPrefix),
      );
      const entries = Object.entries(await this.storage.getMany(keys));
      return new Map(
        entries.map(([key, json]) => [
          key.slice(keyPrefix.length),
          JSON.parse(json ?? 'null'),
        ]),
      );
    });
  }

  /** Removes each key whose value is undefined, then sets the others in one transaction. */
  async writeValues(valueByKey: Record<string, unknown>): Promise<void> {
    if (this.isClosed) {
      return;
    }
    const entries = Object.entries(valueByKey).map(
      ([key, value]) => [this.namespace + key, value] as const,
    );
    const removedKeys = entries
      .filter(([, value]) => value === undefined)
      .map(([key]) => key);
    const jsonEntries = entries
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, JSON.stringify(value)]);
    await this.enqueue(async () => {
      await this.storage.removeMany(removedKeys);
      await this.storage.setMany(Object.fromEntries(jsonEntries));
    });
  }

  /** Removes every key but those that `shouldKeep` selects, and ignores later writes, such as a late response's. */
  close(shouldKeep: (key: string) => boolean): Promise<void> {
    this.isClosed = true;
    return this.enqueue(async () => {
      const keys = await this.storage.getAllKeys();
      await this.storage.removeMany(
        keys.filter(
          key =>
            key.startsWith(this.namespace) &&
            !shouldKeep(key.slice(this.namespace.length)),
        ),
      );
    });
  }
}
