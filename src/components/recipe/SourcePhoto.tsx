import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { useMediaUri } from '../../hooks/useMedia';
import { createStyles, radius, spacing } from '../../theme';
import { EmptyState } from '../feedback/EmptyState';
import { Button } from '../forms/Button';
import { layoutStyles } from '../layout/layoutStyles';
import { Sheet } from '../modals/Sheet';
import { SourceButton } from './SourceButton';

interface SourcePhotoProps {
  mediaKey: string;
  isLabelHidden?: boolean;
}

/** Opens the uncropped photo that a recipe was read from, so that its amounts can be checked. */
export function SourcePhoto({ mediaKey, isLabelHidden }: SourcePhotoProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <SourceButton
        role="button"
        platform="photo"
        label={t('recipes.openPhoto')}
        isLabelHidden={isLabelHidden}
        trailingIcon="arrow-expand"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isTall
        isVisible={isOpen}
        title={t('recipes.sourcePhoto')}
        onClose={closeSheet}
        footer={
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={closeSheet}
            style={layoutStyles.fill}
          />
        }>
        <UncroppedPhoto mediaKey={mediaKey} />
      </Sheet>
    </>
  );
}

function UncroppedPhoto({ mediaKey }: { mediaKey: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { uri, isLoading } = useMediaUri(mediaKey, 'display');
  return (
    <View style={styles.frame}>
      {uri && (
        <Image
          accessible
          role="img"
          aria-label={t('recipes.sourcePhoto')}
          source={{ uri }}
          resizeMode="contain"
          style={layoutStyles.fill}
        />
      )}
      {!uri && !isLoading && (
        <EmptyState
          isCompact
          illustration="cloud"
          gradient="sky"
          title={t('common.loadFailedTitle')}
          message={t('errors.unreachable')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
