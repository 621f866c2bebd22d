import type { imports as source } from '../en/imports';
import type { Korean } from '../types';

export const imports: Korean<typeof source> = {};
