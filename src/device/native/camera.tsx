import React, { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import { fitWithin } from '../../utils/fitWithin';
import type { PermissionStatus } from '../types/core';
import type { CameraViewProps, PhotoServices } from '../types/photos';

const JPEG_QUALITY = 90;
const STATUS_BY_CAMERA_STATUS = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'unavailable',
} as const;

async function getStatus(): Promise<PermissionStatus> {
  const devices = await VisionCamera.createDeviceFactory();
  return devices.getDefaultCamera('back')
    ? STATUS_BY_CAMERA_STATUS[VisionCamera.cameraPermissionStatus]
    : 'unavailable';
}

async function requestPermission(): Promise<PermissionStatus> {
  if ((await getStatus()) === 'undetermined') {
    await VisionCamera.requestCameraPermission();
  }
  return getStatus();
}

async function saveDownscaled(image: Image, maxSide: number): Promise<string> {
  const { width, height } = fitWithin(image, maxSide);
  const resized = await image.resizeAsync(width, height);
  return `file://${await resized.saveToTemporaryFileAsync('jpg', JPEG_QUALITY)}`;
}

function CameraView({ ref, onError }: CameraViewProps) {
  const device = useCameraDevice('back');
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  useImperativeHandle(ref, () => ({
    async capturePhoto({ maxSide }) {
      const photo = await output.capturePhoto({}, {});
      try {
        // toImageAsync applies the orientation; loading a saved file on Android would ignore it.
        return await saveDownscaled(await photo.toImageAsync(), maxSide);
      } finally {
        photo.dispose();
      }
    },
  }));
  return device ? (
    <Camera
      isActive
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      device={device}
      outputs={[output]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

export const camera: PhotoServices['camera'] = {
  permission: { getStatus, request: requestPermission },
  View: CameraView,
};
