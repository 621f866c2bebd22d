import type { cart as source } from '../en/cart';
import type { Korean } from '../types';

export const cart: Korean<typeof source> = {};
