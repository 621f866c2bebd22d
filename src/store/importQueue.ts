import type { ErrorCode } from '../services/errors';
import type { Schemas } from '../services/types';
import { atomWithUserStorage } from './userState';

export type ImportSource = Omit<Schemas['CreateImportRequest'], 'id'>;

/** An import that has not reached the server. `id` becomes the job's, so sending it twice creates one job. */
export interface QueuedImport {
  id: string;
  source: ImportSource;
  /** Set once the server has refused it. It then stays listed until the user retries or removes it. */
  errorCode?: ErrorCode;
}

export const importQueueAtom = atomWithUserStorage<QueuedImport[]>(
  'importQueue',
  [],
);
