import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoServices } from '../types/photos';

export const photoPicker: PhotoServices['photoPicker'] = {
  // The system picker runs outside the app and returns only the chosen photo, so it needs no permission.
  permission: {
    getStatus: async () => 'granted',
    request: async () => 'granted',
  },
  async pickPhoto({ maxSide }) {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: maxSide,
      maxHeight: maxSide,
      quality: 0.9,
    });
    const uri = assets?.[0]?.uri;
    if (uri) {
      return { status: 'picked', uri };
    }
    if (didCancel) {
      return { status: 'cancelled' };
    }
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  },
};
