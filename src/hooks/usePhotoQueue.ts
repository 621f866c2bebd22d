import { useAtomValue } from 'jotai';

import { photoQueueAtom } from '../store/photoQueue';

/** The number of diary photos that exist only on this device. */
export function useQueuedPhotoCount(): number {
  return useAtomValue(photoQueueAtom).length;
}
