import type { FileStore, StoredFile } from '../../src/device/types/photos';

/** Files in the browser's Cache Storage, which survives a reload. */
export function createBrowserFileStore(storeName: string): FileStore {
  const uriByPath = new Map<string, string>();
  const openCache = () => caches.open(storeName);
  const findResponse = async (path: string) =>
    (await openCache()).match(`/${path}`);

  async function listPaths(prefix: string): Promise<string[]> {
    const requests = await (await openCache()).keys();
    return requests
      .map(request => new URL(request.url).pathname.slice(1))
      .filter(path => `${path}/`.startsWith(`${prefix}/`));
  }

  async function writeFile(path: string, content: Blob): Promise<StoredFile> {
    const file = { path, byteCount: content.size, modifiedAt: Date.now() };
    const headers = { 'Stored-File': JSON.stringify(file) };
    await (
      await openCache()
    ).put(`/${path}`, new Response(content, { headers }));
    return file;
  }

  return {
    writeFile,
    moveFile: async (sourceUri, path) =>
      writeFile(path, await (await fetch(sourceUri)).blob()),
    async findUri(path) {
      const response = await findResponse(path);
      if (!response) {
        return null;
      }
      const uri =
        uriByPath.get(path) ?? URL.createObjectURL(await response.blob());
      uriByPath.set(path, uri);
      return uri;
    },
    async appendToForm(form, fieldName, path) {
      const response = await findResponse(path);
      form.append(fieldName, (await response?.blob()) ?? new Blob());
    },
    async listFiles(directory) {
      const paths = await listPaths(directory);
      const responses = await Promise.all(paths.map(findResponse));
      return responses.flatMap(response =>
        JSON.parse(response?.headers.get('Stored-File') ?? '[]'),
      );
    },
    async deletePath(path) {
      for (const filePath of await listPaths(path)) {
        await (await openCache()).delete(`/${filePath}`);
      }
    },
  };
}
