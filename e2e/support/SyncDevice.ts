import { createHttpClient } from '../../src/services/httpClient';
import { RecordStore } from '../../src/sync/RecordStore';
import { Synchronizer } from '../../src/sync/Synchronizer';
import { UserStorage } from '../../src/sync/UserStorage';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';

export class DroppedReplyError extends Error {}

/** The app's own sync engine against the real server, without a user interface. */
export class SyncDevice {
  store;
  synchronizer;
  shouldDropReplies = false;
  private storage = createMemoryStorage();
  private http;

  constructor(
    apiUrl,
    private session,
    private clockSkewMs = 0,
  ) {
    this.http = createHttpClient(apiUrl);
    this.http.defaults.headers.common.Authorization = `Bearer ${session.token}`;
    this.http.interceptors.response.use(response =>
      this.shouldDropReplies
        ? Promise.reject(new DroppedReplyError())
        : response,
    );
  }

  /** Forgets everything that is not in storage. */
  async restart() {
    this.store = new RecordStore(
      new UserStorage(this.storage, this.session.profile.id),
      () => Date.now() + this.clockSkewMs,
    );
    this.synchronizer = new Synchronizer(this.store, this.http);
    await this.store.load();
  }
}
