import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../device/DeviceServices';
import type { CameraHandle } from '../device/types/photos';
import type { LocalPhoto } from '../services/mediaService';
import { useLocalPhotos, type PhotoOwner } from './useLocalPhotos';
import { usePermission } from './usePermission';
import { useToast } from './useToast';

/** The display size of the server. */
const DOWNSCALE_OPTIONS = { maxSide: 2048 };

export type PhotoObstacle =
  | 'libraryDenied'
  | 'libraryLimited'
  | 'libraryUnavailable'
  | 'cameraDenied'
  | 'cameraUnavailable';

export type PhotoSource = ReturnType<typeof usePhotoSource>;

/** Obtains a downscaled photo from the library or the camera. Pass the result to a PhotoSourceSheet. */
export function usePhotoSource(
  owner: PhotoOwner,
  onPhoto: (photo: LocalPhoto) => void,
) {
  const { camera, photoPicker } = useDevice();
  const { t } = useTranslation();
  const showToast = useToast();
  const { storePhoto } = useLocalPhotos(owner);
  const libraryPermission = usePermission('photos', photoPicker.permission);
  const cameraPermission = usePermission('camera', camera.permission);
  const [step, setStep] = useState<'menu' | 'camera' | PhotoObstacle | null>(
    null,
  );
  const [isBusy, setIsBusy] = useState(false);

  async function acceptPhoto(temporaryUri: string): Promise<void> {
    const photo = await storePhoto(temporaryUri).catch(() => null);
    setStep(null);
    if (photo) {
      onPhoto(photo);
    } else {
      showToast({ message: t('errors.storage') });
    }
  }

  // An open sheet stays open meanwhile: iOS cannot present the picker from a modal that is closing.
  async function launchPicker(): Promise<void> {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    const result = await photoPicker
      .pickPhoto(DOWNSCALE_OPTIONS)
      .catch(() => ({ status: 'unavailable' as const }));
    if (result.status === 'picked') {
      await acceptPhoto(result.uri);
    } else if (result.status !== 'cancelled') {
      setStep(
        result.status === 'denied' ? 'libraryDenied' : 'libraryUnavailable',
      );
    }
    setIsBusy(false);
  }

  async function openLibrary(): Promise<void> {
    switch (await libraryPermission.requestPermission()) {
      case 'granted':
        return launchPicker();
      case 'limited':
        return setStep('libraryLimited');
      case 'unavailable':
        return setStep('libraryUnavailable');
      default:
        return setStep('libraryDenied');
    }
  }

  async function openCamera(): Promise<void> {
    switch (await cameraPermission.requestPermission()) {
      case 'granted':
        return setStep('camera');
      case 'unavailable':
        return setStep('cameraUnavailable');
      default:
        return setStep('cameraDenied');
    }
  }

  const reportCameraFailure = () => setStep('cameraUnavailable');

  async function capturePhoto(handle: CameraHandle): Promise<void> {
    setIsBusy(true);
    await handle
      .capturePhoto(DOWNSCALE_OPTIONS)
      .then(acceptPhoto, reportCameraFailure);
    setIsBusy(false);
  }

  return {
    step,
    /** True while the picker is open, or a photo is being captured or stored. */
    isBusy,
    openMenu: () => setStep('menu'),
    openLibrary,
    openCamera,
    launchPicker,
    capturePhoto,
    reportCameraFailure,
    close: () => setStep(null),
  };
}
