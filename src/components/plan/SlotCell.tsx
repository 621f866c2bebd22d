import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useSlotLabel } from '../../hooks/usePlan';
import type { Recipe } from '../../services/types';
import {
  createStyles,
  radius,
  selectGradientName,
  spacing,
  useTheme,
} from '../../theme';
import { selectDishIllustration } from '../../utils/dishIllustration';
import type { PlannedMeal, SlotPosition } from '../../utils/mealPlan';
import { Cover } from '../media/Cover';
import { Icon } from '../ui/Icon';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ILLUSTRATION_SIZE = 28;
/** Fits the illustration and two lines of the title, at a font scale of 1. */
const TWO_LINE_MIN_HEIGHT = 70;

interface SlotCellProps {
  position: SlotPosition;
  planned: PlannedMeal | undefined;
  isDisabled?: boolean;
  onPress(): void;
}

export function SlotCell({
  position,
  planned,
  isDisabled,
  onPress,
}: SlotCellProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatSlot = useSlotLabel();
  const content = planned?.remind
    ? t('plan.withReminder', { title: planned.recipe.title })
    : (planned?.recipe.title ?? t('plan.emptySlot'));
  return (
    <Touchable
      aria-label={`${formatSlot(position)}: ${content}`}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.cell}>
      {planned ? (
        <RecipeTile recipe={planned.recipe} />
      ) : (
        <Icon name="plus" size={18} color="textSecondary" />
      )}
      {planned?.remind && (
        <View style={styles.reminder}>
          <Icon name="bell" size={11} />
        </View>
      )}
    </Touchable>
  );
}

export function SlotCellSkeleton() {
  return <View style={useStyles().cell} />;
}

function RecipeTile({ recipe }: { recipe: Recipe }) {
  const styles = useStyles();
  const backgroundImage = useTheme().gradients[selectGradientName(recipe.id)];
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const isTall = height >= TWO_LINE_MIN_HEIGHT * fontScale;
  // A short tile would crop a full-width photo to a strip.
  const isPhotoFullWidth = isTall && recipe.thumbnailKey !== null;
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.tile, !isPhotoFullWidth && { backgroundImage }]}>
      {recipe.thumbnailKey ? (
        <Cover
          recordId={recipe.id}
          title={recipe.title}
          mediaKey={recipe.thumbnailKey}
          illustrationSize={ILLUSTRATION_SIZE}
          style={isPhotoFullWidth ? styles.photo : styles.thumbnail}
        />
      ) : (
        <View style={styles.illustration}>
          <Illustration
            name={selectDishIllustration(recipe.title)}
            size={ILLUSTRATION_SIZE}
          />
        </View>
      )}
      <Text
        variant="badge"
        align="center"
        numberOfLines={isTall ? 2 : 1}
        style={styles.title}>
        {recipe.title}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  // Out of the flow, so that the title's line count cannot change the height that selects it.
  tile: { position: 'absolute', inset: 0, justifyContent: 'center' },
  photo: { flex: 1 },
  thumbnail: {
    alignSelf: 'center',
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    marginTop: spacing.xs,
    borderRadius: radius.badge,
  },
  illustration: { alignItems: 'center', paddingTop: spacing.xs },
  title: { margin: spacing.xs },
  reminder: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
