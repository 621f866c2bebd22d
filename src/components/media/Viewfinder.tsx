import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../device/DeviceServices';
import type { CameraHandle } from '../../device/types/photos';
import type { PhotoSource } from '../../hooks/usePhotoSource';
import { createStyles, radius, spacing } from '../../theme';
import { IconButton } from '../forms/IconButton';
import { Touchable } from '../ui/Touchable';

const SHUTTER_SIZE = 72;

export function Viewfinder({ source }: { source: PhotoSource }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { camera } = useDevice();
  const handle = useRef<CameraHandle>(null);
  return (
    <View style={styles.container}>
      <View style={styles.preview}>
        <camera.View ref={handle} onError={source.reportCameraFailure} />
      </View>
      <View style={styles.controls}>
        <IconButton
          variant="tile"
          icon="image-outline"
          label={t('photos.chooseFromLibrary')}
          isDisabled={source.isBusy}
          onPress={source.openLibrary}
        />
        <Touchable
          aria-label={t('photos.shutter')}
          disabled={source.isBusy}
          onPress={() => handle.current && source.capturePhoto(handle.current)}
          style={styles.shutter}>
          <View style={styles.shutterCore} />
        </Touchable>
        <IconButton
          variant="tile"
          icon="close"
          label={t('common.cancel')}
          onPress={source.close}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
  preview: {
    flex: 1,
    borderRadius: radius.card,
    backgroundColor: 'black',
    overflow: 'hidden',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutterCore: {
    flex: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
