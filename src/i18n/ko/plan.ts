import type { plan as source } from '../en/plan';
import type { Korean } from '../types';

export const plan: Korean<typeof source> = {};
