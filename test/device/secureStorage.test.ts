import { secureStorage } from '../../src/device/native/secureStorage';

const mockKeychain = new Map();
const mockOptionsByDirectory = new Map();

jest.mock('react-native-sensitive-info', () => ({
  getItem: async key => mockKeychain.get(key) ?? null,
  setItem: async (key, value) => mockKeychain.set(key, { value }),
  clearService: async () => mockKeychain.clear(),
}));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async path => mockOptionsByDirectory.has(path),
  mkdir: async (path, options) => mockOptionsByDirectory.set(path, options),
}));

beforeEach(async () => {
  mockKeychain.clear();
  mockOptionsByDirectory.clear();
  await secureStorage.setItem('session', 'token');
});

test('an item is kept within one installation', async () => {
  expect(await secureStorage.getItem('session')).toBe('token');
});

test('an item is discarded after a reinstall', async () => {
  mockOptionsByDirectory.clear();

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('an item is discarded after a restore from a backup', async () => {
  mockOptionsByDirectory.forEach((options, path) => {
    if (options?.NSURLIsExcludedFromBackupKey) {
      mockOptionsByDirectory.delete(path);
    }
  });

  expect(await secureStorage.getItem('session')).toBeNull();
});
