import React from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { SelectionMark } from '../forms/SelectionMark';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';

interface ProductOptionProps {
  brand: string;
  title: string;
  caption: string;
  isSelected: boolean;
  onSelect(): void;
  /** Called when the option is laid out while selected, which selecting it does not cause. */
  onSelectedLayout(event: LayoutChangeEvent): void;
}

export function ProductOption({
  brand,
  title,
  caption,
  isSelected,
  onSelect,
  onSelectedLayout,
}: ProductOptionProps) {
  const styles = useStyles();
  const [initial] = brand.toUpperCase();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, caption].filter(Boolean).join(', ')}
      onPress={onSelect}
      onLayout={event => isSelected && onSelectedLayout(event)}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={[styles.tile, isSelected && styles.selectedTile]}>
        <Text variant="bodyStrong" color={isSelected ? 'primaryText' : 'text'}>
          {initial}
        </Text>
      </View>
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong">{title}</Text>
        {caption !== '' && (
          <Text variant="secondary" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <SelectionMark shape="radio" isSelected={isSelected} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  selectedCard: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
  selectedTile: { backgroundColor: colors.surface },
}));
