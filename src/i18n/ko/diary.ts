import type { diary as source } from '../en/diary';
import type { Korean } from '../types';

export const diary: Korean<typeof source> = {};
