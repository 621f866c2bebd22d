import type { fridge as source } from '../en/fridge';
import type { Korean } from '../types';

export const fridge: Korean<typeof source> = {};
