import { uploadPhoto } from '../../src/services/mediaService';
import { FakeServer } from '../fakes/FakeServer';
import { addMediaEndpoints } from '../fakes/mediaEndpoints';
import { createFakeFileStore } from '../fakes/photoServices';

/** Returns the request of an upload that the server never answers. */
async function startUpload() {
  const server = new FakeServer();
  const media = addMediaEndpoints(server);
  media.answerUpload = () => new Promise(() => {});
  const files = createFakeFileStore('photos');
  await files.writeFile('photo.jpg', 'photo');
  void uploadPhoto(server.http, files, { id: 'id', path: 'photo.jpg' });
  await jest.advanceTimersByTimeAsync(0);
  return media.uploads[0];
}

test('a slow upload continues while it makes progress', async () => {
  const request = await startUpload();

  for (const progress of [0.2, 0.4, 0.6, 0.8]) {
    await jest.advanceTimersByTimeAsync(15_000);
    request.onUploadProgress({ progress });
  }

  expect([request.timeout, request.signal.aborted]).toEqual([0, false]);
});

test.each([
  [0.5, 20_000],
  [1, 60_000],
])(
  'an upload that stalls at %d is aborted after %i ms',
  async (progress, timeoutMs) => {
    const request = await startUpload();
    request.onUploadProgress({ progress });

    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(request.signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(request.signal.aborted).toBe(true);
  },
);
