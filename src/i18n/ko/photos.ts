import type { photos as source } from '../en/photos';
import type { Korean } from '../types';

export const photos: Korean<typeof source> = {
  chooseFromLibrary: '앨범에서 고르기',
  chooseAllowedPhoto: '허용한 사진에서 고르기',
  takePhoto: '사진 찍기',
  shutter: '촬영',
  obstacles: {
    libraryDenied: {
      title: '사진 접근이 꺼져 있어요',
      message: '설정에서 사진 접근을 허용하면\n앨범에서 고를 수 있어요.',
    },
    libraryLimited: {
      title: '일부 사진만 허용되어 있어요',
      message: '허용한 사진에서 고르거나,\n설정에서 사진을 더 허용해 주세요.',
    },
    libraryUnavailable: {
      title: '앨범에서 사진을 가져오지 못했어요',
      message: '앨범 사용이 제한됐거나 아직 내려받지 않은 사진일 수 있어요.',
    },
    cameraDenied: {
      title: '카메라 접근이 꺼져 있어요',
      message: '설정에서 카메라를 허용하면\n바로 찍을 수 있어요.',
    },
    cameraUnavailable: {
      title: '카메라를 쓸 수 없어요',
      message: '카메라 사용이 제한됐거나\n다른 앱이 쓰고 있을 수 있어요.',
    },
  },
};
