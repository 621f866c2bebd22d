import { atom } from 'jotai';

import type { ErrorCode } from '../services/errors';
import type { LocalPhoto } from '../services/mediaService';
import type { Schemas } from '../services/types';
import { atomWithUserStorage } from './userState';

/** `photo` is uploaded when the import is sent. */
export type ImportSource = Omit<
  Schemas['CreateImportRequest'],
  'id' | 'photoKey'
> & { photo?: LocalPhoto };

/** An import that the server has not confirmed. `id` becomes the job's, so sending it twice creates one job. */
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

/** The queued imports whose first request a screen is awaiting. Not stored, so a restart leaves them to the background. */
export const foregroundImportIdsAtom = atom<string[]>([]);
