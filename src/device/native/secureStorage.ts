import {
  DocumentDirectoryPath,
  exists,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {
  clearService,
  deleteItem,
  getItem,
  setItem,
} from 'react-native-sensitive-info';

import type { SecureStorage } from '../types/core';

// The library defaults to a biometric prompt on every access.
const options = { accessControl: 'none' } as const;

const INSTALLATION_MARKER_PATH = `${DocumentDirectoryPath}/installation`;

/**
 * The iOS Keychain keeps its items after an uninstall, and an encrypted backup copies them to another phone, where
 * reading one fails the library's integrity check. The marker directory survives neither.
 */
async function clearItemsOfPreviousInstallation(): Promise<void> {
  if (!(await exists(INSTALLATION_MARKER_PATH))) {
    await clearService(options);
    await mkdir(INSTALLATION_MARKER_PATH, {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    await clearItemsOfPreviousInstallation();
    return (await getItem(key, options))?.value ?? null;
  },
  async setItem(key, value) {
    await clearItemsOfPreviousInstallation();
    await setItem(key, value, options);
  },
  async removeItem(key) {
    await deleteItem(key, options);
  },
};
