import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTransferState } from '../../hooks/usePhotoTransfer';
import type { LocalPhoto } from '../../services/mediaService';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Button } from '../forms/Button';
import { IconButton } from '../forms/IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { Badge, toneColors } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { appearanceByStatus } from './TransferBadge';

interface TransferBarProps {
  photo: LocalPhoto;
  onCancel(): void;
}

/** The state of an upload, over the bottom of its photo. */
export function TransferBar({ photo, onCancel }: TransferBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { status, progress, error, retryTransfer } = useTransferState(photo);
  const { icon, tone } = appearanceByStatus[status];
  const label = t(`diary.transfer.${status}`);

  if (status === 'uploaded') {
    return (
      <View role="status" style={styles.corner}>
        <Badge label={label} icon={icon} tone={tone} />
      </View>
    );
  }
  if (status === 'uploading') {
    return (
      <View style={[styles.corner, styles.bar]}>
        <Text variant="secondary">{label}</Text>
        <View style={layoutStyles.fill}>
          <ProgressBar label={label} progress={progress} />
        </View>
        <Text variant="secondary">{`${Math.round(progress * 100)}%`}</Text>
        <IconButton
          icon="close"
          iconSize={18}
          label={t('diary.transfer.cancel')}
          onPress={onCancel}
        />
      </View>
    );
  }
  return (
    <View role="status" style={[styles.corner, styles.bar]}>
      <Icon name={icon} size={18} color={toneColors[tone].foreground} />
      <Text variant="secondary" style={styles.message}>
        {status === 'refused'
          ? getErrorMessage(error)
          : t(`diary.transfer.${status}Message`)}
      </Text>
      {status === 'failed' && (
        <Button
          variant="text"
          size="small"
          label={t('common.retry')}
          onPress={retryTransfer}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  corner: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  bar: {
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.xs },
}));
