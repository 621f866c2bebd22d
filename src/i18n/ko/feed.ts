import type { feed as source } from '../en/feed';
import type { Korean } from '../types';

export const feed: Korean<typeof source> = {};
