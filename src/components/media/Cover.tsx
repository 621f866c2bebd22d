import React, { useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useLocalPhotoUri } from '../../hooks/useLocalPhotos';
import { useMediaUri } from '../../hooks/useMedia';
import type { LocalPhoto, MediaSize } from '../../services/mediaService';
import { selectGradientName, useTheme } from '../../theme';
import { selectDishIllustration } from '../../utils/dishIllustration';
import { Illustration } from '../ui/Illustration';

interface CoverProps {
  /** Selects the gradient. */
  recordId: string;
  /** Selects the illustration. */
  title: string;
  mediaKey: string | null;
  mediaSize?: MediaSize;
  /** Shown instead of `mediaKey`. */
  localPhoto?: LocalPhoto;
  illustrationSize: number;
  style?: StyleProp<ViewStyle>;
}

/** The picture of a dish: its photo, or an illustration on a gradient when there is none. */
export function Cover({
  recordId,
  title,
  mediaKey,
  mediaSize = 'thumbnail',
  localPhoto,
  illustrationSize,
  style,
  children,
}: PropsWithChildren<CoverProps>) {
  const { gradients } = useTheme();
  const illustration = (
    <Illustration
      name={selectDishIllustration(title)}
      size={illustrationSize}
    />
  );
  // The keys keep a recycled list cell from showing the photo of its previous item.
  return (
    <View
      style={[
        styles.cover,
        { backgroundImage: gradients[selectGradientName(recordId)] },
        style,
      ]}>
      {localPhoto && (
        <DevicePhoto
          key={localPhoto.id}
          photo={localPhoto}
          fallback={illustration}
        />
      )}
      {!localPhoto && mediaKey && (
        <ServerPhoto
          key={mediaKey}
          mediaKey={mediaKey}
          size={mediaSize}
          fallback={illustration}
        />
      )}
      {!localPhoto && !mediaKey && illustration}
      {children}
    </View>
  );
}

interface PhotoProps {
  /** Shown if the photo cannot be loaded or decoded. */
  fallback: ReactNode;
}

function DevicePhoto({ photo, fallback }: PhotoProps & { photo: LocalPhoto }) {
  const uri = useLocalPhotoUri(photo);
  return uri === undefined ? null : <Photo uri={uri} fallback={fallback} />;
}

function ServerPhoto({
  mediaKey,
  size,
  fallback,
}: PhotoProps & { mediaKey: string; size: MediaSize }) {
  const { uri, isLoading } = useMediaUri(mediaKey, size);
  return !uri && isLoading ? null : <Photo uri={uri} fallback={fallback} />;
}

function Photo({ uri, fallback }: PhotoProps & { uri?: string | null }) {
  const [failedUri, setFailedUri] = useState<string>();
  if (!uri || uri === failedUri) {
    return fallback;
  }
  return (
    <Image
      aria-hidden
      testID="cover-photo"
      source={{ uri }}
      fadeDuration={0}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
