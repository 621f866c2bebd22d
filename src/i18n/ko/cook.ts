import type { cook as source } from '../en/cook';
import type { Korean } from '../types';

export const cook: Korean<typeof source> = {};
