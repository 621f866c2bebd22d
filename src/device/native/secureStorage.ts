import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';

import type { SecureStorage } from '../types/core';

// The library defaults to a biometric prompt on every access.
const options = { accessControl: 'none' } as const;

export const secureStorage: SecureStorage = {
  async getItem(key) {
    return (await getItem(key, options))?.value ?? null;
  },
  async setItem(key, value) {
    await setItem(key, value, options);
  },
  async removeItem(key) {
    await deleteItem(key, options);
  },
};
