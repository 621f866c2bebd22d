import type { AccountServices } from '../../src/device/types/account';

export const browserAccountServices: AccountServices = {};
