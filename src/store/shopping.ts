import { EMPTY_CART } from '../utils/cart';
import type { Handoff } from '../utils/handoff';
import { atomWithUserStorage } from './userState';

export const cartAtom = atomWithUserStorage('cart', EMPTY_CART);

/** The handoff in progress. */
export const handoffAtom = atomWithUserStorage<Handoff | null>('handoff', null);
