import { RecordStore } from '../../src/sync/RecordStore';
import { Synchronizer } from '../../src/sync/Synchronizer';
import { UserStorage } from '../../src/sync/UserStorage';
import { buildPlanSlot, buildRecipe, USER_ID } from '../factories';
import { FakeServer } from '../fakes/FakeServer';
import { createMemoryStorage } from '../fakes/memoryStorage';

jest.useRealTimers();

async function openDevice(
  server,
  { storage = createMemoryStorage(), userId = USER_ID, getDeviceTime } = {},
) {
  const store = new RecordStore(
    new UserStorage(storage, userId),
    getDeviceTime,
  );
  await store.load();
  const synchronizer = new Synchronizer(store, server.http);
  await synchronizer.pullChanges('recipes');
  return {
    storage,
    store,
    synchronizer,
    recipes: store.getEntityStore('recipes'),
  };
}

/** Replaces the handling of the next response, after the server has applied its request. */
function interceptNextResponse(server, handleResponse) {
  const interceptorId = server.http.interceptors.response.use(response => {
    server.http.interceptors.response.eject(interceptorId);
    return handleResponse(response);
  });
}

function rejectNextPush(server, id) {
  interceptNextResponse(server, response => ({
    ...response,
    data: {
      records: [],
      deletions: [],
      rejections: [{ id, code: 'invalid_input' }],
    },
  }));
}

test('an offline deletion survives a restart and a pull that precedes the push', async () => {
  const recipe = buildRecipe();
  const server = new FakeServer({ recipes: [recipe] });
  const { recipes, storage } = await openDevice(server);
  await recipes.deleteRecord(recipe.id);
  server.saveRecord('recipes', {
    ...recipe,
    updatedAt: '2021-01-01T00:00:00.000Z',
  });

  const restarted = await openDevice(server, { storage });
  await restarted.synchronizer.pushChanges();

  expect([
    ...restarted.recipes.getRecords(),
    ...server.getRecords('recipes'),
  ]).toEqual([]);
});

test('a write whose reply times out stays visible and applies once', async () => {
  const server = new FakeServer();
  const { recipes, store, synchronizer } = await openDevice(server);
  await recipes.saveRecord(buildRecipe());
  interceptNextResponse(server, () => Promise.reject(new Error('timeout')));

  await expect(synchronizer.pushChanges()).rejects.toThrow('timeout');
  expect(recipes.getRecords()).toHaveLength(1);
  await synchronizer.pushChanges();

  expect([
    server.getRecords('recipes').length,
    store.countByStatus('pending'),
  ]).toEqual([1, 0]);
});

test('an edit during a push stays pending', async () => {
  const server = new FakeServer();
  const { recipes, synchronizer } = await openDevice(server);
  const recipe = buildRecipe();
  await recipes.saveRecord(recipe);
  interceptNextResponse(server, response =>
    recipes.saveRecord({ ...recipe, title: 'edited' }).then(() => response),
  );

  await synchronizer.pushChanges();

  expect(recipes.findByStatus('pending')).toMatchObject([
    { record: { title: 'edited' } },
  ]);
});

test('a rejected record is kept and not sent again', async () => {
  const server = new FakeServer();
  const { recipes, synchronizer } = await openDevice(server);
  const recipe = buildRecipe();
  await recipes.saveRecord(recipe);
  rejectNextPush(server, recipe.id);

  await synchronizer.pushChanges();
  await synchronizer.pushChanges();

  expect([
    recipes.getStatus(recipe.id),
    server.mock.history.put.length,
  ]).toEqual(['rejected', 1]);
});

test('discarding a rejected edit restores the version of the server', async () => {
  const recipe = buildRecipe();
  const server = new FakeServer({ recipes: [recipe] });
  const { recipes, synchronizer } = await openDevice(server);
  await recipes.saveRecord({ ...recipe, title: 'rejected' });
  server.mock.onPut(/^\/sync\//).reply(200, {
    records: [],
    deletions: [],
    rejections: [{ id: recipe.id, code: 'invalid_input' }],
  });
  await synchronizer.pushChanges();

  await recipes.discardRejected();
  await synchronizer.pullChanges('recipes');

  expect(recipes.getRecords()).toEqual([recipe]);
});

test('a recipe is sent before the slot that refers to it', async () => {
  const server = new FakeServer();
  const { recipes, store, synchronizer } = await openDevice(server);
  const recipe = buildRecipe();
  await store
    .getEntityStore('plan-slots')
    .saveRecord(buildPlanSlot({ recipeId: recipe.id }));
  await recipes.saveRecord(recipe);

  await synchronizer.pushChanges();

  expect(server.mock.history.put.map(({ url }) => url)).toEqual([
    '/sync/recipes',
    '/sync/plan-slots',
  ]);
});

test('many changes are sent in batches', async () => {
  const server = new FakeServer();
  const { recipes, synchronizer } = await openDevice(server);
  await Promise.all(
    Array.from({ length: 120 }, () => recipes.saveRecord(buildRecipe())),
  );

  await synchronizer.pushChanges();

  expect(
    server.mock.history.put.map(({ data }) => JSON.parse(data).records.length),
  ).toEqual([50, 50, 20]);
});

test('an edit is stamped with the time of the server, whatever the device clock says', async () => {
  const { recipes } = await openDevice(new FakeServer(), {
    getDeviceTime: () => Date.now() - 86_400_000,
  });

  await recipes.saveRecord(buildRecipe());

  expect(
    Math.abs(Date.parse(recipes.getRecords()[0].updatedAt) - Date.now()),
  ).toBeLessThan(60_000);
});

test('another user on the device sees no record of the first', async () => {
  const { recipes, storage } = await openDevice(new FakeServer());
  await recipes.saveRecord(buildRecipe());

  const otherUser = await openDevice(new FakeServer(), {
    storage,
    userId: 'other-user',
  });

  expect(otherUser.recipes.getRecords()).toEqual([]);
});

test('the next page is requested before the previous one is on disk', async () => {
  const server = new FakeServer();
  const { storage, synchronizer } = await openDevice(server);
  interceptNextResponse(server, response => ({
    ...response,
    data: { ...response.data, hasMore: true },
  }));
  jest.spyOn(storage, 'setMany').mockReturnValue(new Promise(() => {}));
  server.mock.resetHistory();

  void synchronizer.pullChanges('recipes');
  await new Promise(setImmediate);

  expect(server.mock.history.get).toHaveLength(2);
});

test('a pulled record survives a failed write and a restart', async () => {
  const server = new FakeServer();
  const { storage, synchronizer } = await openDevice(server);
  const recipe = buildRecipe();
  server.saveRecord('recipes', recipe);
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  await expect(synchronizer.pullChanges('recipes')).rejects.toThrow(
    'disk full',
  );
  await synchronizer.pullChanges('recipes');

  const restarted = await openDevice(server, { storage });

  expect(restarted.recipes.getRecords()).toEqual([recipe]);
});

test('discarding a rejected edit during a pull restores the version of the server', async () => {
  const recipe = buildRecipe();
  const server = new FakeServer({ recipes: [recipe] });
  const { recipes, synchronizer } = await openDevice(server);
  await recipes.saveRecord({ ...recipe, title: 'rejected' });
  await recipes.applyPushResult(recipes.findByStatus('pending'), {
    records: [],
    deletions: [],
    rejections: [{ id: recipe.id, code: 'invalid_input' }],
  });
  interceptNextResponse(server, response =>
    recipes.discardRejected().then(() => response),
  );

  await synchronizer.pullChanges('recipes');

  expect(recipes.getRecords()).toEqual([recipe]);
});

test('closing stops a push before its next batch', async () => {
  const server = new FakeServer();
  const { recipes, store, synchronizer } = await openDevice(server);
  await recipes.saveRecord(buildRecipe());
  await store.getEntityStore('plan-slots').saveRecord(buildPlanSlot());
  interceptNextResponse(server, response => {
    synchronizer.close();
    return response;
  });

  await expect(synchronizer.pushChanges()).rejects.toThrow('canceled');

  expect(server.getRecords('plan-slots')).toEqual([]);
});
