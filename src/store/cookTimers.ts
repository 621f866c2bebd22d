import type { CookTimer } from '../utils/cookTimers';
import { atomWithUserStorage } from './userState';

/** The started timers of every recipe, in the order in which they were started. */
export const cookTimersAtom = atomWithUserStorage<CookTimer[]>(
  'cookTimers',
  [],
);
