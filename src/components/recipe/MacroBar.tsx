import React from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';
import { getMacronutrients, type NutritionTotals } from '../../utils/nutrition';

export function MacroBar({ recipe }: { recipe: NutritionTotals }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {getMacronutrients(recipe, 1).map(({ name, energyShare }) => (
        <View
          key={name}
          style={[
            styles.segment,
            { flexGrow: energyShare, backgroundColor: colors[name] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexGrow: 1,
    minWidth: 32,
    maxWidth: 84,
    gap: 2,
  },
  segment: { height: 5, borderRadius: radius.pill },
});
