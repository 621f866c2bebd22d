export const photos = {
  chooseFromLibrary: 'Choose from library',
  chooseAllowedPhoto: 'Choose an allowed photo',
  takePhoto: 'Take a photo',
  shutter: 'Shutter',
  obstacles: {
    libraryDenied: {
      title: 'Photo access is off',
      message: 'Allow photos in Settings to choose one from your library.',
    },
    libraryLimited: {
      title: 'Only some photos are allowed',
      message: 'Choose one of those, or allow more in Settings.',
    },
    libraryUnavailable: {
      title: 'Couldn’t get a photo',
      message:
        'The library may be restricted, or the photo not downloaded yet.',
    },
    cameraDenied: {
      title: 'Camera access is off',
      message: 'Allow the camera in Settings to take a photo here.',
    },
    cameraUnavailable: {
      title: 'The camera isn’t available',
      message: 'It may be restricted, or another app may be using it.',
    },
  },
};
