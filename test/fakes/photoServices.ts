import { useImperativeHandle } from 'react';

import { createFakePermission } from './coreServices';

/** A file's content is a string. Its URI is `file://<storeName>/<path>`. */
export function createFakeFileStore(storeName) {
  const fileByPath = new Map();
  const findFiles = prefix =>
    [...fileByPath.values()].filter(({ path }) =>
      `${path}/`.startsWith(`${prefix}/`),
    );
  async function writeFile(path, content) {
    const byteCount = content.length;
    fileByPath.set(path, { path, content, byteCount, modifiedAt: Date.now() });
    return fileByPath.get(path);
  }
  return {
    fileByPath,
    writeFile,
    moveFile: (sourceUri, path) => writeFile(path, sourceUri),
    findUri: async path =>
      fileByPath.has(path) ? `file://${storeName}/${path}` : null,
    appendToForm: async (form, fieldName, path) =>
      form.append(fieldName, fileByPath.get(path).content),
    listFiles: async directory => findFiles(directory),
    deletePath: async path =>
      findFiles(path).forEach(file => fileByPath.delete(file.path)),
  };
}

export function createFakePhotoServices() {
  const capturePhoto = jest.fn(async () => 'file://temporary/captured.jpg');
  function FakeCameraView({ ref }) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    return null;
  }
  return {
    camera: {
      permission: createFakePermission(),
      View: FakeCameraView,
      capturePhoto,
    },
    photoPicker: {
      permission: createFakePermission(),
      pickPhoto: jest.fn(async () => ({
        status: 'picked',
        uri: 'file://temporary/picked.jpg',
      })),
    },
    photoFiles: createFakeFileStore('photos'),
    cachedPhotoFiles: createFakeFileStore('cache'),
  };
}
