import { v4 as createUuidV4, v5 as createUuidV5 } from 'uuid';

export function createRecordId(): string {
  return createUuidV4();
}

/** The id of a record that is unique by `naturalKey`, so that two offline devices create the same record. */
export function deriveRecordId(
  userId: string,
  ...naturalKey: string[]
): string {
  return createUuidV5(naturalKey.join('/'), userId);
}
