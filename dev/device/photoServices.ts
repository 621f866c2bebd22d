import type { PhotoServices } from '../../src/device/types/photos';

export const browserPhotoServices: PhotoServices = {};
