import { createElement, useImperativeHandle } from 'react';

import type {
  CameraViewProps,
  DownscaleOptions,
  PhotoServices,
  PickResult,
} from '../../src/device/types/photos';
import { fitWithin } from '../../src/utils/fitWithin';
import { createBrowserFileStore } from './fileStore';
import { createPreviewPermission } from './previewState';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,.heic';
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function downscaleImage(file: File, maxSide: number): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = fitWithin(bitmap, maxSide);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: file.type, quality: 0.9 });
}

async function pickPhoto({ maxSide }: DownscaleOptions): Promise<PickResult> {
  const file = await chooseFile();
  if (!file) {
    return { status: 'cancelled' };
  }
  // Like the Android picker, return the original if it cannot be decoded.
  const photo = await downscaleImage(file, maxSide).catch(() => file);
  return { status: 'picked', uri: URL.createObjectURL(photo) };
}

function SimulatedCameraView({ ref }: CameraViewProps) {
  useImperativeHandle(ref, () => ({
    async capturePhoto(options) {
      const result = await pickPhoto(options);
      if (result.status !== 'picked') {
        throw new Error('No image file was chosen.');
      }
      return result.uri;
    },
  }));
  return createElement(
    'p',
    { style: { margin: 'auto', color: 'gray', font: '13px Pretendard' } },
    'Preview camera: the shutter asks for a file.',
  );
}

export const browserPhotoServices: PhotoServices = {
  camera: {
    permission: createPreviewPermission('camera'),
    View: SimulatedCameraView,
  },
  photoPicker: { permission: createPreviewPermission('photos'), pickPhoto },
  photoFiles: createBrowserFileStore('photos'),
  cachedPhotoFiles: createBrowserFileStore('cached-photos'),
};
