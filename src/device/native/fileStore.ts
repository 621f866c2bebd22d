import {
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileStore, StoredFile } from '../types/photos';

export function createFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => `${rootDirectory}/${path}`;
  const getUri = (path: string) => `file://${resolvePath(path)}`;

  async function deletePath(path: string): Promise<void> {
    if (await exists(resolvePath(path))) {
      await unlink(resolvePath(path));
    }
  }

  async function createFile(
    path: string,
    write: (absolutePath: string) => Promise<void>,
  ): Promise<StoredFile> {
    const absolutePath = resolvePath(path);
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    // On iOS, moveFile rejects an existing destination.
    await deletePath(path);
    await write(absolutePath);
    const { size } = await stat(absolutePath);
    return { path, byteCount: size, modifiedAt: Date.now() };
  }

  return {
    deletePath,
    moveFile: (sourceUri, path) =>
      createFile(path, absolutePath => moveFile(sourceUri, absolutePath)),
    writeFile: (path, content) =>
      createFile(path, async absolutePath =>
        writeFile(absolutePath, await readBase64(content), 'base64'),
      ),
    findUri: async path =>
      (await exists(resolvePath(path))) ? getUri(path) : null,
    appendToForm: async (form, fieldName, path) =>
      form.append(fieldName, {
        uri: getUri(path),
        name: 'photo.jpg',
        type: 'image/jpeg',
      }),
    async listFiles(directory) {
      await mkdir(resolvePath(directory));
      const files = await readDir(resolvePath(directory));
      return files.map(({ name, size, mtime }) => ({
        path: `${directory}/${name}`,
        byteCount: size,
        modifiedAt: mtime?.getTime() ?? 0,
      }));
    },
  };
}

function readBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}
