import { atom } from 'jotai';

/** While the event socket is closed, queries poll instead. */
export const isSocketConnectedAtom = atom(false);
