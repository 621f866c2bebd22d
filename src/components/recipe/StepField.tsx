import React from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { createStyles, sizes, spacing } from '../../theme';
import type { RecipeValues } from '../../utils/recipeForm';
import { FormTextField } from '../forms/FormTextField';
import { IconButton } from '../forms/IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { StepNumber } from './StepList';

const DRAG_DELAY_MS = 120;

interface StepFieldProps {
  control: Control<RecipeValues>;
  index: number;
  /** Moves the step by `offset` positions, for a screen reader user who cannot drag. */
  onMove(offset: number): void;
  onRemove(): void;
}

export function StepField({
  control,
  index,
  onMove,
  onRemove,
}: StepFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const position = index + 1;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('recipes.edit.reorderStep', { position })}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={startDrag}
        accessibilityActions={[
          { name: 'moveUp', label: t('recipes.edit.moveUp') },
          { name: 'moveDown', label: t('recipes.edit.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.handle}>
        <StepNumber position={position} />
        <Icon name="drag" color="textSecondary" />
      </Touchable>
      <FormTextField
        control={control}
        name={`steps.${index}.text`}
        multiline
        height={76}
        isLabelHidden
        label={t('recipes.edit.step', { position })}
        placeholder={t('recipes.edit.stepPlaceholder')}
        style={layoutStyles.fill}
      />
      <IconButton
        icon="close"
        iconSize={20}
        color="textSecondary"
        label={t('recipes.edit.removeStep', { position })}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  handle: {
    width: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 10,
  },
}));
