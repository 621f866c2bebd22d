import fc from 'fast-check';

import { createRecordId } from '../src/sync/recordIds';
import { expect, test } from './support/fixtures';
import { DroppedReplyError, SyncDevice } from './support/SyncDevice';

const ENTITY = 'fridge-items';
const HOUR_MS = 3_600_000;

const operationArbitrary = fc.record({
  kind: fc.constantFrom('edit', 'edit', 'delete', 'push', 'pull', 'restart'),
  deviceIndex: fc.nat(2),
  recordIndex: fc.nat(1),
  isReplyDropped: fc.boolean(),
});
const clockSkewsArbitrary = fc.array(fc.integer({ min: -48, max: 48 }), {
  minLength: 3,
  maxLength: 3,
});

/** Returns the write that `kind` made, if it made one. `quantity` identifies an edit. */
async function applyOperation(device, { kind, isReplyDropped }, id, quantity) {
  const items = device.store.getEntityStore(ENTITY);
  device.shouldDropReplies = isReplyDropped;
  const actions = {
    edit: () =>
      items.saveRecord({
        id,
        name: '양파',
        category: 'produce',
        quantity,
        unit: '개',
        expiresOn: null,
      }),
    delete: () => items.deleteRecord(id),
    push: () => device.synchronizer.pushChanges(),
    pull: () => device.synchronizer.pullChanges(ENTITY),
    restart: () => device.restart(),
  };
  await actions[kind]().catch(error =>
    expect(error).toBeInstanceOf(DroppedReplyError),
  );
  device.shouldDropReplies = false;
  return kind === 'edit' || kind === 'delete'
    ? items.findByStatus('pending').filter(write => write.id === id)
    : [];
}

test('three devices converge on the newest write', async ({
  createAccount,
  baseURL,
}) => {
  const property = fc.asyncProperty(
    clockSkewsArbitrary,
    fc.array(operationArbitrary, { minLength: 15, maxLength: 40 }),
    async (skewHours, operations) => {
      const { session } = await createAccount();
      const devices = skewHours.map(
        hours => new SyncDevice(`${baseURL}/api`, session, hours * HOUR_MS),
      );
      const pullEverywhere = () =>
        Promise.all(
          devices.map(device => device.synchronizer.pullChanges(ENTITY)),
        );
      await Promise.all(devices.map(device => device.restart()));
      await pullEverywhere();
      const ids = [createRecordId(), createRecordId()];

      const writes = [];
      for (const [index, operation] of operations.entries()) {
        writes.push(
          ...(await applyOperation(
            devices[operation.deviceIndex],
            operation,
            ids[operation.recordIndex],
            index,
          )),
        );
      }
      await Promise.all(
        devices.map(device => device.synchronizer.pushChanges()),
      );
      await pullEverywhere();

      for (const id of new Set(writes.map(write => write.id))) {
        const recordWrites = writes.filter(write => write.id === id);
        const newestTime = Math.max(
          ...recordWrites.map(({ changedAt }) => Date.parse(changedAt)),
        );
        // Writes of the same millisecond tie, and either may win.
        const newestQuantities = recordWrites
          .filter(({ changedAt }) => Date.parse(changedAt) === newestTime)
          .map(({ record }) => record?.quantity);
        const quantities = new Set(
          devices.map(
            device =>
              device.store.getEntityStore(ENTITY).getRecord(id)?.quantity,
          ),
        );
        expect(quantities.size).toBe(1);
        expect(newestQuantities).toContain([...quantities][0]);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 20, endOnFailure: true });
});
