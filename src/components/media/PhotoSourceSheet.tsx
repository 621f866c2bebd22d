import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useDevice } from '../../device/DeviceServices';
import type { PhotoObstacle, PhotoSource } from '../../hooks/usePhotoSource';
import { EmptyState } from '../feedback/EmptyState';
import { Button } from '../forms/Button';
import { layoutStyles } from '../layout/layoutStyles';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../modals/Sheet';
import { Viewfinder } from './Viewfinder';

/** The first remedy is the main action. */
const REMEDIES_BY_OBSTACLE = {
  libraryDenied: ['settings', 'camera'],
  libraryLimited: ['allowedPhotos', 'settings'],
  libraryUnavailable: ['library', 'camera'],
  cameraDenied: ['settings', 'library'],
  cameraUnavailable: ['library'],
} as const satisfies Record<PhotoObstacle, string[]>;

interface PhotoSourceSheetProps {
  source: PhotoSource;
  /** The heading of the menu that `source.openMenu` shows. */
  title?: string;
  /** The way to continue without a photo. The sheet closes before `onPress` is called. */
  alternative: { label: string; onPress?(): void };
}

/** One sheet holds every step, since iOS cannot open a modal while another is closing. */
export function PhotoSourceSheet({
  source,
  title,
  alternative,
}: PhotoSourceSheetProps) {
  const { step } = source;
  return (
    <Sheet
      isVisible={step !== null}
      isTall={step === 'camera'}
      title={step === 'menu' ? title : undefined}
      onClose={source.close}>
      {step === 'menu' && <SourceMenu source={source} />}
      {step === 'camera' && <Viewfinder source={source} />}
      {step && step !== 'menu' && step !== 'camera' && (
        <ObstacleNotice
          obstacle={step}
          source={source}
          alternative={alternative}
        />
      )}
    </Sheet>
  );
}

function SourceMenu({ source }: { source: PhotoSource }) {
  const { t } = useTranslation();
  return (
    <View>
      <ListRow
        icon="image-outline"
        label={t('photos.chooseFromLibrary')}
        trailing={source.isBusy ? <ActivityIndicator size={20} /> : undefined}
        onPress={source.openLibrary}
        style={styles.row}
      />
      <ListRow
        icon="camera-outline"
        label={t('photos.takePhoto')}
        onPress={source.openCamera}
        style={styles.row}
      />
    </View>
  );
}

function ObstacleNotice({
  obstacle,
  source,
  alternative,
}: PhotoSourceSheetProps & { obstacle: PhotoObstacle }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const closeBefore = (action?: () => void) => () => {
    source.close();
    action?.();
  };
  const buttonByRemedy = {
    settings: {
      label: t('common.openSettings'),
      onPress: closeBefore(links.openSettings),
    },
    camera: { label: t('photos.takePhoto'), onPress: source.openCamera },
    library: {
      label: t('photos.chooseFromLibrary'),
      onPress: source.openLibrary,
    },
    allowedPhotos: {
      label: t('photos.chooseAllowedPhoto'),
      onPress: source.launchPicker,
    },
  };
  return (
    <View style={layoutStyles.stack}>
      <EmptyState
        isCompact
        illustration={obstacle.startsWith('camera') ? 'camera' : 'picture'}
        gradient="sky"
        title={t(`photos.obstacles.${obstacle}.title`)}
        message={t(`photos.obstacles.${obstacle}.message`)}
      />
      {REMEDIES_BY_OBSTACLE[obstacle].map((remedy, index) => (
        <Button
          key={remedy}
          variant={index === 0 ? 'primary' : 'secondary'}
          {...buttonByRemedy[remedy]}
        />
      ))}
      <Button
        variant="text"
        label={alternative.label}
        onPress={closeBefore(alternative.onPress)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
