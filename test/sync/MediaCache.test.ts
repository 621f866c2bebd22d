import { MediaCache } from '../../src/sync/MediaCache';
import { FakeServer } from '../fakes/FakeServer';
import { addMediaEndpoints } from '../fakes/mediaEndpoints';
import { createFakeFileStore } from '../fakes/photoServices';

const TWO_IMAGES_BYTE_COUNT = 2 * 'image'.length;

function createCache(files = createFakeFileStore('cache')) {
  const server = new FakeServer();
  const { downloads } = addMediaEndpoints(server);
  const cache = new MediaCache(
    files,
    server.http,
    'user',
    TWO_IMAGES_BYTE_COUNT,
  );
  async function loadThumbnails(...keys) {
    for (const key of keys) {
      await cache.loadUri(key, 'thumbnail');
    }
  }
  const getPaths = () => [...files.fileByPath.keys()];
  return { cache, files, downloads, loadThumbnails, getPaths };
}

test('downloads an image once', async () => {
  const { loadThumbnails, downloads } = createCache();

  await loadThumbnails('a', 'a');

  expect(downloads).toEqual(['/media/a?size=thumbnail']);
});

test('evicts the least recently used image', async () => {
  const { loadThumbnails, getPaths } = createCache();

  await loadThumbnails('a', 'b', 'a', 'c');

  expect(getPaths()).toEqual(['user/a-thumbnail.jpg', 'user/c-thumbnail.jpg']);
});

test('counts the files of an earlier launch toward the limit', async () => {
  const { files, loadThumbnails, getPaths } = createCache();
  await loadThumbnails('a', 'b');

  await createCache(files).loadThumbnails('c');

  expect(getPaths()).toEqual(['user/b-thumbnail.jpg', 'user/c-thumbnail.jpg']);
});

test('downloads an image again after the system deleted it', async () => {
  const { files, loadThumbnails, downloads } = createCache();
  await loadThumbnails('a');
  files.fileByPath.clear();

  await loadThumbnails('a');

  expect(downloads).toHaveLength(2);
});

test('substitutes the thumbnail for a missing display size', async () => {
  const { cache, loadThumbnails } = createCache();
  await loadThumbnails('a');

  expect(await cache.findSubstituteUri('a', 'display')).toBe(
    'file://cache/user/a-thumbnail.jpg',
  );
});

test('closing leaves no file, even of a download in progress', async () => {
  const { cache, loadThumbnails, getPaths } = createCache();
  await loadThumbnails('a');

  await Promise.all([loadThumbnails('b'), cache.close()]);

  expect(getPaths()).toEqual([]);
});
