import React, { type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Food, FridgeCategory } from '../../services/types';
import { spacing } from '../../theme';
import { layoutStyles } from '../layout/layoutStyles';
import { FoodTile } from '../ui/FoodTile';
import { Text } from '../ui/Text';

/** The `drawDistance` of a list of these rows: two beyond the viewport. The default makes it slower to open. */
export const FOOD_LIST_DRAW_DISTANCE = 120;

interface FoodSummaryProps {
  food: Food | undefined;
  category?: FridgeCategory;
  name: string;
  caption: string;
  isMuted?: boolean;
}

/** The picture, name and caption that fill a row of a list. `children` are further lines. */
export function FoodSummary({
  food,
  category,
  name,
  caption,
  isMuted = false,
  children,
}: PropsWithChildren<FoodSummaryProps>) {
  return (
    <View style={styles.summary}>
      <FoodTile food={food} category={category} />
      <View style={layoutStyles.fill}>
        <Text color={isMuted ? 'textSecondary' : 'text'} numberOfLines={2}>
          {name}
        </Text>
        {caption !== '' && (
          <Text variant="secondary" color="textSecondary">
            {caption}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
