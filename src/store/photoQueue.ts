import { atom } from 'jotai';

import type { LocalPhoto } from '../services/mediaService';
import { atomWithUserStorage } from './userState';

/** The photo of a saved diary entry, until the server has attached it. An entry has at most one. */
export interface QueuedPhoto extends LocalPhoto {
  entryId: string;
  /** The entry's `photoChangedAt` when the photo was chosen. */
  chosenAt: string;
}

export const photoQueueAtom = atomWithUserStorage<QueuedPhoto[]>(
  'photoQueue',
  [],
);

/** The sent fraction of each upload, from 0 to 1. */
export const uploadProgressByPhotoIdAtom = atom<Record<string, number>>({});
