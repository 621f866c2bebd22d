import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';

import type { PhotoServices } from '../types/photos';
import { camera } from './camera';
import { createFileStore } from './fileStore';
import { photoPicker } from './photoPicker';

export const nativePhotoServices: PhotoServices = {
  camera,
  photoPicker,
  photoFiles: createFileStore(`${DocumentDirectoryPath}/photos`),
  cachedPhotoFiles: createFileStore(`${CachesDirectoryPath}/photos`),
};
