import type { AccountServices } from '../types/account';

export const nativeAccountServices: AccountServices = {};
