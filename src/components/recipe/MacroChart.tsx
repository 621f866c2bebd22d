import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { radius, spacing, useTheme } from '../../theme';
import type { Macronutrient } from '../../utils/nutrition';
import { formatInteger } from '../../utils/quantities';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { useWindowClass } from '../layout/useWindowClass';
import { Text } from '../ui/Text';

const STROKE_WIDTH = 14;
const ARC_GAP = 3;

export function MacroChart({
  kcal,
  macronutrients,
}: {
  kcal: number;
  macronutrients: Macronutrient[];
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useWindowClass();
  const size = isNarrow ? 104 : 128;
  const ringRadius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const ringProps = {
    cx: size / 2,
    cy: size / 2,
    r: ringRadius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const getArcStart = (index: number) =>
    macronutrients
      .slice(0, index)
      .reduce((sum, { energyShare }) => sum + energyShare * circumference, 0);
  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <View
        accessible
        role="img"
        aria-label={t('recipes.kcal', { kcal: formatInteger(kcal) })}
        style={[styles.chart, { width: size, height: size }]}>
        <Svg width={size} height={size} style={styles.ring}>
          {kcal === 0 && <Circle {...ringProps} stroke={colors.outline} />}
          {macronutrients.map(({ name, energyShare }, index) => (
            <Circle
              key={name}
              {...ringProps}
              stroke={colors[name]}
              strokeDasharray={[
                Math.max(0, energyShare * circumference - ARC_GAP),
                circumference,
              ]}
              strokeDashoffset={-getArcStart(index)}
            />
          ))}
        </Svg>
        <Text
          variant={isNarrow ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.1}>
          {formatInteger(kcal)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          kcal
        </Text>
      </View>
      <View style={styles.legend}>
        {macronutrients.map(({ name, grams }) => (
          <View key={name} accessible style={layoutStyles.row}>
            <View style={[styles.dot, { backgroundColor: colors[name] }]} />
            <Text color="textSecondary" style={styles.name}>
              {t(`recipes.nutrition.${name}`)}
            </Text>
            <Text variant="bodyStrong">{formatInteger(grams)} g</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
  narrowCard: { gap: spacing.md, padding: spacing.md },
  chart: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  legend: { flexGrow: 1, gap: spacing.md },
  name: { flexGrow: 1 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
