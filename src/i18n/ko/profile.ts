import type { profile as source } from '../en/profile';
import type { Korean } from '../types';

export const profile: Korean<typeof source> = {};
