import type { FileStore, StoredFile } from '../device/types/photos';
import type { HttpClient } from '../services/httpClient';
import { downloadImage, type MediaSize } from '../services/mediaService';
import { createTaskQueue } from '../utils/createTaskQueue';
import { sortByKey } from '../utils/sortByKey';

const MAX_BYTE_COUNT = 200_000_000;

/** One user's downloaded images. Past `maxByteCount`, it deletes the least recently used ones. */
export class MediaCache {
  /** Least recently used first. After a restart, that is the order of download. */
  private readonly byteCountByPath = new Map<string, number>();
  private readonly enqueueWrite = createTaskQueue();
  private readonly indexLoad: Promise<void>;
  private isClosed = false;

  constructor(
    private readonly files: FileStore,
    private readonly http: HttpClient,
    private readonly directory: string,
    private readonly maxByteCount = MAX_BYTE_COUNT,
  ) {
    // Without the index, images are downloaded again.
    this.indexLoad = this.loadIndex().catch(() => undefined);
  }

  /** Returns the URI of the cached image, downloading it first if necessary. */
  async loadUri(
    key: string,
    size: MediaSize,
    signal?: AbortSignal,
  ): Promise<string | null> {
    const cachedUri = await this.findUri(key, size);
    if (cachedUri) {
      return cachedUri;
    }
    const content = await downloadImage(this.http, key, size, signal);
    await this.addFile(() =>
      this.files.writeFile(this.getPath(key, size), content),
    );
    return this.findUri(key, size);
  }

  /** Returns the URI of the other size, if only that one is cached. */
  async findSubstituteUri(
    key: string,
    size: MediaSize,
  ): Promise<string | null> {
    await this.indexLoad;
    return this.byteCountByPath.has(this.getPath(key, size))
      ? null
      : this.findUri(key, size === 'display' ? 'thumbnail' : 'display');
  }

  /** Moves the file that was uploaded as `key` into the cache, which saves downloading it. */
  addUploadedFile(key: string, sourceUri: string): Promise<void> {
    return this.addFile(() =>
      this.files.moveFile(sourceUri, this.getPath(key, 'display')),
    );
  }

  /** Deletes every image, and ignores downloads that finish later. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueueWrite(() => this.files.deletePath(this.directory));
  }

  private async loadIndex(): Promise<void> {
    const files = await this.files.listFiles(this.directory);
    for (const file of sortByKey(files, ({ modifiedAt }) => modifiedAt)) {
      this.markUsed(file.path, file.byteCount);
    }
  }

  private async findUri(key: string, size: MediaSize): Promise<string | null> {
    await this.indexLoad;
    const path = this.getPath(key, size);
    const byteCount = this.byteCountByPath.get(path);
    if (byteCount === undefined) {
      return null;
    }
    this.markUsed(path, byteCount);
    return this.files.findUri(path);
  }

  private addFile(createFile: () => Promise<StoredFile>): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.indexLoad;
      if (!this.isClosed) {
        const { path, byteCount } = await createFile();
        this.markUsed(path, byteCount);
        await this.evictFiles();
      }
    });
  }

  private async evictFiles(): Promise<void> {
    const files = [...this.byteCountByPath];
    let totalByteCount = files.reduce((sum, [, count]) => sum + count, 0);
    for (const [path, byteCount] of files) {
      if (totalByteCount <= this.maxByteCount) {
        return;
      }
      this.byteCountByPath.delete(path);
      await this.files.deletePath(path);
      totalByteCount -= byteCount;
    }
  }

  private markUsed(path: string, byteCount: number): void {
    this.byteCountByPath.delete(path);
    this.byteCountByPath.set(path, byteCount);
  }

  private getPath(key: string, size: MediaSize): string {
    return `${this.directory}/${key}-${size}.jpg`;
  }
}
