import type { PhotoServices } from '../types/photos';

export const nativePhotoServices: PhotoServices = {};
