import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Dialog from 'react-native-dialog';

import { createStyles, radius, shadows, spacing } from '../../theme';
import { Button } from '../forms/Button';
import { FieldError } from '../forms/FieldError';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  error?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** To confirm from a Sheet, render this inside it: iOS presents a modal only from the topmost one. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (!isVisible) {
    return null;
  }
  return (
    <Dialog.Container
      visible
      onBackdropPress={onCancel}
      onRequestClose={onCancel}
      contentStyle={styles.dialog}
      blurStyle={styles.iosBackground}
      headerStyle={styles.unusedHeader}>
      <View style={layoutStyles.stack}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        <FieldError message={error} />
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          style={styles.action}
        />
        <Button
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
          style={styles.action}
        />
      </View>
    </Dialog.Container>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    width: 288,
    minWidth: 0,
    margin: 0,
    padding: spacing.gutter,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  iosBackground: { backgroundColor: colors.surfaceRaised },
  unusedHeader: { margin: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.gutter,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 104,
    paddingHorizontal: spacing.sm,
  },
}));
