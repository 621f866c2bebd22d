import MockAdapter from 'axios-mock-adapter';

import { createHttpClient } from '../../src/services/httpClient';
import { buildProfile } from '../factories';
import { lexiconResponse } from './lexicon';

const SYNC_PATH = /^\/sync\//;

/**
 * The API as screen tests need it: the profile, the lexicon and sync. A test adds other endpoints on `mock`.
 * `records` holds the initial records by entity.
 */
export class FakeServer {
  http = createHttpClient('http://api.test');
  mock = new MockAdapter(this.http);
  profile = buildProfile();
  private revision = 0;
  private changeByKey = new Map();

  constructor(records = {}) {
    Object.entries(records).forEach(([entity, list]) =>
      list.forEach(record => this.saveRecord(entity, record)),
    );
    this.mock.onGet('/me').reply(() => [200, this.profile]);
    this.mock
      .onPatch('/me')
      .reply(({ data }) => [
        200,
        (this.profile = { ...this.profile, ...JSON.parse(data) }),
      ]);
    this.mock.onDelete('/auth/session').reply(204);
    this.mock.onGet('/foods/lexicon').reply(200, lexiconResponse);
    this.mock.onGet('/imports').reply(200, { results: [], nextCursor: null });
    this.mock.onGet('/auth/providers').reply(200, []);
    this.mock
      .onGet(SYNC_PATH)
      .reply(({ url, params }) => [
        200,
        this.pull(url.replace(SYNC_PATH, ''), Number(params.since ?? 0)),
      ]);
    this.mock
      .onPut(SYNC_PATH)
      .reply(({ url, data }) => [
        200,
        this.push(url.replace(SYNC_PATH, ''), JSON.parse(data)),
      ]);
  }

  getRecords(entity) {
    return this.pull(entity, 0).records;
  }

  saveRecord(entity, record) {
    this.applyChange({
      entity,
      id: record.id,
      changedAt: record.updatedAt,
      record,
    });
  }

  private applyChange(change) {
    const key = `${change.entity}/${change.id}`;
    if (change.changedAt > (this.changeByKey.get(key)?.changedAt ?? '')) {
      this.changeByKey.set(key, { ...change, revision: ++this.revision });
    }
  }

  private pull(entity, since) {
    const changes = [...this.changeByKey.values()].filter(
      change => change.entity === entity && change.revision > since,
    );
    return {
      ...formatChanges(changes),
      cursor: String(this.revision),
      hasMore: false,
      serverTime: new Date().toISOString(),
    };
  }

  private push(entity, { records, deletions }) {
    records.forEach(record => this.saveRecord(entity, record));
    deletions.forEach(({ id, deletedAt }) =>
      this.applyChange({ entity, id, changedAt: deletedAt }),
    );
    return {
      ...formatChanges(
        [...records, ...deletions].map(({ id }) =>
          this.changeByKey.get(`${entity}/${id}`),
        ),
      ),
      rejections: [],
    };
  }
}

function formatChanges(changes) {
  return {
    records: changes.flatMap(({ record }) => (record ? [record] : [])),
    deletions: changes
      .filter(({ record }) => !record)
      .map(({ id, changedAt }) => ({ id, deletedAt: changedAt })),
  };
}
