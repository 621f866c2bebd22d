import { UserStorage } from '../../src/sync/UserStorage';
import { USER_ID } from '../factories';
import { createMemoryStorage } from '../fakes/memoryStorage';

const RECORD_COUNT = 2_000;

async function createLargeStorage() {
  const deviceStorage = createMemoryStorage();
  const storage = new UserStorage(deviceStorage, USER_ID);
  await storage.writeValues(
    Object.fromEntries(
      Array.from({ length: RECORD_COUNT }, (_, index) => [
        `record/${index}`,
        index,
      ]),
    ),
  );
  return { deviceStorage, storage };
}

test('reads more values than one SQL statement can name', async () => {
  const { storage } = await createLargeStorage();

  expect((await storage.readValues('record/')).size).toBe(RECORD_COUNT);
});

test('removes more values than one SQL statement can name', async () => {
  const { deviceStorage, storage } = await createLargeStorage();

  await storage.close(() => false);

  expect(deviceStorage.valueByKey.size).toBe(0);
});

test('a later write replaces the value of a failed one', async () => {
  const deviceStorage = createMemoryStorage();
  const storage = new UserStorage(deviceStorage, USER_ID);
  jest
    .spyOn(deviceStorage, 'setMany')
    .mockRejectedValueOnce(new Error('disk full'));
  await expect(storage.writeValues({ 'state/cart': 'old' })).rejects.toThrow(
    'disk full',
  );

  await storage.writeValues({ 'state/cart': 'new' });

  expect((await storage.readValues('state/')).get('cart')).toBe('new');
});
