import type { photos as source } from '../en/photos';
import type { Korean } from '../types';

export const photos: Korean<typeof source> = {};
